import type { ListedDeal } from '@sales-crm/core/deals/queries';
import type { Risk } from '@sales-crm/core/deals/risk';
import { t } from '../../i18n/i18n';
import { Pill } from '../common/Pill';

export const riskTone = (risk: Risk) => (risk === 'closeDatePassed' ? 'red' : 'amber');

/** The most pressing risk, and how many more there are. */
export function RiskPill({ deal: { risks, daysIdle } }: { deal: ListedDeal }) {
  const [risk, ...others] = risks;
  if (!risk) return null;
  const label = risk === 'idle' ? t('deals.idleFor', { count: daysIdle }) : t(`deals.risks.${risk}`);
  return <Pill label={others.length > 0 ? `${label} +${others.length}` : label} tone={riskTone(risk)} />;
}
