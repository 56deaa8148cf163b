import type { z } from 'zod';
import { requireContactOf } from '../accounts/contactChanges';
import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import * as inputs from '../changes/inputs';
import { handOver, handOverTasks } from '../changes/ownership';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { checkCustomValues } from '../customFields/values';
import { isLiveQuote } from '../quotes/schema';
import { addDaysToDate, dateIn } from '../time/calendar';
import { dealInput } from './schema';
import { moveDeal, recordStageEntry, resolveStage, standingIn, undoMove } from './stageMoves';

const DAYS_TO_CLOSE = 30;

export const defaultCloseDate = (instant: string | Date, timeZone: string) =>
  addDaysToDate(dateIn(instant, timeZone), DAYS_TO_CLOSE);

export async function createDeal(change: Change, id: string, input: z.output<typeof dealInput>, ownerId: string) {
  const account = await requireRecord(change, 'accounts', input.accountId, 'read', 'accountId');
  await requireContactOf(change, account.id, input.contactId);
  await checkCustomValues(change, 'deals', input.custom);
  const stage = resolveStage(change.viewer, input.stageId);
  await change.insert('deals', id, {
    ownerId,
    ...input,
    ...standingIn(stage, input.lostReason, change.at),
    accountId: account.id,
    expectedClose: input.expectedClose ?? defaultCloseDate(change.at, change.viewer.org.timeZone),
  });
  await recordStageEntry(change, id, null, stage.id);
}

export const dealRules = defineRules('deals', {
  input: dealInput.extend({ undoMoveTo: inputs.id('Stage').optional() }),
  actions: ['stageId', 'lostReason', 'accountId', 'undoMoveTo'],
  create(change, id, { undoMoveTo, ...input }, { ownerId }) {
    if (undoMoveTo) throw invalid('A new deal has no move to undo.');
    return createDeal(change, id, input, ownerId);
  },
  async update(change, deal, { stageId, lostReason, accountId, undoMoveTo, ...fields }) {
    if (accountId && accountId !== deal.accountId) throw invalid('A deal stays with its customer.', 'accountId');
    await requireContactOf(change, deal.accountId, fields.contactId);
    await checkCustomValues(change, 'deals', fields.custom);
    const kept = change.winners('deals', deal, fields);
    const isPushedBack = kept.expectedClose !== undefined && kept.expectedClose > deal.expectedClose;
    const saved = await change.update('deals', deal, {
      ...kept,
      closeDatePushes: deal.closeDatePushes + Number(isPushedBack),
    });
    if (undoMoveTo) await undoMove(change, saved, undoMoveTo);
    else if (stageId || lostReason !== undefined) await moveDeal(change, saved, stageId ?? deal.stageId, lostReason);
  },
  async afterReassign(change, { id, ownerId }, from) {
    await handOver(change, 'quotes', (await change.where('quotes', 'dealId', id)).filter(isLiveQuote), from, ownerId);
    await handOverTasks(change, 'relatedId', id, from, ownerId);
  },
});
