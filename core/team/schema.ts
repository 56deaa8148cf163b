import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable, derived } from '../database/columns';
import { currencyCodes } from '../money/currencies';

export const roles = ['rep', 'manager', 'admin'] as const;
export type Role = (typeof roles)[number];

const paperSizes = ['A4', 'Letter'] as const;

export const organisations = defineTable({
  name: column.text(),
  currency: column.text(),
  timeZone: column.text('UTC'),
  taxRatePct: column.text('0'),
  discountApprovalPct: column.text('15'),
  trackingEnabled: column.bool(),
  caseCategories: column.json<string[]>([]),
  lostReasons: column.json<string[]>([]),
  address: column.optionalText(),
  phone: column.optionalText(),
  email: column.optionalText(),
  taxNumber: column.optionalText(),
  // Not kept in history, where each picture would stay on every phone for ever.
  logo: derived(column.optionalText()),
  quoteTerms: column.optionalText(),
  paperSize: column.oneOf<(typeof paperSizes)[number]>('A4'),
});

export const users = defineTable({
  name: column.text(),
  email: column.text(),
  phone: column.optionalText(),
  role: column.oneOf<Role>('rep'),
  managerId: column.optionalText(),
  active: column.bool(true),
  locationConsent: column.bool(),
  /** Raised when what she may see changes wholesale, which makes her phone reload. */
  accessGeneration: derived(column.number()),
  /** Raised when her password changes, which ends her access tokens at once. */
  passwordGeneration: derived(column.number()),
  lastLat: derived(column.optionalNumber()),
  lastLng: derived(column.optionalNumber()),
  lastLocationAt: derived(column.optionalText()),
  lastSyncAt: derived(column.optionalText()),
});

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const organisationInput = z.strictObject({
  name: inputs.requiredText('Organisation name'),
  currency: z
    .string('Currency required')
    .trim()
    .toUpperCase()
    .refine((code) => currencyCodes.includes(code), 'Choose a currency code such as USD or EUR'),
  timeZone: inputs.requiredText('Time zone').refine(isTimeZone, 'Choose a time zone such as Europe/Berlin'),
  taxRatePct: inputs.percent('Tax rate'),
  discountApprovalPct: inputs.percent('Discount limit'),
  trackingEnabled: z.boolean(),
  caseCategories: inputs.textList('Category'),
  lostReasons: inputs.textList('Lost reason'),
  address: inputs.optionalText('Address', 500),
  phone: inputs.optionalPhone,
  email: inputs.optionalEmail,
  taxNumber: inputs.optionalText('Tax number'),
  logo: z
    .string()
    .max(300_000, 'The logo can be at most 200 kB')
    .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/=]+$/, 'The logo must be a PNG or JPEG picture')
    .nullish(),
  quoteTerms: inputs.optionalText('Terms', inputs.NOTE_LIMIT),
  paperSize: inputs.oneOf('Paper size', paperSizes),
});

export const userInput = z.strictObject({
  name: inputs.requiredText('Name'),
  phone: inputs.optionalPhone,
  locationConsent: z.boolean(),
  role: inputs.oneOf('Role', roles),
  managerId: inputs.id('Manager').nullable(),
  active: z.boolean(),
  /** Who takes over her open work. */
  transferToId: inputs.id('Colleague').nullish(),
});
