import type { Row } from '@sales-crm/core/database/tables';
import { requestFor, type Step } from '@sales-crm/core/quotes/lifeCycle';
import { save } from './edits';

/** Takes a step on a quote as the user sees it now. Returns the id of the quote that results. */
export function takeStep(quote: Row<'quotes'>, step: Exclude<Step, 'delete'>, reason?: string | null) {
  const { id, payload } = requestFor(quote, step, reason);
  return save('quotes', payload, id);
}
