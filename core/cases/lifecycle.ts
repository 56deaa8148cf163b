import { DAY_MS } from '../time/calendar';
import type { CaseStatus } from './schema';

export const REOPEN_DAYS = 14;

const MOVES: Record<CaseStatus, readonly CaseStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved', 'waiting'],
  waiting: ['in_progress', 'resolved'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

interface Progress {
  status: CaseStatus;
  resolvedAt: string | null;
}

/** The last moment at which a case resolved at some time can be reopened. */
export const reopenDeadline = (resolvedAt: string) =>
  new Date(Date.parse(resolvedAt) + REOPEN_DAYS * DAY_MS).toISOString();

/** The statuses that a case may move to now, the usual next one first. */
export function nextStatuses({ status, resolvedAt }: Progress, now: string): readonly CaseStatus[] {
  const isTooLate = status === 'resolved' && resolvedAt !== null && now > reopenDeadline(resolvedAt);
  return isTooLate ? ['closed'] : MOVES[status];
}
