import { filing } from '@sales-crm/core/changes/filing';
import type { Directory } from '@sales-crm/core/team/directory';
import { formatDayAndTime } from '../../i18n/format';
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
  const words = field.replace(/(Id|Pct)$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function textOf({ users, stages }: Directory, field: string, value: unknown): string | undefined {
  if (value === null || value === '') return t('common.none');
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (field === 'lines') return t('sync.lines', { count: (value as unknown[]).length });
  if (typeof value === 'object') return Object.values(value).join(', ');
  if (field.endsWith('At')) return formatDayAndTime(value as string);
  if (field.endsWith('Id')) return (users.get(value as string) ?? stages.find(({ id }) => id === value))?.name;
  return String(value);
}

/** What the user typed, a field to a line, so that even an edit that must be discarded can be read and copied. */
export const valuesOf = (directory: Directory, { payload, creates }: Item) =>
  Object.entries(payload)
    .filter(([field, value]) => !PLUMBING.has(field) && (!creates || value))
    .flatMap(([field, value]) => {
      const text = textOf(directory, field, value);
      return text ? [t('sync.named', { action: labelOf(field), name: text })] : [];
    })
    .join('\n');
