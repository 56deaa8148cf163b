import type { CustomValue } from '@sales-crm/core/customFields/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { formatDate, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';

export function formatCustomValue({ type }: Row<'customFields'>, value: CustomValue | undefined) {
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (!value) return null;
  return type === 'number' ? formatNumber(value) : type === 'date' ? formatDate(value) : value;
}
