import { approvalCause } from '@sales-crm/core/quotes/approval';
import type { QuoteLine } from '@sales-crm/core/quotes/schema';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Pill } from '../common/Pill';

/** Says why a line needs approval. Nothing is drawn if it does not. */
export function ApprovalFlag({ line }: { line: QuoteLine }) {
  const limit = useViewer().org.discountApprovalPct;
  const cause = approvalCause(line, limit);
  if (!cause) return null;
  return (
    <View aria-live="polite" className="flex-row">
      <Pill label={t(`quotes.causes.${cause}`, { limit: formatNumber(limit) })} tone="amber" />
    </View>
  );
}
