import type { z } from 'zod';
import { refreshFollowUp } from '../activities/followUp';
import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import type { Row } from '../database/tables';
import { createDeal } from '../deals/dealChanges';
import { isOpenLead, type conversionInput } from './schema';

export async function convertLead(
  change: Change,
  lead: Row<'leads'>,
  { accountId, contactId, dealId }: z.output<typeof conversionInput>,
) {
  if (lead.deletedAt) throw invalid('This lead was deleted. Restore it before converting it.');
  if (!isOpenLead(lead)) throw invalid('Only a new, contacted or qualified lead can be converted.');
  const { ownerId, company, phone, email, doNotContact } = lead;
  const joinsCustomer = (await change.get('accounts', accountId)) !== undefined;
  const account = joinsCustomer
    ? await requireRecord(change, 'accounts', accountId, 'write')
    : await change.insert('accounts', accountId, {
        ownerId,
        name: company,
        phone,
        tags: lead.tags,
        pinnedNote: lead.notes,
      });
  await change.insert('contacts', contactId, {
    accountId: account.id,
    name: lead.contactName || company,
    title: lead.jobTitle,
    phone,
    email,
    doNotContact,
    isPrimary: !joinsCustomer,
  });
  if (dealId) await createDeal(change, dealId, { accountId: account.id, contactId, title: company }, ownerId);
  for (const activity of await change.where('activities', 'relatedId', lead.id)) {
    await change.update('activities', activity, {
      relatedType: 'account',
      relatedId: account.id,
      accountId: account.id,
      contactId,
    });
  }
  await refreshFollowUp(change, { relatedType: 'account', relatedId: account.id, accountId: account.id });
  await change.update('leads', lead, { status: 'converted', convertedAccountId: account.id, nextStepAt: null });
}
