import { periods, type Period } from '@sales-crm/core/time/calendar';
import { t } from '../../i18n/i18n';
import { ChoiceChips } from '../common/Chips';

const options = periods.map((value) => ({ value, label: t(`common.periods.${value}`) }));

export const PeriodChips = (props: { value: Period; onChange(period: Period): void }) => (
  <ChoiceChips options={options} {...props} />
);
