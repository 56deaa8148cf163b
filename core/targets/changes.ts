import { forbidden, invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Viewer } from '../team/directory';
import { targetId, targetInput } from './schema';

/** Anyone above her sets a person's target. Only an admin sets her own. */
export const maySetTarget = ({ user, team }: Viewer, userId: string) =>
  team.has(userId) && (user.role === 'admin' || userId !== user.id);

const notHers = () => forbidden('A target is set by that person’s manager or by an admin.');

export const targetRules = defineRules('targets', {
  input: targetInput,
  create(change, id, input) {
    if (!maySetTarget(change.viewer, input.userId)) throw notHers();
    if (id !== targetId(input.userId, input.month))
      throw invalid('A target’s id must follow from its person and month.');
    return change.insert('targets', id, input);
  },
  update(change, target, { userId = target.userId, month = target.month, amount }) {
    if (!maySetTarget(change.viewer, target.userId)) throw notHers();
    if (target.id !== targetId(userId, month)) throw invalid('A target stays with its person and month.');
    return change.edit('targets', target, { amount });
  },
  beforeDelete() {
    throw invalid('A target cannot be deleted. Set it to 0 instead.');
  },
});
