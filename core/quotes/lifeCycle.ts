import { derivedId } from '../changes/ids';
import type { Row } from '../database/tables';
import type { Viewer } from '../team/directory';
import { mayDecide, seenOf } from './approval';
import type { QuoteInput } from './input';
import type { QuoteStatus } from './schema';

type Quote = Row<'quotes'>;

/** A status as users read it: with the kind of ending, expiry and conversion told apart. */
export type Standing = Exclude<QuoteStatus, 'rejected'> | NonNullable<Quote['ending']> | 'expired' | 'ordered';

type StandingFields = Pick<Quote, 'status' | 'ending' | 'validUntil' | 'successorId'>;

/** `today` is the date in the organisation's time zone. A quotation is valid through its last day. */
export function standingOf({ status, ending, validUntil, successorId }: StandingFields, today: string): Standing {
  if (status === 'sent' && validUntil !== null && validUntil < today) return 'expired';
  if (status === 'accepted' && successorId) return 'ordered';
  return ending ?? (status === 'rejected' ? 'declined' : status);
}

const STEPS = {
  draft: ['send', 'cancel', 'delete'],
  pending_approval: ['approve', 'reject', 'recall', 'cancel'],
  sent: ['accept', 'decline', 'revise', 'cancel'],
  expired: ['revise', 'decline', 'cancel'],
  accepted: ['order', 'revise', 'cancel'],
  ordered: [],
  confirmed: ['cancel'],
  not_approved: ['revise', 'delete'],
  declined: ['revise', 'delete'],
  superseded: [],
  cancelled: ['delete'],
} as const satisfies Record<Standing, string[]>;

export type Step = (typeof STEPS)[Standing][number];

export const stepsFrom = (standing: Standing): readonly Step[] => STEPS[standing];

export const isDecision = (step: Step) => step === 'approve' || step === 'reject';

/** What a user may do to a quote now. */
export function stepsOpenTo(viewer: Viewer, quote: Quote, today: string) {
  if (quote.deletedAt || !viewer.team.has(quote.ownerId)) return [];
  return stepsFrom(standingOf(quote, today)).filter((step) => !isDecision(step) || mayDecide(viewer, quote));
}

/** The status that each step asks for. Sending may give `pending_approval` instead. */
export function statusesAskedBy({ kind }: Quote) {
  const released = kind === 'order' ? 'confirmed' : 'sent';
  return {
    send: released,
    approve: released,
    reject: 'rejected',
    recall: 'draft',
    accept: 'accepted',
    decline: 'rejected',
    cancel: 'cancelled',
  } as const;
}

export type StatusStep = keyof ReturnType<typeof statusesAskedBy>;

/** The edit that takes a step. An order's or revision's id follows from its source, so two phones make the same one. */
export function requestFor(
  quote: Quote,
  step: Exclude<Step, 'delete'>,
  statusReason?: string | null,
): { id: string; payload: QuoteInput } {
  const seen = seenOf(quote);
  if (step === 'order')
    return { id: derivedId(quote.id, step), payload: { kind: 'order', sourceQuoteId: quote.id, seen } };
  if (step === 'revise') return { id: derivedId(quote.id, step), payload: { revisionOfId: quote.id, seen } };
  return { id: quote.id, payload: { status: statusesAskedBy(quote)[step], statusReason, seen } };
}
