import type { Standing } from '@sales-crm/core/quotes/lifeCycle';
import { t } from '../../i18n/i18n';
import { Pill, type PillTone } from '../common/Pill';

const TONES: Record<Standing, PillTone> = {
  draft: 'grey',
  pending_approval: 'amber',
  sent: 'blue',
  expired: 'red',
  accepted: 'green',
  ordered: 'violet',
  confirmed: 'green',
  not_approved: 'red',
  declined: 'red',
  superseded: 'grey',
  cancelled: 'grey',
};

export function StandingPill({ standing, isChecked }: { standing: Standing; isChecked: boolean }) {
  const label = t(`quotes.standings.${standing}`);
  if (isChecked) return <Pill label={label} tone={TONES[standing]} />;
  return <Pill label={t('quotes.unchecked', { standing: label })} tone="amber" icon="clock" />;
}
