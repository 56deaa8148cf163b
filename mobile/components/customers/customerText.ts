import type { Point } from '@sales-crm/core/location/schema';
import { daysFromToday, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';

export function formatLastContact(at: string | null) {
  if (!at) return t('customers.never');
  const count = -daysFromToday(at);
  return count > 1 ? t('customers.daysAgo', { count }) : formatDay(at);
}

export const pointOf = ({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;

/** As map apps accept it, whatever the locale. */
export const formatPoint = (point: Point | null) => point && `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
