import { forbidden } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { userInput } from './schema';

export const userRules = defineRules('users', {
  input: userInput,
  create() {
    throw forbidden('A user joins by accepting an invite.');
  },
  mayWrite: ({ viewer }, user) => viewer.user.id === user.id || viewer.user.role === 'admin',
  update(change, user, input) {
    if (input.locationConsent !== undefined && user.id !== change.viewer.user.id) {
      throw forbidden('Only the user herself can agree to location tracking.');
    }
    return change.edit('users', user, input);
  },
  beforeDelete() {
    throw forbidden('Deactivate a user instead of deleting her.');
  },
});
