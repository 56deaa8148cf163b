import type { Change } from '../changes/Change';
import { dateIn } from '../time/calendar';
import type { QuoteKind } from './schema';

const PREFIXES = { quotation: 'Q', order: 'SO' };

/** What a number starts with, which also names its counter. */
export const numberSeries = (kind: QuoteKind, year: string) => `${PREFIXES[kind]}-${year}`;

export async function issueNumber({ authority, now, viewer }: Change, kind: QuoteKind) {
  if (!authority) return null;
  const series = numberSeries(kind, dateIn(now, viewer.org.timeZone).slice(0, 4));
  return `${series}-${String(await authority.nextNumber(series)).padStart(4, '0')}`;
}
