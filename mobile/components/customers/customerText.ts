import { daysFromToday, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';

export function formatLastContact(at: string | null) {
  if (!at) return t('customers.never');
  const count = -daysFromToday(at);
  return count > 1 ? t('customers.daysAgo', { count }) : formatDay(at);
}
