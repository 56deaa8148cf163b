import type { Page, Reading } from '../database/reading';
import { definitionOf, type TableName } from '../database/tables';

interface HistoryFilter {
  table: TableName;
  id: string;
  field: string | null;
}

const changesOf = ({ db, org }: Reading, id: string) =>
  db.selectFrom('fieldChanges').where('recordId', '=', id).where('fieldChanges.orgId', '=', org.id);

/** History holds every value as text; this gives a list or a tick back its type. */
function typed(table: TableName, field: string, text: string | null): unknown {
  const kind = definitionOf(table).columns[field]?.kind;
  return text !== null && (kind === 'bool' || kind === 'json') ? JSON.parse(text) : text;
}

/** Who changed what on a record, latest first, with the values that lost a conflict. */
export async function listFieldHistory(reading: Reading, { table, id, field }: HistoryFilter, { limit, offset }: Page) {
  const changes = field ? changesOf(reading, id).where('field', '=', field) : changesOf(reading, id);
  const rows = await changes
    .select(['id', 'field', 'fromValue', 'toValue', 'userId', 'at', 'lost', 'fromDuplicate'])
    .select((eb) =>
      (['from', 'to'] as const).map((side) =>
        eb
          .selectFrom('contacts')
          .select('name')
          .whereRef('contacts.id', '=', `${side}Value`)
          .unionAll(eb.selectFrom('accounts').select('name').whereRef('accounts.id', '=', `${side}Value`))
          .as(`${side}Name` as const),
      ),
    )
    .orderBy('at', 'desc')
    .orderBy('field')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({ fromValue, toValue, fromName, toName, lost, fromDuplicate, ...change }) => ({
    ...change,
    from: fromName ?? typed(table, change.field, fromValue),
    to: toName ?? typed(table, change.field, toValue),
    lost: lost === 1,
    fromDuplicate: fromDuplicate === 1,
  }));
}

export async function changedFieldsOf(reading: Reading, { id }: { id: string }) {
  const rows = await changesOf(reading, id).select('field').distinct().orderBy('field').execute();
  return rows.map(({ field }) => field);
}
