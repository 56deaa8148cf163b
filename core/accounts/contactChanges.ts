import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Row } from '../database/tables';
import { contactInput } from './schema';

const customerId = async (change: Change, id: string) =>
  (await requireRecord(change, 'accounts', id, 'write', 'accountId')).id;

export async function requireContactOf(change: Change, accountId: string | null, contactId: string | null | undefined) {
  if (!contactId) return;
  const contact = await change.get('contacts', contactId);
  if (!contact || contact.accountId !== accountId)
    throw invalid('Choose one of this customer’s contacts.', 'contactId');
}

type Contact = Row<'contacts'>;

async function otherPrimaries(change: Change, { id, accountId }: Contact) {
  const contacts = await change.where('contacts', 'accountId', accountId);
  return contacts.filter((other) => other.id !== id && other.isPrimary && !other.deletedAt);
}

async function demoteOthers(change: Change, contact: Contact) {
  if (!contact.isPrimary || contact.deletedAt) return;
  for (const other of await otherPrimaries(change, contact))
    await change.update('contacts', other, { isPrimary: false });
}

/** Someone who has left a customer is no longer the person for its open work. What happened keeps her name. */
async function leaveOpenWork(change: Change, { id, accountId }: Contact) {
  const unlink = async <T extends 'deals' | 'quotes' | 'activities'>(table: T, isOpen: (row: Row<T>) => boolean) => {
    for (const row of await change.where(table, 'accountId', accountId)) {
      if (row.contactId === id && isOpen(row))
        await change.update<'deals' | 'quotes' | 'activities'>(table, row, { contactId: null });
    }
  };
  await unlink('deals', ({ closedAt }) => !closedAt);
  await unlink('quotes', ({ status }) => status === 'draft');
  await unlink('activities', ({ done }) => !done);
}

export const contactRules = defineRules('contacts', {
  input: contactInput,
  actions: ['accountId'],
  async create(change, id, input) {
    const accountId = await customerId(change, input.accountId);
    await demoteOthers(change, await change.insert('contacts', id, { ...input, accountId }));
  },
  async update(change, before, input) {
    const accountId = input.accountId && (await customerId(change, input.accountId));
    const kept = change.winners('contacts', before, { ...input, accountId });
    const moves = kept.accountId !== undefined && kept.accountId !== before.accountId;
    const contact = await change.update('contacts', before, moves ? { isPrimary: false, ...kept } : kept);
    if (moves) await leaveOpenWork(change, before);
    if (kept.isPrimary) await demoteOthers(change, contact);
  },
  async afterDeleteOrRestore(change, contact) {
    // Whoever took her place while she was deleted keeps it.
    const isReplaced = contact.isPrimary && !contact.deletedAt && (await otherPrimaries(change, contact)).length > 0;
    if (isReplaced) await change.update('contacts', contact, { isPrimary: false });
  },
});
