import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { forbidden } from '../changes/refusal';
import type { Reading } from '../database/reading';
import { reportingTree, type Viewer } from '../team/directory';
import { periodRange, periods } from '../time/calendar';

/** Whose records count: `self`, `team`, `team:<id>` for a manager and all below her, or `user:<id>` for one person. */
const scopeInput = z
  .string()
  .regex(/^(self|team|(team|user):[0-9a-f-]{36})$/, 'Scope must be self, team, team:<user id> or user:<user id>');

export const lensInput = z.object({
  period: inputs.oneOf('Period', periods).default('month'),
  scope: scopeInput.default('self'),
});

/** What a figure is about: whose records, and when. `offset` counts periods from the current one. */
export type Lens = z.output<typeof lensInput> & { offset?: number };

export const userScope = (userId: string) => `user:${userId}`;
export const teamScope = (managerId: string) => `team:${managerId}`;

/** The user that a scope names, if it names one. */
export const personOf = (scope: string) => scope.split(':')[1];

export function mayUseScope({ user, team }: Viewer, scope: string) {
  if (scope.startsWith('team') && user.role === 'rep') return false;
  return team.has(personOf(scope) ?? user.id);
}

/**
 * The people in a scope, deactivated ones included, since closed deals keep their credit. They all belong to the
 * viewer's organisation, so queries filter by them alone and never touch anyone else's rows.
 */
export function peopleIn(viewer: Viewer, scope: string): string[] {
  if (!mayUseScope(viewer, scope))
    throw forbidden('Only a manager or an admin can see a team’s figures, and only her own team’s.');
  if (scope === 'team') return [...viewer.team];
  const personId = personOf(scope) ?? viewer.user.id;
  return scope.startsWith('team') ? reportingTree(viewer, personId) : [personId];
}

export const rangeOf = ({ now, org }: Pick<Reading, 'now' | 'org'>, { period, offset }: Omit<Lens, 'scope'>) =>
  periodRange(period, now, org.timeZone, offset);

export const previous = (lens: Lens): Lens => ({ ...lens, offset: (lens.offset ?? 0) - 1 });
