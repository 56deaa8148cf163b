import Big from 'big.js';
import { z } from 'zod';
import { AMOUNT_LIMIT } from '../money/amounts';

/** The pieces from which each input's rules are declared once, for forms and for the server. */

export const LINE_LIMIT = 200;
export const NOTE_LIMIT = 20_000;

// PostgreSQL cannot store NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (label: string, limit = LINE_LIMIT) =>
  z
    .string(`${label} required`)
    .trim()
    .max(limit, `${label} can have at most ${limit} characters`)
    .refine((value) => !UNSTORABLE.test(value), `${label} holds a character that cannot be saved`);

export const requiredText = (label: string, limit?: number) => text(label, limit).min(1, `${label} required`);

/** Blank is stored as null. */
export const optionalText = (label: string, limit?: number) =>
  text(label, limit)
    .transform((value) => value || null)
    .nullish();

const EMAIL_ADVICE = 'Enter an e-mail like name@company.com';
const isEmail = (value: string) => /^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/.test(value);

export const email = text('E-mail', 254).refine(isEmail, EMAIL_ADVICE);
export const optionalEmail = optionalText('E-mail', 254).refine((value) => !value || isEmail(value), EMAIL_ADVICE);
export const optionalPhone = optionalText('Phone', 60);

export const id = (label: string) => z.guid(`${label} required`).toLowerCase();

export const oneOf = <const Values extends readonly [string, ...string[]]>(label: string, values: Values) =>
  z.enum(values, `${label} must be one of: ${values.join(', ')}`);

const isInRange = (value: string) => value >= '1900' && value < '3000';

export const date = (label: string) =>
  z.iso.date(`${label} must be a date`).refine(isInRange, `${label} must be between 1900 and 2999`);

/** Always stored in one spelling, so that instants compare as text. */
export const instant = (label: string) =>
  z.iso
    .datetime({ offset: true, error: `${label} must be a date and time` })
    .refine(isInRange, `${label} must be between 1900 and 2999`)
    .transform((value) => new Date(value).toISOString());

interface DecimalBounds {
  places: number;
  max?: string;
  positive?: boolean;
}

/** A decimal string that is never negative, stored without padding zeros. */
export const decimal = (label: string, { places, max, positive }: DecimalBounds) =>
  z
    .string(`${label} must be a number written as text, like "12.50"`)
    .trim()
    .refine((value) => !value.startsWith('-'), { error: `${label} cannot be negative`, abort: true })
    .regex(/^(\d{1,30}\.?\d{0,30}|\.\d{1,30})$/, { error: `${label} must be a number`, abort: true })
    .transform((value) => new Big(value).toFixed())
    .refine(
      (value) => (value.split('.')[1] ?? '').length <= places,
      `${label} can have at most ${places} decimal places`,
    )
    .refine((value) => !positive || new Big(value).gt(0), `${label} must be more than 0`)
    .refine(
      (value) => (max ? new Big(value).lte(max) : new Big(value).lt(AMOUNT_LIMIT)),
      max ? `${label} must be between 0 and ${max}` : `${label} must be below 1,000,000,000,000`,
    );

export const percent = (label: string) => decimal(label, { places: 4, max: '100' });
export const amount = (label: string) => decimal(label, { places: 6 });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const textList = (label: string) =>
  z
    .array(requiredText(label, 80))
    .max(50, `At most 50 entries for ${label}`)
    .transform((values) => [...new Set(values)]);
