import type { Firm } from './firm';

/** An invite that nobody has used yet. */
export async function seedTeam({ manager }: Firm) {
  await manager.call('POST', '/invites', { role: 'rep' });
}
