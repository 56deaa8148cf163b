import { isOpenCase } from '../cases/schema';
import type { Change } from '../changes/Change';
import { handOver, handOverTasks } from '../changes/ownership';
import { Refusal } from '../changes/refusal';
import { defineRules } from '../changes/rules';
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

export const accountRules = defineRules('accounts', {
  input: accountInput,
  create: (change, id, input, { ownerId }) => change.insert('accounts', id, { ...input, ownerId }),
  update: (change, account, input) => change.edit('accounts', account, input),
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
