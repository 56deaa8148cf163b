import type { Viewer } from '@sales-crm/core/team/directory';
import type { ImportChoices, ImportKind } from '@sales-crm/core/transfer/contract';
import { mapColumns, type Mapping } from './columns';
import type { Field } from './fields';
import type { TableHead } from './table';
import { vocabulariesOf, type Vocabularies } from './vocabulary';

/** One file with the choices made about it: all that it takes to read its rows. */
export interface Layout {
  kind: ImportKind;
  head: TableHead;
  fields: Field[];
  mapping: Mapping;
  answers: ImportChoices['answers'];
  vocabularies: Vocabularies;
  /** Null in a dry run, which knows no organisation. */
  currency: string | null;
}

export const layoutOf = (
  { kind, head, fields }: Pick<Layout, 'kind' | 'head' | 'fields'>,
  { columns, answers }: Pick<ImportChoices, 'columns' | 'answers'>,
  viewer: Viewer | null,
): Layout => ({
  kind,
  head,
  fields,
  mapping: mapColumns(fields, head.headers, columns),
  answers,
  vocabularies: vocabulariesOf(viewer),
  currency: viewer?.org.currency ?? null,
});

export const columnsOf = ({ head, fields, mapping }: Layout) =>
  head.headers.map((header, position) => {
    const field = fields.find(({ key }) => mapping[key]?.includes(position));
    return { header, field, spare: field?.several === 'first' && mapping[field.key]?.[0] !== position };
  });
