import { requireAdmin } from '../changes/access';
import type { Change } from '../changes/Change';
import { forbidden, invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Fields } from '../database/tables';
import { eligibleManagers, managersAbove, type Directory, type User } from './directory';
import { userInput } from './schema';
import { transferOpenWork } from './transfer';

const isGiven = (...values: unknown[]) => values.some((value) => value !== undefined);

const isActiveAdmin = ({ active, role }: User) => active && role === 'admin';

function checkPosition({ viewer }: Change, before: User, after: User) {
  const others = [...viewer.users.values()].filter(({ id }) => id !== before.id);
  if (!isActiveAdmin(after) && !others.some(isActiveAdmin))
    throw invalid('The organisation needs an admin. Make someone else admin first.', 'role');
  if (after.managerId === null || after.managerId === before.managerId) return;
  if (!eligibleManagers(viewer, before.id).some(({ id }) => id === after.managerId))
    throw invalid(`Choose an active manager or admin who is not ${before.name} or below them.`, 'managerId');
}

/** The users who see other records once someone's role or manager has changed. */
function viewsChangedBy(directory: Directory, before: User, after: User) {
  const moved = { ...directory, users: new Map(directory.users).set(after.id, after) };
  const [oldLine, newLine] = [managersAbove(directory, before.id), managersAbove(moved, after.id)];
  const managers = [...oldLine, ...newLine].filter(
    (manager) => manager.role === 'manager' && oldLine.includes(manager) !== newLine.includes(manager),
  );
  return before.role === after.role ? managers : [after, ...managers];
}

async function changePosition(change: Change, before: User, position: Fields<'users'>) {
  requireAdmin(change, 'change a role, a manager or who is active');
  const after = await change.edit('users', before, position);
  checkPosition(change, before, after);
  // A rep leads no one, so her reports move up a level.
  const reports = after.role === 'rep' ? [...change.viewer.users.values()] : [];
  for (const report of reports.filter(({ managerId }) => managerId === after.id))
    await change.update('users', report, { managerId: before.managerId });
  if (!change.authority) return;
  for (const user of viewsChangedBy(change.viewer, before, after))
    await change.update('users', user, { accessGeneration: user.accessGeneration + 1 });
}

export const userRules = defineRules('users', {
  input: userInput,
  actions: ['transferToId'],
  create() {
    throw forbidden('A user joins by accepting an invite.');
  },
  mayWrite: ({ viewer }, user) => viewer.team.has(user.id),
  async update(change, user, { role, managerId, active, transferToId, ...profile }) {
    const isHerOwn = user.id === change.viewer.user.id;
    if (isGiven(profile.locationConsent) && !isHerOwn)
      throw forbidden('Only the user herself can agree to location tracking.');
    if (isGiven(profile.name, profile.phone) && !isHerOwn) requireAdmin(change, 'change a colleague’s profile');
    if (isGiven(role, managerId, active)) await changePosition(change, user, { role, managerId, active });
    await change.edit('users', user, profile);
    if (transferToId) await transferOpenWork(change, user.id, transferToId);
  },
  beforeDelete() {
    throw forbidden('Deactivate a user instead of deleting her.');
  },
});
