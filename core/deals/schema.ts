import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { customValuesInput, type CustomValue } from '../customFields/schema';
import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export const stageKinds = ['open', 'won', 'lost'] as const;
export type StageKind = (typeof stageKinds)[number];

export const stages = defineTable({
  name: column.text(),
  order: column.number(),
  probabilityPct: column.number(),
  kind: column.oneOf<StageKind>('open'),
  /** How long a deal may rest here before it counts as at risk. */
  idleDays: column.optionalNumber(),
  /** Where its deals went when it was removed. */
  replacedById: column.optionalText(),
});

const wholeNumber = (label: string, min: number, max: number) => {
  const advice = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(advice).min(min, advice).max(max, advice);
};

export const stageInput = z.strictObject({
  name: inputs.requiredText('Name', 60),
  kind: inputs.oneOf('Kind', stageKinds).optional(),
  probabilityPct: wholeNumber('Probability', 0, 100).optional(),
  idleDays: wholeNumber('Idle days', 1, 999).nullish(),
  order: wholeNumber('Order', 0, 1_000_000).optional(),
  /** Removes the stage, and sends its deals to this one. */
  replacedById: inputs.id('Destination').optional(),
});

export const defaultStages = [
  { name: 'Prospect', probabilityPct: 10, kind: 'open', idleDays: 30 },
  { name: 'Qualified', probabilityPct: 30, kind: 'open', idleDays: 21 },
  { name: 'Proposal', probabilityPct: 60, kind: 'open', idleDays: 14 },
  { name: 'Negotiation', probabilityPct: 80, kind: 'open', idleDays: 14 },
  { name: 'Won', probabilityPct: 100, kind: 'won' },
  { name: 'Lost', probabilityPct: 0, kind: 'lost' },
] as const;

export const deals = defineTable(
  {
    accountId: column.text(),
    ownerId: column.text(),
    contactId: column.optionalText(),
    title: column.text(),
    amount: column.money(),
    stageId: column.text(),
    expectedClose: column.text(),
    lostReason: column.optionalText(),
    /** Set exactly when the deal is in a won or lost stage. */
    closedAt: column.optionalText(),
    tags: column.json<string[]>([]),
    custom: column.map<CustomValue>(),
    sourceId: column.optionalText(),
    stageEnteredAt: derived(column.text()),
    lastOpenStageId: derived(column.optionalText()),
    closeDatePushes: derived(column.number()),
    lastContactAt: derived(column.optionalText()),
    nextStepAt: derived(column.optionalText()),
    search: derived(column.text()),
  },
  (deal) => ({ search: searchText(deal.title, ...deal.tags) }),
);

export const dealInput = z.strictObject({
  accountId: inputs.id('Customer'),
  contactId: inputs.id('Contact').nullish(),
  title: inputs.requiredText('Title'),
  amount: inputs.amount('Amount').optional(),
  stageId: inputs.id('Stage').optional(),
  expectedClose: inputs.date('Expected close').optional(),
  lostReason: inputs.optionalText('Reason', 500),
  tags: inputs.textList('Tag').optional(),
  custom: customValuesInput,
  sourceId: inputs.optionalText('Source id'),
});

/** What a move replaced, apart from the stage. */
interface Standing {
  lostReason: string | null;
  closedAt: string | null;
  stageEnteredAt: string;
  lastOpenStageId: string | null;
}

/** One entry into a stage. A new deal's first entry comes from no stage, and an undone move is deleted. */
export const stageChanges = defineTable({
  dealId: column.text(),
  fromStageId: column.optionalText(),
  toStageId: column.text(),
  userId: column.text(),
  at: column.text(),
  previous: derived(column.json<Standing | null>(null)),
});

/**
 * What a user's waterfall keeps of a deal that passed from her, at `createdAt`, to someone else. It names neither the
 * deal, its customer nor its new owner, since the deal may have left her sight and her manager's.
 */
export const handovers = defineTable({
  dealId: column.text(),
  userId: column.text(),
  amount: column.money(),
  /** When the deal was made, if she was its first owner. */
  madeAt: column.optionalText(),
  /** Its amount when the week of the handover began, if it was in her pipeline then. */
  weekOpening: column.optionalText(),
  monthOpening: column.optionalText(),
  quarterOpening: column.optionalText(),
});
