import { invalid } from '@sales-crm/core/changes/refusal';
import type { ImportChoices, ImportQuestion, ValueTopic } from '@sales-crm/core/transfer/contract';
import { wordKey } from '../imports/fields';
import type { FileOptions } from '../imports/readTable';
import { questionKey } from '../imports/vocabulary';

export interface ImportOptions extends FileOptions {
  as?: string;
  dryRun?: boolean;
  duplicates: ImportChoices['duplicates'];
  decimal?: string;
  dates?: string;
  column?: string[];
  value?: string[];
}

function columnChoice(headers: string[], option: string) {
  const [, header = '', field] = /^(.*)=(.*)$/s.exec(option) ?? [];
  const position = headers.findIndex((each) => each === header || (wordKey(each) && wordKey(each) === wordKey(header)));
  if (field === undefined || position < 0)
    throw invalid(`--column takes HEADER=FIELD, where HEADER is one of: ${headers.join(', ')}.`);
  return [position, field || null];
}

function valueChoice(option: string) {
  const [, topic, value = '', answer] = /^(stage|status|source|owner|role):(.*)=(.+)$/s.exec(option) ?? [];
  if (!answer) throw invalid("--value takes TOPIC:VALUE=MEANING, like 'stage:Needs Analysis=Qualified'.");
  return [questionKey(topic as ValueTopic, value), answer];
}

export const choicesOf = (
  headers: string[],
  { column = [], value = [], decimal, dates, duplicates }: ImportOptions,
): ImportChoices => ({
  columns: Object.fromEntries(column.map((option) => columnChoice(headers, option))),
  answers: { ...Object.fromEntries(value.map(valueChoice)), ...(decimal && { decimal }), ...(dates && { dates }) },
  duplicates,
});

/** An open question, with the option that answers it. */
export function adviceFor({ topic, row, column, value, options }: ImportQuestion) {
  const cell = `Row ${row}, column ${column}: "${value}"`;
  if (topic === 'decimal' || topic === 'dates') {
    const ways = options.map((option) => `--${topic} '${option.value}' for ${option.label}`);
    return `${cell} can be read in two ways. Pass ${ways.join(' or ')}.`;
  }
  const labels = options.map(({ label }) => label).join(', ');
  return `${cell} is not a known ${topic}. Pass --value '${topic}:${value}=X', where X is one of: ${labels}.`;
}
