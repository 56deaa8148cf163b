import type { Presence } from '@sales-crm/core/location/schema';
import { useEffect, useMemo } from 'react';
import { inBackground } from './background';
import { useViewer } from './hooks';
import { defineNote } from './notes';
import { currentWorkspace } from './workspace';

const REFRESH_MS = 60_000;

const lastKnown = defineNote<Presence>('presence', {});

let asking: Promise<void> | null = null;

/** The rows of one screen ask together, and share the request. */
function refresh() {
  asking ??= inBackground(async () => {
    const { presence } = await currentWorkspace().api.request<{ presence: Presence }>({ url: '/presence' });
    await lastKnown.update(() => presence);
  }).finally(() => (asking = null));
}

/** The last position and sync of everyone in the user's team: fresh when online, else as last heard. */
export function usePresence(): Presence {
  const { users, team } = useViewer();
  const heard = lastKnown.useValue();
  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return useMemo(
    () =>
      Object.fromEntries(
        [...users.values()].filter(({ id }) => team.has(id)).map((user) => [user.id, heard[user.id] ?? user]),
      ),
    [users, team, heard],
  );
}
