import { decodeRow } from '@sales-crm/core/database/codec';
import { inTeam } from '@sales-crm/core/database/reading';
import { RowStore, untyped } from '@sales-crm/core/database/rows';
import type { AnyRow, Database } from '@sales-crm/core/database/tables';
import type { Viewer } from '@sales-crm/core/team/directory';
import { dateIn } from '@sales-crm/core/time/calendar';
import type { ExportList } from '@sales-crm/core/transfer/contract';
import { contactColumns, type Fields } from '../imports/drafts';
import { CUSTOM, loadFields, PARTS, type Field } from '../imports/fields';
import type { CsvCell } from './csv';

type Column = Pick<Field, 'key' | 'label' | 'type'>;

const PAGE_RECORDS = 500;

const QUOTE_COLUMNS: Column[] = [
  { key: 'number', label: 'Number', type: 'text' },
  { key: 'kind', label: 'Kind', type: 'text' },
  { key: 'status', label: 'Status', type: 'text' },
  { key: 'accountName', label: 'Customer', type: 'text' },
  { key: 'accountSourceId', label: 'Customer id', type: 'text' },
  { key: 'createdOn', label: 'Created', type: 'date' },
  { key: 'validUntil', label: 'Valid until', type: 'date' },
  { key: 'subtotal', label: 'Subtotal', type: 'money' },
  { key: 'discountTotal', label: 'Discount', type: 'money' },
  { key: 'tax', label: 'Tax', type: 'money' },
  { key: 'total', label: 'Total', type: 'money' },
  { key: 'currency', label: 'Currency', type: 'text' },
  { key: 'owner', label: 'Owner', type: 'text' },
];

async function columnsOf(db: Database, { org }: Viewer, list: ExportList): Promise<Column[]> {
  if (list === 'quotes') return QUOTE_COLUMNS;
  const fields = await loadFields(db, org, list);
  return fields.filter(({ key }) => !PARTS.has(key) && (key !== 'mobile' || list === 'accounts'));
}

function cellOf({ key, type }: Column, values: Fields): CsvCell {
  const value = key.startsWith(CUSTOM) ? (values.custom as Fields)[key.slice(CUSTOM.length)] : values[key];
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.join(', ');
  return ['number', 'money', 'coordinate'].includes(type) ? { number: String(value) } : String(value);
}

/** The id by which an import knows a record again. */
const knownId = (record: AnyRow | undefined) => record?.sourceId ?? record?.id;

const contactValues = (contact: AnyRow) => ({
  ...Object.fromEntries(Object.entries(contactColumns).map(([key, column]) => [key, contact[column]])),
  contactSourceId: knownId(contact),
});

/** One row for each of a customer's contacts, the primary one first, or one row if it has none. */
async function withContacts(db: Database, currency: string, accounts: Fields[]) {
  const stored = await db
    .selectFrom('contacts')
    .selectAll()
    .where(
      'accountId',
      'in',
      accounts.map(({ id }) => id as string),
    )
    .where('deletedAt', 'is', null)
    .orderBy('isPrimary', 'desc')
    .orderBy('name')
    .execute();
  const contacts = stored.map((row) => decodeRow('contacts', row, currency));
  return accounts.flatMap((account) => {
    const own = contacts.filter(({ accountId }) => accountId === account.id);
    return own.length > 0 ? own.map((contact) => ({ ...account, ...contactValues(contact) })) : [account];
  });
}

/** A page of records under the keys of an import's fields, with ids turned into what they name. */
async function valuesOf(db: Database, { org, users, stages }: Viewer, list: ExportList, ids: string[]) {
  const store = new RowStore(db, org.currency);
  const byId = async (table: ExportList | 'contacts', wanted: unknown[]) =>
    new Map<unknown, AnyRow>(
      (await store.getMany(table, wanted.filter(Boolean) as string[])).map((record) => [record.id, record]),
    );
  const found = await byId(list, ids);
  const records = ids.map((id) => found.get(id) as AnyRow);
  const accounts = await byId(
    'accounts',
    records.map(({ accountId }) => accountId),
  );
  const contacts = await byId(
    'contacts',
    records.map(({ contactId }) => contactId),
  );
  const rows = records.map((record): Fields => {
    const contact = contacts.get(record.contactId);
    return {
      contactName: contact?.deletedAt ? null : contact?.name,
      ...record,
      sourceId: knownId(record),
      owner: users.get(record.ownerId as string)?.email,
      stage: stages.find(({ id }) => id === record.stageId)?.name,
      accountName: accounts.get(record.accountId)?.name,
      accountSourceId: knownId(accounts.get(record.accountId)),
      createdOn: list === 'quotes' && dateIn(record.createdAt, org.timeZone),
      closedOn: record.closedAt && dateIn(record.closedAt as string, org.timeZone),
      currency: org.currency,
    };
  });
  return list === 'accounts' ? withContacts(db, org.currency, rows) : rows;
}

/** The header, then the viewer's and her team's records a page at a time. */
export async function* exportPages(db: Database, viewer: Viewer, list: ExportList) {
  const columns = await columnsOf(db, viewer, list);
  yield [columns.map(({ label }) => label)];
  const records = await untyped(db)
    .selectFrom<string>(list)
    .select('id')
    .where('orgId', '=', viewer.org.id)
    .where('deletedAt', 'is', null)
    .$if(list !== 'products', (query) => query.where(inTeam(viewer, 'ownerId')))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  for (let start = 0; start < records.length; start += PAGE_RECORDS) {
    const ids = records.slice(start, start + PAGE_RECORDS).map(({ id }) => id as string);
    const rows = await valuesOf(db, viewer, list, ids);
    yield rows.map((values) => columns.map((column) => cellOf(column, values)));
  }
}
