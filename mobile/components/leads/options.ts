import { leadSources, leadStatuses } from '@sales-crm/core/leads/schema';
import { t } from '../../i18n/i18n';

export const sourceOptions = leadSources.map((value) => ({ value, label: t(`leads.sources.${value}`) }));
export const statusOptions = leadStatuses.map((value) => ({ value, label: t(`leads.statuses.${value}`) }));

/** A lead becomes converted only by being converted. */
export const settableStatuses = statusOptions.filter(({ value }) => value !== 'converted');
