import { column, defineTable, derived } from '../database/columns';

/** Who changed which field, written by the server. `createdAt` is when the server received the edit. */
export const fieldChanges = defineTable({
  tableName: column.text(),
  recordId: derived(column.text()),
  field: column.text(),
  /** Text as it is, anything else as JSON. */
  fromValue: column.optionalText(),
  toValue: column.optionalText(),
  userId: column.text(),
  at: column.text(),
  /** `toValue` lost to a later edit and was never the field's value. */
  lost: column.bool(),
  /** The edit was of a duplicate that has since been merged into this record. */
  fromDuplicate: derived(column.bool()),
});
