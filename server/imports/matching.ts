import { invalid } from '@sales-crm/core/changes/refusal';
import { decodeRow } from '@sales-crm/core/database/codec';
import { nameColumns } from '@sales-crm/core/database/names';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { untyped, type RowStore } from '@sales-crm/core/database/rows';
import type { AnyRow, TableName } from '@sales-crm/core/database/tables';
import { roundMoney } from '@sales-crm/core/money/amounts';
import type { Viewer } from '@sales-crm/core/team/directory';
import { phoneKey } from '@sales-crm/core/text/phone';
import { emailKey, fold, nameKey } from '@sales-crm/core/text/search';
import type { ImportKind } from '@sales-crm/core/transfer/contract';
import type { Fields } from './drafts';
import type { Lookup, Lookups } from './lookups';

type Owned = Exclude<ImportKind, 'products'>;

const RECORD_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ROW_NUMBER = /^\d{1,5}$/;

const textOf = (value: unknown) => (value ?? '') as string;
const keyOf = (name: unknown) => nameKey(textOf(name));
const sameName = (a: unknown, b: unknown) => keyOf(a) === keyOf(b);
/** True unless both have a value and the two differ. */
const agree = (a: unknown, b: unknown) => !a || !b || sameName(a, b);

const leadsByEmail: Lookup = {
  table: 'leads',
  column: 'emailKey',
  reads: ['contactName', 'company'],
  keysOf: ({ contactName, company }) =>
    contactName ? [`person ${keyOf(contactName)}`, 'anyone'] : [`company ${keyOf(company)}`],
};
const leadsByCompany: Lookup = {
  table: 'leads',
  column: 'nameKey',
  isIndexedByOrg: true,
  reads: ['contactName'],
  keysOf: ({ contactName }) => [keyOf(contactName)],
};
const contactsByCustomer: Lookup = {
  table: 'contacts',
  column: 'accountId',
  reads: ['name', 'sourceId'],
  keysOf: ({ id, name, sourceId }) => [`name ${keyOf(name)}`, `id ${id}`, `id ${sourceId ?? id}`],
};
const dealsByCustomer: Lookup = {
  table: 'deals',
  column: 'accountId',
  reads: ['title', 'expectedClose'],
  keysOf: ({ title, expectedClose }) => [keyOf(title), `${keyOf(title)} on ${textOf(expectedClose)}`],
};

/** Finds the record that a row stands for, among those that the importing user may change. */
export class Matcher {
  private readonly store: RowStore;

  constructor(
    private readonly lookups: Lookups,
    private readonly viewer: Viewer,
    private readonly isFromThisImport: (id: string) => boolean,
  ) {
    this.store = lookups.store;
  }

  async lead(fields: Fields, ownerId?: string) {
    const known = await this.bySourceId('leads', fields, ownerId);
    if (known) return known;
    const email = emailKey(textOf(fields.email));
    const person = keyOf(fields.contactName);
    const keys = [fields.contactName ? `person ${person}` : 'anyone', `company ${keyOf(fields.company)}`];
    const [byEmail] = email ? this.mine(await this.lookUp(leadsByEmail, email, keys)) : [];
    if (byEmail) return byEmail;
    const namesakes = await this.lookUp(leadsByCompany, keyOf(fields.company), [person]);
    return this.mine(namesakes).find(
      (lead) => agree(lead.email, fields.email) && agree(lead.sourceId, fields.sourceId),
    );
  }

  /** One customer by its id, or else all that have its name and no other id. */
  async accounts(fields: Fields, ownerId?: string) {
    const known = await this.bySourceId('accounts', fields, ownerId);
    if (known || !fields.name) return known ? [known] : [];
    const namesakes = await this.byKey('accounts', 'nameKey', keyOf(fields.name));
    return this.mine(namesakes, ownerId).filter(({ sourceId }) => agree(sourceId, fields.sourceId));
  }

