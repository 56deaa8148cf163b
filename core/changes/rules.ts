import type { z } from 'zod';
import type { Row, TableName } from '../database/tables';
import type { Change } from './Change';

/** The owner of a new record, already checked. The caller's own id on tables without owners. */
interface Ownership {
  ownerId: string;
}

/**
 * What one table lets a phone do. `applyChange` has checked access and handles `ownerId` and `deletedAt`,
 * so these hold only the subject's own rules.
 */
export interface TableRules<T extends TableName, Input extends z.ZodObject> {
  /** Everything a phone may send for a new record; an edit sends any part of it. */
  input: Input;
  create(change: Change, id: string, input: z.output<Input>, ownership: Ownership): Promise<unknown>;
  update(change: Change, row: Row<T>, input: Partial<z.output<Input>>): Promise<unknown>;
  /** Replaces the usual test of who may change a record. */
  mayWrite?(change: Change, row: Row<T>): boolean | Promise<boolean>;
  /** Fields that are actions rather than plain edits, and so are refused from a former owner. */
  actions?: (keyof z.output<Input>)[];
  /** Throws a refusal if the record may not be deleted. */
  beforeDelete?(change: Change, row: Row<T>): void | Promise<void>;
  /** Throws a refusal if the record may not be restored. */
  beforeRestore?(change: Change, row: Row<T>): void | Promise<void>;
  afterDeleteOrRestore?(change: Change, row: Row<T>): Promise<void>;
  /** Throws a refusal if the record may not change hands. */
  beforeReassign?(change: Change, row: Row<T>): void;
  /** Runs on the server once the record has its new owner. */
  afterReassign?(change: Change, row: Row<T>, previousOwnerId: string): Promise<void>;
}

export const defineRules = <T extends TableName, Input extends z.ZodObject>(table: T, rules: TableRules<T, Input>) => ({
  table,
  ...rules,
});

export type AnyRules = TableRules<TableName, z.ZodObject> & { table: TableName };
