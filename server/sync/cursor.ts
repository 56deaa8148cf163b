import { invalid } from '@sales-crm/core/changes/refusal';
import type { Viewer } from '@sales-crm/core/team/directory';
import { z } from 'zod';
import type { OrgState } from './Directories';

/** A cursor is `generation_stamp`. One from another generation means the phone must load everything again. */
const generationOf = (state: OrgState, { user }: Viewer) => `${state.epoch}.${user.accessGeneration}`;

export const cursorAt = (stamp: number, state: OrgState, viewer: Viewer) => `${generationOf(state, viewer)}_${stamp}`;

const timestamp = z.iso.datetime({ offset: true });

/** The stamp after which a pull starts, and whether the phone must first drop what it holds. */
export function readCursor(since: string | undefined, state: OrgState, viewer: Viewer) {
  if (!since) return { after: 0, reset: false };
  const [, generation, stamp] = /^(\d+\.\d+)_(\d{1,16})$/.exec(since) ?? [];
  if (stamp) {
    // A cursor from the future means the database was put back to an earlier copy.
    const reset = generation !== generationOf(state, viewer) || Number(stamp) > state.stamp;
    return { after: reset ? 0 : Number(stamp), reset };
  }
  if (!timestamp.safeParse(since).success) throw invalid('since must be the last value received, or an ISO timestamp.');
  return { after: Math.max(0, Date.parse(since) * 1000), reset: false };
}
