import { isOpenCase } from '../cases/schema';
import type { Change } from '../changes/Change';
import { handOver, handOverTasks } from '../changes/ownership';
import { invalid, Refusal } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { checkCustomValues } from '../customFields/values';
import type { Fields } from '../database/tables';
import { mergeInput } from '../merge/fields';
import { mergeRecords } from '../merge/mergeRecords';
import { isLiveQuote } from '../quotes/schema';
import { accountInput } from './schema';

async function openWorkOf(change: Change, accountId: string) {
  return {
    deals: (await change.where('deals', 'accountId', accountId)).filter((deal) => !deal.deletedAt && !deal.closedAt),
    quotes: (await change.where('quotes', 'accountId', accountId)).filter(
      (quote) => !quote.deletedAt && isLiveQuote(quote),
    ),
    cases: (await change.where('cases', 'accountId', accountId)).filter(
      (ticket) => !ticket.deletedAt && isOpenCase(ticket),
    ),
  };
}

const counted = (rows: unknown[], noun: string) =>
  rows.length === 0 ? [] : [`${rows.length} ${noun}${rows.length > 1 ? 's' : ''}`];

async function checkFields(change: Change, { lat, lng, custom }: Fields<'accounts'>) {
  if (typeof lat !== typeof lng) throw invalid('A position needs both its latitude and its longitude.');
  await checkCustomValues(change, 'accounts', custom);
}

export const accountRules = defineRules('accounts', {
  input: accountInput.extend({ merge: mergeInput.optional() }),
  actions: ['merge'],
  async create(change, id, { merge, ...fields }, { ownerId }) {
    if (merge) throw invalid('Save the customer before merging it.');
    await checkFields(change, fields);
    await change.insert('accounts', id, { ownerId, ...fields });
  },
  async update(change, account, { merge, ...fields }) {
    await checkFields(change, fields);
    const saved = await change.edit('accounts', account, fields);
    if (merge) await mergeRecords(change, 'accounts', saved, merge);
  },
  async beforeDelete(change, account) {
    const { deals, quotes, cases } = await openWorkOf(change, account.id);
    const open = [...counted(deals, 'open deal'), ...counted(quotes, 'live quote'), ...counted(cases, 'open case')];
    if (open.length > 0)
      throw new Refusal('in_use', `This customer cannot be deleted while it has ${open.join(', ')}.`);
  },
  async afterReassign(change, { id, ownerId }, from) {
    const { deals, quotes, cases } = await openWorkOf(change, id);
    await handOver(change, 'deals', deals, from, ownerId);
    await handOver(change, 'quotes', quotes, from, ownerId);
    await handOver(change, 'cases', cases, from, ownerId);
    await handOverTasks(change, 'accountId', id, from, ownerId);
  },
});
