import { column, defineTable } from '../database/columns';

export const templates = defineTable({
  channel: column.oneOf<'email' | 'text'>('email'),
  name: column.text(),
  subject: column.optionalText(),
  body: column.text(),
});
