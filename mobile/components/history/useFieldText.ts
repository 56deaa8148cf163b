import { listCustomFields } from '@sales-crm/core/customFields/queries';
import type { CustomisableTable, CustomValue } from '@sales-crm/core/customFields/schema';
import type { LeadStatus, leadSources } from '@sales-crm/core/leads/schema';
import { customIdOf, isBlank } from '@sales-crm/core/merge/fields';
import type { Viewer } from '@sales-crm/core/team/directory';
import { customers } from '../../i18n/en/customers';
import { formatAmount, formatDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { formatCustomValue } from '../customFields/formatCustomValue';

const FORMATS: Partial<Record<string, (value: string, viewer: Viewer) => string | undefined>> = {
  ownerId: (id, { users }) => users.get(id)?.name,
  stageId: (id, { stages }) => stages.find((stage) => stage.id === id)?.name,
  amount: (amount, { org }) => formatAmount(amount, org.currency),
  status: (status) => t(`leads.statuses.${status as LeadStatus}`),
  source: (source) => t(`leads.sources.${source as (typeof leadSources)[number]}`),
  expectedClose: formatDate,
  closedAt: formatDate,
  deletedAt: formatDate,
};

const isLabelled = (field: string): field is keyof typeof customers.fields => field in customers.fields;

/** Puts the fields of a lead, customer or deal, and their values, into words. */
export function useFieldText(table: CustomisableTable) {
  const viewer = useViewer();
  const customFields = useQuery(listCustomFields, { table });
  const customFieldOf = (field: string) => customFields?.find(({ id }) => id === customIdOf(field));
  return {
    labelOf(field: string) {
      if (customIdOf(field)) return customFieldOf(field)?.label ?? t('timeline.history.customField');
      return isLabelled(field) ? t(`customers.fields.${field}`) : field;
    },
    textOf(field: string, value: unknown): string {
      const custom = customFieldOf(field);
      if (isBlank(value)) return t('timeline.history.blank');
      if (Array.isArray(value)) return value.join(', ') || t('timeline.history.blank');
      if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
      // History holds a tick as text.
      if (custom)
        return formatCustomValue(custom, custom.type === 'yesNo' ? value === 'true' : (value as CustomValue)) ?? '';
      return FORMATS[field]?.(String(value), viewer) ?? String(value);
    },
  };
}
