import Big from 'big.js';
import { derivedId } from '../changes/ids';
import type { Row } from '../database/tables';
import { escalationTo, type Viewer } from '../team/directory';
import type { QuoteLine } from './schema';
import { lessPercent } from './totals';

type Quote = Row<'quotes'>;
type Priced = Pick<QuoteLine, 'listPrice' | 'unitPrice' | 'discountPct'>;

/** Why a line needs approval, or null if it does not. Exactly at the limit passes. */
export function approvalCause({ listPrice, unitPrice, discountPct }: Priced, limitPct: string) {
  if (new Big(discountPct).gt(limitPct)) return 'discount';
  return lessPercent(unitPrice, discountPct).lt(lessPercent(listPrice, limitPct)) ? 'price' : null;
}

export const linesOverLimit = <Line extends Priced>(lines: readonly Line[], limitPct: string) =>
  lines.filter((line) => approvalCause(line, limitPct));

/** Anyone above the owner, or an admin. Only an admin decides her own. */
export const mayDecide = ({ user, team }: Viewer, { ownerId, requesterId }: Pick<Quote, 'ownerId' | 'requesterId'>) =>
  user.role === 'admin' || (team.has(ownerId) && ownerId !== user.id && requesterId !== user.id);

/** Whom to ask: the owner's manager or, when the request is that manager's own, whoever is above her. */
export function approversOf(viewer: Viewer, ownerId: string, requesterId: string) {
  const nearest = escalationTo(viewer, ownerId);
  const isHerOwn = nearest.includes(requesterId) && viewer.users.get(requesterId)?.role !== 'admin';
  return isHerOwn ? escalationTo(viewer, requesterId) : nearest;
}

/** What a user had before her when she acted. The server refuses the action if the quote no longer matches. */
export function seenOf(quote: Quote) {
  const content = [
    [quote.accountId, quote.contactId, quote.validUntil, quote.customerReference],
    [quote.notes, quote.terms, quote.taxRatePct],
    quote.lines.map((line) => [line.productId, line.description, line.qty, line.unitPrice, line.discountPct]),
  ];
  return { status: quote.status, hash: derivedId(JSON.stringify(content)) };
}
