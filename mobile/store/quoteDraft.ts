import type { Payload } from '@sales-crm/core/changes/registry';
import type { Row } from '@sales-crm/core/database/tables';
import { editsOf, stillUnsaved, type TypedLine, type TypedLines } from '@sales-crm/core/quotes/typedLines';
import debounce from 'lodash.debounce';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { save } from './edits';
import { readQuote } from './quoteSteps';
import { reasonOf, showProblem } from './toasts';

type Quote = Row<'quotes'>;

const TYPING_PAUSE_MS = 700;

/** A draft being edited: the stored quote, and over it what was typed since. It saves itself when typing pauses. */
export class Draft {
  private state: { quote: Quote; typed: TypedLines };
  private readonly listeners = new Set<() => void>();
  private lastSave: Promise<unknown> = Promise.resolve();
  readonly saveSoon = debounce(() => void this.save().catch((error) => showProblem(reasonOf(error))), TYPING_PAUSE_MS);

  constructor(quote: Quote) {
    this.state = { quote, typed: {} };
  }

  readonly snapshot = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  follow(quote: Quote) {
    this.set({ quote });
  }

  type(lineId: string, values: TypedLine) {
    const { typed } = this.state;
    this.set({ typed: { ...typed, [lineId]: { ...typed[lineId], ...values } } });
    this.saveSoon();
  }

  /** Saves what was typed, and `edit` with it, after any save still running. Returns the quote as stored. */
  save(edit: Payload<'quotes'> = {}) {
    this.saveSoon.cancel();
    const saved = this.lastSave.then(() => this.write(edit));
    // The caller hears of a refusal; the next save only waits for it.
    this.lastSave = saved.catch(() => {});
    return saved;
  }

  private async write(edit: Payload<'quotes'>) {
    const { quote, typed } = this.state;
    const lines = [...editsOf(typed), ...(edit.lines ?? [])];
    const payload = lines.length > 0 ? { ...edit, lines } : edit;
    if (Object.keys(payload).length === 0) return quote;
    await save('quotes', payload, quote.id);
    const stored = await readQuote(quote.id);
    this.set({ quote: stored, typed: stillUnsaved(this.state.typed, typed) });
    return stored;
  }

  private set(part: Partial<Draft['state']>) {
    this.state = { ...this.state, ...part };
    for (const listener of this.listeners) listener();
  }
}

export function useDraft(stored: Quote) {
  const [draft] = useState(() => new Draft(stored));
  useEffect(() => draft.follow(stored), [draft, stored]);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => draft.saveSoon.flush());
    return () => {
      leaving.remove();
      draft.saveSoon.flush();
    };
  }, [draft]);
  return { draft, ...useSyncExternalStore(draft.subscribe, draft.snapshot) };
}
