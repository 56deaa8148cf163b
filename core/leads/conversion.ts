import { z } from 'zod';
import { requireContactOf } from '../accounts/contactChanges';
import { refreshFollowUp } from '../activities/followUp';
import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { derivedId } from '../changes/ids';
import { handOverTasks, heirOf } from '../changes/ownership';
import { invalid } from '../changes/refusal';
import { carryOverCustomValues } from '../customFields/values';
import type { Row } from '../database/tables';
import { createDeal } from '../deals/dealChanges';
import { phoneKey } from '../text/phone';
import { conversionDetails, isOpenLead, type conversionInput } from './schema';

type Lead = Row<'leads'>;
type Conversion = z.output<typeof conversionInput>;

/** The conversion form. A part that is switched off is dropped before it is checked. */
export const conversionForm = z
  .object({
    joinedId: z.string().nullable(),
    createsDeal: z.boolean(),
    account: z.custom<z.input<typeof conversionDetails>['account']>(),
    contact: z.custom<z.input<typeof conversionDetails>['contact']>(),
    deal: z.custom<z.input<typeof conversionDetails>['deal']>(),
  })
  .transform(({ joinedId, createsDeal, account, contact, deal }): z.input<typeof conversionDetails> => ({
    account: joinedId ? undefined : account,
    contact,
    deal: createsDeal ? deal : undefined,
  }))
  .pipe(conversionDetails);

export const contactFromLead = ({ contactName, company, jobTitle, phone, email }: Lead) => ({
  name: contactName || company,
  title: jobTitle,
  phone,
  email,
});

const createCustomer = async (change: Change, lead: Lead, { accountId, account, contact }: Conversion) =>
  change.insert('accounts', accountId, {
    ownerId: heirOf(change, lead),
    name: account?.name ?? lead.company,
    phone: contact?.phone === undefined ? lead.phone : contact.phone,
    tags: lead.tags,
    pinnedNote: lead.notes,
    doNotContact: lead.doNotContact,
    custom: await carryOverCustomValues(change, lead.custom, 'accounts'),
  });

/** Overwrites nothing of the customer's. The lead's notes go on its timeline. */
async function joinCustomer(change: Change, lead: Lead, accountId: string) {
  const account = await requireRecord(change, 'accounts', accountId, 'write');
  const carried = Object.entries(await carryOverCustomValues(change, lead.custom, 'accounts'));
  const custom = Object.fromEntries(carried.filter(([id]) => (account.custom[id] ?? null) === null));
  if (lead.notes) {
    await change.insert('activities', derivedId(lead.id, 'notes'), {
      type: 'note',
      title: lead.company,
      notes: lead.notes,
      done: true,
      doneAt: lead.createdAt,
      userId: lead.ownerId,
      createdBy: lead.ownerId,
      relatedType: 'account',
      relatedId: account.id,
      accountId: account.id,
    });
  }
  return change.update('accounts', account, { custom });
}

/** Adds the person or, if the customer already has her, fills in what it lacks. */
async function settleContact(change: Change, lead: Lead, accountId: string, conversion: Conversion, isFirst: boolean) {
  const { contactId } = conversion;
  const person = { ...contactFromLead(lead), ...conversion.contact };
  const known = await change.get('contacts', contactId);
  if (!known) {
    const fields = { ...person, accountId, doNotContact: lead.doNotContact, isPrimary: isFirst };
    return change.insert('contacts', contactId, fields);
  }
  await requireContactOf(change, accountId, contactId);
  await requireRecord(change, 'contacts', contactId, 'write');
  const isSecondNumber = known.phone !== null && phoneKey(person.phone) !== known.phoneKey;
  return change.update('contacts', known, {
    title: known.title ?? person.title,
    phone: known.phone ?? person.phone,
    mobile: known.mobile ?? (isSecondNumber ? person.phone : null),
    email: known.email ?? person.email,
    doNotContact: known.doNotContact || lead.doNotContact,
  });
}

export async function convertLead(change: Change, lead: Lead, conversion: Conversion) {
  const { contactId, dealId, deal } = conversion;
  if (lead.deletedAt) throw invalid('This lead was deleted. Restore it before converting it.');
  if (!isOpenLead(lead)) throw invalid('Only a new, contacted or qualified lead can be converted.');
  if (deal && !dealId) throw invalid('A conversion that describes a deal needs the deal’s id.');
  const isNew = (await change.get('accounts', conversion.accountId)) === undefined;
  const { id: accountId } = isNew
    ? await createCustomer(change, lead, conversion)
    : await joinCustomer(change, lead, conversion.accountId);
  await settleContact(change, lead, accountId, conversion, isNew);
  const ownerId = heirOf(change, lead);
  if (ownerId !== lead.ownerId) await handOverTasks(change, 'relatedId', lead.id, lead.ownerId, ownerId);
  if (dealId) {
    const custom = await carryOverCustomValues(change, lead.custom, 'deals');
    await createDeal(change, dealId, { title: lead.company, ...deal, accountId, contactId, custom }, ownerId);
  }
  const link = { relatedType: 'account', relatedId: accountId, accountId } as const;
  // What was planned becomes the new deal's next step, and shows on the customer all the same.
  const plannedLink = dealId ? ({ relatedType: 'deal', relatedId: dealId, accountId } as const) : link;
  for (const activity of await change.where('activities', 'relatedId', lead.id)) {
    await change.update('activities', activity, { ...(activity.done ? link : plannedLink), contactId });
  }
  await refreshFollowUp(change, plannedLink);
  await change.update('leads', lead, { status: 'converted', convertedAccountId: accountId, nextStepAt: null });
}
