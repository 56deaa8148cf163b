import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable } from '../database/columns';

export const templateChannels = ['email', 'text'] as const;
export const placeholders = ['contact', 'firstName', 'company', 'sender', 'ourCompany'] as const;
export type Placeholder = (typeof placeholders)[number];

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export const templates = defineTable({
  channel: column.oneOf<(typeof templateChannels)[number]>('email'),
  name: column.text(),
  subject: column.optionalText(),
  body: column.text(),
});

const hasKnownPlaceholders = (text: string | null | undefined) =>
  [...(text ?? '').matchAll(PLACEHOLDER_PATTERN)].every(([, name]) => placeholders.includes(name as Placeholder));
const PLACEHOLDER_ADVICE = `Only these can be filled in: ${placeholders.map((name) => `{${name}}`).join(', ')}`;

export const templateInput = z.strictObject({
  channel: inputs.oneOf('Channel', templateChannels),
  name: inputs.requiredText('Name', 80),
  subject: inputs.optionalText('Subject').refine(hasKnownPlaceholders, PLACEHOLDER_ADVICE),
  body: inputs.requiredText('Message', 2000).refine(hasKnownPlaceholders, PLACEHOLDER_ADVICE),
});
