import { invalid } from '@sales-crm/core/changes/refusal';
import type { AnyRow, TableName } from '@sales-crm/core/database/tables';
import { roundMoney } from '@sales-crm/core/money/amounts';
import type { Viewer } from '@sales-crm/core/team/directory';
import { dateIn, DAY_MS } from '@sales-crm/core/time/calendar';
import type { ImportChoices, ImportKind } from '@sales-crm/core/transfer/contract';
import type { Draft, Fields } from './drafts';
import type { Matcher } from './matching';

export interface EditSetting {
  viewer: Viewer;
  matcher: Matcher;
  duplicates: ImportChoices['duplicates'];
  tag: string;
  newId(row: number, table: TableName): string;
}

const NO_REASON = 'Not recorded';

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The fields that would change a record. Tags are added to its own, and its id stays as it is. */
function differences(record: AnyRow, { sourceId: _, tags, custom, ...fields }: Fields) {
  const changed = (values: Fields, held: Fields) =>
    Object.entries(values).filter(([name, value]) => value !== undefined && !same(value, held[name]));
  const merged = tags && [...new Set([...(record.tags as string[]), ...(tags as string[])])];
  const customChanges = custom ? changed(custom as Fields, record.custom as Fields) : [];
  return {
    ...Object.fromEntries(changed({ ...fields, tags: merged }, record)),
    ...(customChanges.length > 0 && { custom: Object.fromEntries(customChanges) }),
  };
}

/**
 * The edits that one row comes to: the same items that a phone would send. No payload begins with a spread, since V8
 * makes a new hidden class for every such object that then gains a field, which slows all the code that reads it.
 */
export class RowEdits {
  readonly edits: { table: TableName; recordId: string; payload: Fields }[] = [];
  outcome: 'created' | 'updated' | 'skipped' = 'skipped';
  /** When a deal that arrives closed was closed, so that it counts in that period and not in this one. */
  at: string | undefined;

  private constructor(
    private readonly setting: EditSetting,
    private readonly row: number,
  ) {}

  static async of(setting: EditSetting, kind: ImportKind, row: number, draft: Draft) {
    const edits = new RowEdits(setting, row);
    await edits[kind](draft);
    return edits;
  }

  private async leads({ fields, links: { owner } }: Draft) {
    const lead = await this.setting.matcher.lead(fields, owner);
    if (!lead && fields.status === 'converted')
      throw invalid('This lead is already converted. Import it as a customer.');
    this.put('leads', lead, { ownerId: owner, ...fields });
  }

  private async accounts({ fields, contact, links: { owner } }: Draft) {
    const { matcher } = this.setting;
    const [account] = await matcher.accounts(fields, owner);
    const accountId = this.put('accounts', account, { ownerId: owner, ...fields });
    if (!contact) return;
    const known = account && (await matcher.contact(accountId, contact));
    this.put('contacts', known, known ? contact : { accountId, isPrimary: !account, ...contact });
  }

  private async deals({ fields, contact, links }: Draft) {
    const { matcher, viewer } = this.setting;
    let deal = await matcher.bySourceId('deals', fields, links.owner);
    const accountId = (deal?.accountId as string | undefined) ?? (await this.customerOf(links));
    deal ??= await matcher.deal(accountId, fields);
    const { kind } = viewer.stages.find(({ id }) => id === links.stage) ?? {};
    const payload: Fields = {
      ownerId: links.owner,
      stageId: links.stage,
      ...fields,
      amount: fields.amount && roundMoney(fields.amount as string, viewer.org.currency),
      lostReason: kind === 'lost' ? (fields.lostReason ?? deal?.lostReason ?? NO_REASON) : undefined,
    };
    if (contact && (!deal || this.setting.duplicates === 'update')) {
      const known = await matcher.contact(accountId, contact);
      payload.contactId = known?.id ?? this.put('contacts', undefined, { accountId, ...contact });
    }
    const closedOn = links.closedOn ?? (fields.expectedClose as string | undefined);
    if (!deal && closedOn && (kind === 'won' || kind === 'lost')) {
      payload.expectedClose ??= closedOn;
      this.at = instantOn(closedOn, viewer.org.timeZone);
    }
    this.put('deals', deal, deal ? payload : { accountId, ...payload });
  }

  private async products({ fields }: Draft) {
    this.put('products', await this.setting.matcher.product(fields), fields);
  }

  /** A customer that a deal names is made if there is none; one that it gives only the id of must be there. */
  private async customerOf({ accountName: name, accountSourceId: sourceId, owner }: Draft['links']) {
    const [account, another] = await this.setting.matcher.accounts({ name, sourceId }, owner);
    if (another) throw invalid(`Several customers are named ${name}. Merge them, or add a Customer id column.`);
    if (!account && !name) throw invalid(`No customer of yours has the id ${sourceId}. Import the customers first.`);
    return account?.id ?? this.put('accounts', undefined, { name, sourceId, ownerId: owner });
  }

  private put(table: TableName, record: AnyRow | undefined, fields: Fields) {
    const { duplicates, tag, newId } = this.setting;
    const recordId = record?.id ?? newId(this.row, table);
    if (!record) {
      if (table !== 'products' && table !== 'contacts') fields.tags = [...((fields.tags as string[]) ?? []), tag];
      this.edits.push({ table, recordId, payload: fields });
      this.outcome = 'created';
      return recordId;
    }
    const payload: Fields = duplicates === 'update' ? differences(record, fields) : {};
    if (Object.keys(payload).length > 0 && this.outcome === 'skipped') this.outcome = 'updated';
    // A position is one value to the rules, even when only half of it differs.
    if ('lat' in payload || 'lng' in payload) Object.assign(payload, { lat: fields.lat, lng: fields.lng });
    // Even a skipped customer learns its id, by which the deals in the next file will look for it.
    if (table === 'accounts' && !record.sourceId && fields.sourceId && fields.sourceId !== recordId)
      payload.sourceId = fields.sourceId;
    if (Object.keys(payload).length > 0) this.edits.push({ table, recordId, payload });
    return recordId;
  }
}

/** An instant that falls on a date in a time zone. */
function instantOn(date: string, timeZone: string) {
  const noon = new Date(`${date}T12:00:00Z`);
  return (dateIn(noon, timeZone) > date ? new Date(noon.getTime() - DAY_MS / 2) : noon).toISOString();
}
