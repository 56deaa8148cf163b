import type { Change } from '../changes/Change';
import { invalid, Refusal } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import { convertToOrder, duplicate, revise } from './copies';
import { createDraft, editDraft } from './drafts';
import { quoteInput, type QuoteInput } from './input';
import { allowsStep, changeStatus, requireSeen } from './statusChanges';

function splitInput({
  kind,
  status,
  statusReason: _,
  seen,
  sourceQuoteId,
  revisionOfId,
  copyOfId,
  ...edit
}: QuoteInput) {
  return { kind, status, seen, sourceQuoteId, revisionOfId, copyOfId, edit, hasEdit: Object.keys(edit).length > 0 };
}

async function create(change: Change, id: string, input: QuoteInput, ownerId: string) {
  const { kind, status, seen, sourceQuoteId, revisionOfId, copyOfId, edit, hasEdit } = splitInput(input);
  if ((sourceQuoteId || revisionOfId || copyOfId) && (hasEdit || status)) {
    throw invalid('An order, revision or copy takes its content from the quote that it is made from.');
  }
  if (sourceQuoteId && kind !== 'order') throw invalid('Only an order is made from a quotation.', 'kind');
  if (sourceQuoteId) return convertToOrder(change, id, sourceQuoteId, seen);
  if (revisionOfId) return revise(change, id, revisionOfId, seen);
  if (copyOfId) return duplicate(change, id, copyOfId, ownerId);
  const draft = await createDraft(change, id, kind ?? 'quotation', edit, ownerId);
  return status ? changeStatus(change, draft, status, input) : draft;
}

export const quoteRules = defineRules('quotes', {
  input: quoteInput,
  actions: ['status', 'accountId', 'sourceQuoteId', 'revisionOfId', 'copyOfId'],
  create: (change, id, input, { ownerId }) => create(change, id, input, ownerId),
  async update(change, quote, input) {
    const { kind, status, seen, sourceQuoteId, revisionOfId, edit, hasEdit } = splitInput(input);
    if (kind && kind !== quote.kind)
      throw invalid('A quote keeps its kind. Convert a quotation to make an order.', 'kind');
    const sourceId = sourceQuoteId ?? revisionOfId;
    if (sourceId && sourceId !== quote.sourceQuoteId) throw invalid('A quote keeps the source that it was made from.');
    // The same order or revision, asked for again from another phone.
    if (sourceId && !hasEdit && !status) return;
    requireSeen(quote, seen);
    const edited = hasEdit ? await editDraft(change, quote, edit) : quote;
    if (status) await changeStatus(change, edited, status, input);
  },
  beforeDelete(change, quote) {
    if (!allowsStep(change, quote, 'delete'))
      throw new Refusal('in_use', 'Only a draft, rejected or cancelled quote can be deleted.');
  },
});
