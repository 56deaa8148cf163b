import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { contactInput } from './schema';

const customerId = async (change: Change, id: string) =>
  (await requireRecord(change, 'accounts', id, 'write', 'accountId')).id;

export async function requireContactOf(change: Change, accountId: string | null, contactId: string | null | undefined) {
  if (!contactId) return;
  const contact = await change.get('contacts', contactId);
  if (!contact || contact.accountId !== accountId)
    throw invalid('Choose one of this customer’s contacts.', 'contactId');
}

export const contactRules = defineRules('contacts', {
  input: contactInput,
  actions: ['accountId'],
  create: async (change, id, input) =>
    change.insert('contacts', id, { ...input, accountId: await customerId(change, input.accountId) }),
  update: async (change, contact, input) =>
    change.edit('contacts', contact, {
      ...input,
      accountId: input.accountId && (await customerId(change, input.accountId)),
    }),
});
