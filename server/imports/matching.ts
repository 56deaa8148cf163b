import { invalid } from '@sales-crm/core/changes/refusal';
import { decodeRow } from '@sales-crm/core/database/codec';
import { nameColumns } from '@sales-crm/core/database/names';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { RowStore, untyped } from '@sales-crm/core/database/rows';
import type { AnyRow, Database, TableName } from '@sales-crm/core/database/tables';
import { roundMoney } from '@sales-crm/core/money/amounts';
import type { Viewer } from '@sales-crm/core/team/directory';
import { phoneKey } from '@sales-crm/core/text/phone';
import { emailKey, fold, nameKey } from '@sales-crm/core/text/search';
import type { ImportKind } from '@sales-crm/core/transfer/contract';
import { sql, type Compilable } from 'kysely';
import type { Fields } from './drafts';

type Owned = Exclude<ImportKind, 'products'>;

const RECORD_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ROW_NUMBER = /^\d{1,5}$/;

const textOf = (value: unknown) => (value ?? '') as string;
const sameName = (a: unknown, b: unknown) => nameKey(textOf(a)) === nameKey(textOf(b));
/** True unless both have a value and the two differ. */
const agree = (a: unknown, b: unknown) => !a || !b || sameName(a, b);

/** Finds the record that a row stands for, among those that the importing user may change. */
export class Matcher {
  private readonly store: RowStore;

  constructor(
    private readonly db: Database,
    private readonly viewer: Viewer,
    private readonly isFromThisImport: (id: string) => boolean,
  ) {
    this.store = new RowStore(db, viewer.org.currency);
  }

  async lead(fields: Fields, ownerId?: string) {
    const known = await this.bySourceId('leads', fields, ownerId);
    if (known) return known;
    const email = emailKey(textOf(fields.email));
    const sharingEmail = email
      ? this.mine(await this.mentioning('leads', 'emailKey', email, fields.contactName, { contactName: '' }))
      : [];
    const byEmail = sharingEmail.find(
      (lead) =>
        agree(lead.contactName, fields.contactName) && (sameName(lead.company, fields.company) || lead.contactName),
    );
    if (byEmail) return byEmail;
    const namesakes = await this.byKey('leads', 'nameKey', nameKey(textOf(fields.company)), textOf(fields.contactName));
    return this.mine(namesakes).find(
      (lead) => agree(lead.email, fields.email) && agree(lead.sourceId, fields.sourceId),
    );
  }

  /** One customer by its id, or else all that have its name and no other id. */
  async accounts(fields: Fields, ownerId?: string) {
    const known = await this.bySourceId('accounts', fields, ownerId);
    if (known || !fields.name) return known ? [known] : [];
    const namesakes = await this.byKey('accounts', 'nameKey', nameKey(textOf(fields.name)));
    return this.mine(namesakes, ownerId).filter(({ sourceId }) => agree(sourceId, fields.sourceId));
  }

  async contact(accountId: string, fields: Fields) {
    const sourceId = fields.sourceId ?? null;
    const contacts = await this.mentioning('contacts', 'accountId', accountId, fields.name, { sourceId, id: sourceId });
    const email = emailKey(textOf(fields.email));
    const namesakes = contacts.filter(
      ({ name, sourceId }) => sameName(name, fields.name) && agree(sourceId, fields.sourceId),
    );
    return (
      contacts.find(({ id, sourceId }) => fields.sourceId && [id, sourceId].includes(fields.sourceId as string)) ??
      namesakes.find((contact) => agree(contact.emailKey, email))
    );
  }

  /** A yearly "Renewal" is a new deal each year, so the close date must agree too. */
  async deal(accountId: string, fields: Fields) {
    const amount = roundMoney(textOf(fields.amount) || 0, this.viewer.org.currency);
    const alike = this.mine(await this.mentioning('deals', 'accountId', accountId, fields.title)).filter(
      ({ title, expectedClose, sourceId }) =>
        sameName(title, fields.title) && agree(expectedClose, fields.expectedClose) && agree(sourceId, fields.sourceId),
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

  /**
   * The records with a value in a column that may bear a name, or that hold one of the `orElse` values. SQL leaves out
   * the rest, so that a customer's thousand contacts are not read again for each of her rows.
   */
  private mentioning(table: TableName, column: string, value: string, name: unknown, orElse: Fields = {}) {
    const pattern = nameKey(textOf(name))
      .slice(0, 100)
      .replace(/[^\p{L}\p{N}]/gu, '_');
    const build = () =>
      this.select(table, column, value).where((eb) =>
        eb.or([
          // SQLite would compile the statement again for each pattern that is bound whole.
          sql<boolean>`replace("search", ' ', '') like '%' || ${pattern} || '%'`,
          ...Object.entries(orElse).map(([other, held]) => eb(other, '=', held)),
        ]),
      );
    return this.fetch(table, `match ${table} by name`, build, [value, pattern, ...Object.values(orElse)]);
  }

  private byKey(table: ImportKind, column: string, key: string, contactName?: string) {
    const { id } = this.viewer.org;
    const build = () => {
      const query = this.select(table, column, key).where('orgId', '=', id);
      return contactName === undefined
        ? query
        : query.where(sql<boolean>`lower("contactName") = lower(${contactName})`);
    };
    return this.fetch(table, `match ${table}`, build, contactName === undefined ? [key, id] : [key, id, contactName]);
  }

  private select(table: TableName, column: string, value: string) {
    return untyped(this.db).selectFrom<string>(table).selectAll().where(column, '=', value);
  }

  private async fetch(table: TableName, key: string, build: () => Compilable<object>, parameters: unknown[]) {
    const stored = await runPrepared(this.db, key, build, parameters);
    return this.live(
      table,
      stored.map((row) => decodeRow(table, row, this.viewer.org.currency) as AnyRow),
    );
  }
}
