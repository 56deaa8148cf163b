import type { FormatTopic } from '@sales-crm/core/transfer/contract';
import { readDate } from '@sales-crm/core/transfer/dates';
import { readNumber } from '@sales-crm/core/transfer/numbers';
import type { Field } from './fields';

/** A kind of value that the world writes in two ways. */
export interface Format {
  topic: FormatTopic;
  noun: string;
  conventions: [string, string];
  /** Null where the text is no such value under that convention. */
  read(text: string, convention: string): string | null;
}

const numbers: Format = { topic: 'decimal', noun: 'number', conventions: ['.', ','], read: readNumber };
const dates: Format = { topic: 'dates', noun: 'date', conventions: ['dmy', 'mdy'], read: readDate };

export const formats: Partial<Record<Field['type'], Format>> = { number: numbers, money: numbers, date: dates };

export const readBothWays = ({ conventions, read }: Format, text: string) =>
  [read(text, conventions[0]), read(text, conventions[1])] as const;
