import type { Row } from '@sales-crm/core/database/tables';
import { mayDecide } from '@sales-crm/core/quotes/approval';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { takeStep } from '../../store/quoteSteps';
import { Button } from '../common/Button';
import { ReasonSheet } from './ReasonSheet';

/** Approve and Reject. Nothing is drawn unless the quote waits for this user. */
export function ApprovalButtons({ quote }: { quote: Row<'quotes'> }) {
  const viewer = useViewer();
  // The version that she chose to reject, whatever arrives while she types.
  const [rejected, setRejected] = useState<Row<'quotes'> | null>(null);
  if (quote.status !== 'pending_approval' || !mayDecide(viewer, quote)) return null;
  return (
    <View className="flex-row gap-3">
      <Button label={t('quotes.steps.reject')} kind="danger" className="flex-1" onPress={() => setRejected(quote)} />
      <Button label={t('quotes.steps.approve')} className="flex-1" onPress={() => takeStep(quote, 'approve')} />
      {rejected && <ReasonSheet quote={rejected} step="reject" onClose={() => setRejected(null)} />}
    </View>
  );
}
