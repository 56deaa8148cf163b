import type { Reading } from '../database/reading';
import { RowStore } from '../database/rows';
import type { Row } from '../database/tables';
import { dateIn } from '../time/calendar';
import { currentParties } from './parties';
import { eventsOf } from './queries';

async function logoOf(store: RowStore, { org }: Reading, { parties }: Row<'quotes'>) {
  if (!parties) return org.logo;
  return parties.seller.logoId && ((await store.get('logos', parties.seller.logoId))?.picture ?? null);
}

function markOf({ cleared, status }: Row<'quotes'>) {
  if (!cleared) return 'draft';
  return status === 'cancelled' ? 'cancelled' : null;
}

/** Everything that a quote's PDF prints. A draft shows today's details; any other shows those frozen when it was sent. */
export async function documentOf(reading: Reading, quote: Row<'quotes'>) {
  const { db, org, now } = reading;
  const store = new RowStore(db, org.currency);
  const events = await eventsOf(reading, { quoteId: quote.id });
  const release = events.find(({ event }) => event === 'sent' || event === 'approved' || event === 'confirmed');
  return {
    quote,
    parties: quote.parties ?? (await currentParties(store, reading, quote)),
    logo: await logoOf(store, reading, quote),
    date: dateIn(release?.at ?? now, org.timeZone),
    sourceNumber: quote.sourceQuoteId && ((await store.get('quotes', quote.sourceQuoteId))?.number ?? null),
    mark: markOf(quote),
    currency: org.currency,
    paperSize: org.paperSize,
  } as const;
}

export type QuoteDocument = Awaited<ReturnType<typeof documentOf>>;