  async contact(accountId: string, fields: Fields) {
    const [known] = fields.sourceId ? await this.lookUp(contactsByCustomer, accountId, [`id ${fields.sourceId}`]) : [];
    if (known) return known;
    const email = emailKey(textOf(fields.email));
    const namesakes = await this.lookUp(contactsByCustomer, accountId, [`name ${keyOf(fields.name)}`]);
    return namesakes.find((contact) => agree(contact.sourceId, fields.sourceId) && agree(contact.emailKey, email));
  }

  /** A yearly "Renewal" is a new deal each year, so the close date must agree too. */
  async deal(accountId: string, fields: Fields) {
    const amount = roundMoney(textOf(fields.amount) || 0, this.viewer.org.currency);
    const title = keyOf(fields.title);
    const keys = fields.expectedClose ? [`${title} on ${fields.expectedClose}`, `${title} on `] : [title];
    const alike = this.mine(await this.lookUp(dealsByCustomer, accountId, keys)).filter(({ sourceId }) =>
      agree(sourceId, fields.sourceId),
    );
    return alike.find((deal) => deal.amount === amount) ?? alike.find(({ id }) => !this.isFromThisImport(id));
  }

  async product(fields: Fields) {
    return (await this.byKey('products', 'skuKey', fold(textOf(fields.sku))))[0];
  }

  /** By the id that the record had in another system, or by its own, as in an export. */
  async bySourceId(table: Owned, fields: Fields, ownerId?: string) {
    const sourceId = textOf(fields.sourceId);
    if (!sourceId) return undefined;
    const own = RECORD_ID.test(sourceId) ? await this.store.where(table, 'id', sourceId) : [];
    const all = await this.live(table, [...own, ...(await this.store.where(table, 'sourceId', sourceId))]);
    const column = nameColumns[table];
    const resembles = (record: AnyRow) =>
      agree(record[column], fields[column]) ||
      (fields.email && record.emailKey === emailKey(textOf(fields.email))) ||
      (record.phoneKey && record.phoneKey === phoneKey(textOf(fields.phone)));
    const mine = this.mine(all, ownerId);
    const found = mine.find(resembles) ?? mine[0];
    // Two spreadsheets that both count from 1 must not overwrite each other's records.
    if (found && !resembles(found) && ROW_NUMBER.test(sourceId))
      throw invalid(
        `The id ${sourceId} already belongs to ${found[column]}. If it is only a row number, leave its column out.`,
      );
    const colleagues = found ? undefined : all.find((record) => sameName(record[column], fields[column]));
    if (colleagues)
      throw invalid(
        `This was imported before and belongs to ${this.viewer.users.get(textOf(colleagues.ownerId))?.name}.`,
      );
    return found;
  }

  /** The team's records, those of `ownerId` first. */
  private mine(records: AnyRow[], ownerId = this.viewer.user.id) {
    return records
      .filter((record) => this.viewer.team.has(record.ownerId as string))
      .sort((a, b) => Number(b.ownerId === ownerId) - Number(a.ownerId === ownerId));
  }

  /** This organisation's undeleted records, a merged one standing for its survivor. */
  private async live(table: TableName, records: AnyRow[]) {
    const live: AnyRow[] = [];
    for (let record of records as (AnyRow | undefined)[]) {
      while (record?.mergedIntoId) record = await this.store.get(table, record.mergedIntoId as string);
      if (record?.orgId === this.viewer.org.id && !record.deletedAt) live.push(record);
    }
    return live;
  }

  private async lookUp(lookup: Lookup, value: string, keys: string[]) {
    return this.live(lookup.table, await this.lookups.find(lookup, value, keys));
  }

  private async byKey(table: ImportKind, column: string, key: string) {
    const { id, currency } = this.viewer.org;
    const { db } = this.store;
    const build = () =>
      untyped(db).selectFrom<string>(table).selectAll().where(column, '=', key).where('orgId', '=', id);
    const stored = await runPrepared(db, `match ${table}`, build, [key, id]);
    return this.live(
      table,
      stored.map((row) => decodeRow(table, row, currency) as AnyRow),
    );
  }
}
