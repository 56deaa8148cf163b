import { findRecord } from '@sales-crm/core/database/reading';
import type { Row } from '@sales-crm/core/database/tables';
import { documentOf } from '@sales-crm/core/quotes/document';
import { requestFor, type Step } from '@sales-crm/core/quotes/lifeCycle';
import { dateIn } from '@sales-crm/core/time/calendar';
import { t } from '../i18n/i18n';
import { save } from './edits';
import { markReadAbout } from './inbox';
import { readOnce } from './readOnce';
import { currentWorkspace } from './workspace';

/** The organisation's date, by which quotations expire. */
export const quoteDate = ({ timeZone }: Row<'organisations'>) => dateIn(currentWorkspace().store.now(), timeZone);

/** The quote as the last save left it, without waiting for a screen's query. */
export async function readQuote(id: string) {
  const quote = await readOnce((reading) => findRecord(reading, { table: 'quotes', id }));
  if (!quote) throw new Error(t('common.missing'));
  return quote;
}

export const readDocument = (quote: Row<'quotes'>) => readOnce((reading) => documentOf(reading, quote));

/** Takes a step on a quote as the user sees it now. Returns the id of the quote that results. */
export async function takeStep(quote: Row<'quotes'>, step: Exclude<Step, 'delete'>, reason?: string | null) {
  const { id, payload } = requestFor(quote, step, reason);
  await save('quotes', payload, id);
  await markReadAbout(quote.id);
  return id;
}
