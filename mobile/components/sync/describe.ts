import { filing } from '@sales-crm/core/changes/filing';
import type { LineEdit } from '@sales-crm/core/quotes/input';
import type { Directory } from '@sales-crm/core/team/directory';
import { dotted, formatDayAndTime, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { Unsent } from '../../store/unsent';

type Item = Unsent['dependents'][number];
type Values = Record<string, unknown>;

function verbOf({ op, creates, payload }: Item) {
  if (op === 'delete') return 'delete';
  if (creates) return 'add';
  if (payload.deletedAt === null) return 'restore';
  if (payload.conversion) return 'convert';
  if (payload.ownerId || payload.transferToId) return 'reassign';
  if (payload.status) return 'changeStatus';
  return payload.stageId ? 'move' : 'edit';
}

/** Such as "Edit customer: Acme Tools". A record that has left the phone is named by the edit itself, if it can be. */
export function titleOf(item: Item, record?: object | null) {
  const values: Values = { ...item.payload, ...record };
  const name = values.company ?? values.subject ?? values.name ?? values.title ?? values.number ?? values.label;
  const action = t(`sync.verbs.${verbOf(item)}`, { noun: filing[item.table].noun });
  return typeof name === 'string' ? t('sync.named', { action, name }) : action;
}

const PLUMBING = new Set(['updatedAt', 'deletedAt', 'seen', 'conversion', 'lineOrder', 'logo', 'relatedType']);

function labelOf(field: string) {
  if (field === 'accountId') return t('quotes.customer');
  const words = field.replace(/(Id|Pct)$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The names of the customers and products that an edit points at, by id. */
type Names = Record<string, string>;

const lineText = (names: Names, { productId, qty, unitPrice, discountPct }: LineEdit) =>
  dotted(
    productId && names[productId],
    qty && t('sync.named', { action: t('quotes.qty'), name: formatNumber(qty) }),
    unitPrice && t('sync.named', { action: t('quotes.unitPrice'), name: formatNumber(unitPrice) }),
    Number(discountPct) > 0 && t('quotes.percentOff', { pct: formatNumber(discountPct ?? 0) }),
  );

function linesText(names: Names, lines: LineEdit[]) {
  const described = lines.map((line) => lineText(names, line)).filter(Boolean);
  return [t('sync.lines', { count: lines.length }), ...described].join('\n• ');
}

function textOf({ users, stages }: Directory, names: Names, field: string, value: unknown): string | undefined {
  if (value === null || value === '') return t('common.none');
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (field === 'lines') return linesText(names, value as LineEdit[]);
  if (typeof value === 'object') return Object.values(value).join(', ');
  if (field.endsWith('At')) return formatDayAndTime(value as string);
  if (field.endsWith('Id'))
    return names[value as string] ?? (users.get(value as string) ?? stages.find(({ id }) => id === value))?.name;
  if (field === 'status') return (value as string).replaceAll('_', ' ');
  return String(value);
}

/** What the user typed, a field to a line, so that even an edit that must be discarded can be read and copied. */
export const valuesOf = (directory: Directory, names: Names, { payload, creates }: Item) =>
  Object.entries(payload)
    .filter(([field, value]) => !PLUMBING.has(field) && (!creates || value))
    .flatMap(([field, value]) => {
      const text = textOf(directory, names, field, value);
      return text ? [t('sync.named', { action: labelOf(field), name: text })] : [];
    })
    .join('\n');

export const idsIn = ({ payload: { accountId, lines = [] } }: Item) =>
  [accountId, ...(lines as LineEdit[]).map(({ productId }) => productId)].filter((id) => typeof id === 'string');
