import { invalid } from '@sales-crm/core/changes/refusal';
import { OTHER_VALUES, type ImportQuestion, type ValueTopic } from '@sales-crm/core/transfer/contract';
import type { Field } from './fields';
import { formats, readBothWays, type Format } from './formats';
import type { Layout } from './layout';
import type { SheetRow } from './table';
import { answerFor, questionKey, type Vocabulary } from './vocabulary';

/** How each column writes its values, by position: a format's convention, or `ZERO_PLACE`. */
export type Conventions = Record<number, string>;

/** A column of codes that some tool took for numbers, and wrote as 12.0. */
export const ZERO_PLACE = '.0';

/** Beyond this many unknown values in a column, one question covers the rest. */
const QUESTIONS_PER_COLUMN = 25;

interface Finding {
  convention?: string;
  questions?: ImportQuestion[];
}

/** Sees every filled cell of one column. */
interface Watcher {
  see(text: string, row: number): void;
  finding(): Finding;
}

/** A column settles its own convention when its cells rule out exactly one. */
function watchFormat(format: Format, column: string, given: string | undefined): Watcher {
  if (given !== undefined && !format.conventions.includes(given))
    throw invalid(`${format.topic} must be "${format.conventions.join('" or "')}".`);
  const proven = new Set<string>();
  let doubt: ImportQuestion | undefined;
  return {
    see(value, row) {
      const readings = readBothWays(format, value);
      if (readings[0] === readings[1]) return;
      if (readings.includes(null)) return void proven.add(format.conventions[readings[0] === null ? 1 : 0]);
      const options = format.conventions.map((each, index) => ({ value: each, label: readings[index] as string }));
      doubt ??= { key: format.topic, topic: format.topic, column, row, value, options, answer: given ?? null };
    },
    finding: () => ({
      convention: given ?? (proven.size === 1 ? [...proven][0] : undefined),
      questions: doubt && proven.size !== 1 ? [doubt] : [],
    }),
  };
}

function watchWords(topic: ValueTopic, vocabulary: Vocabulary, column: string, answers: Layout['answers']): Watcher {
  const questions = new Map<string, ImportQuestion>();
  const seen = new Set<string>();
  return {
    see(text, row) {
      if (seen.has(text)) return;
      seen.add(text);
      const own = questionKey(topic, text);
      if (vocabulary.find(text) || questions.has(own)) return;
      const isListed = questions.size < QUESTIONS_PER_COLUMN;
      const answer = answerFor(topic, vocabulary, answers, text) ?? null;
      if (!isListed && answer && own in answers) return;
      const value = isListed ? text.slice(0, 200) : OTHER_VALUES;
      const key = questionKey(topic, value);
      if (!questions.has(key))
        questions.set(key, { key, topic, column, row, value, options: vocabulary.options, answer });
    },
    finding: () => ({ questions: [...questions.values()] }),
  };
}

function watchCodes(): Watcher {
  let allEndInZeroPlace = true;
  return {
    see: (text) => void (allEndInZeroPlace &&= /^\d+\.0$/.test(text)),
    finding: () => ({ convention: allEndInZeroPlace ? ZERO_PLACE : undefined }),
  };
}

function watcherFor({ vocabularies, answers }: Layout, { type }: Field, column: string) {
  const format = formats[type];
  if (format) return watchFormat(format, column, answers[format.topic]);
  const vocabulary = vocabularies[type as ValueTopic];
  if (vocabulary) return watchWords(type as ValueTopic, vocabulary, column, answers);
  return type === 'code' ? watchCodes() : null;
}

/** Reads the whole file before anything is saved, to learn how it writes its values and what must be asked. */
export async function survey(layout: Layout, chunks: AsyncIterable<SheetRow[]> | SheetRow[][]) {
  const watched = layout.fields.flatMap((field) =>
    (layout.mapping[field.key] ?? []).flatMap((position) => {
      const watcher = watcherFor(layout, field, layout.head.headers[position] || field.label);
      return watcher ? [{ position, watcher, hasFormat: field.type in formats }] : [];
    }),
  );
  for await (const rows of chunks) {
    for (const { row, cells } of rows) {
      for (const { position, watcher, hasFormat } of watched) {
        const cell = cells[position];
        if (cell === undefined || cell === '' || (typeof cell === 'number' && hasFormat)) continue;
        watcher.see(String(cell), row);
      }
    }
  }
  const conventions: Conventions = {};
  const questions: ImportQuestion[] = [];
  for (const { position, watcher } of watched) {
    const { convention, questions: raised = [] } = watcher.finding();
    if (convention) conventions[position] = convention;
    questions.push(...raised.filter(({ key }) => !questions.some((asked) => asked.key === key)));
  }
  return { conventions, questions };
}
