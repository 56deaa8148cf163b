import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { mayDecide } from '@sales-crm/core/quotes/approval';
import type { Standing } from '@sales-crm/core/quotes/lifeCycle';
import { escalationTo, type Viewer } from '@sales-crm/core/team/directory';
import { View } from 'react-native';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useRecord, useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { Callout, Card } from '../common/Card';
import { Text } from '../common/Text';
import { quoteName } from './quoteName';
import { StandingPill } from './StandingPill';

type Quote = Row<'quotes'>;

function explanationOf(viewer: Viewer, quote: Quote, standing: Standing) {
  const nameOf = (id: string) => viewer.users.get(id)?.name ?? '';
  if (quote.deletedAt) return t('quotes.isDeleted');
  if (!quote.statusChecked) return t('quotes.uncheckedHint');
  if (standing === 'expired') return t('quotes.expiredHint');
  if (standing === 'sent' || standing === 'confirmed') return t(`quotes.ready.${quote.kind}`);
  if (standing !== 'pending_approval') return quote.statusReason;
  const requesterId = quote.requesterId ?? quote.ownerId;
  if (mayDecide(viewer, quote)) return t('quotes.asksYou', { name: nameOf(requesterId) });
  return t('quotes.waitsFor', { names: escalationTo(viewer, requesterId).map(nameOf).join(', ') });
}

/** Where a quote stands and why, with the way to the quote that it came from or became. */
export function StandingCard({ quote, standing, onShare }: { quote: Quote; standing: Standing; onShare(): unknown }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const successor = useRecord('quotes', quote.successorId);
  const source = useRecord('quotes', quote.sourceQuoteId);
  const explanation = explanationOf(viewer, quote, standing);
  const linkTo = (other: Quote, title: string) => (
    <Callout title={title} onPress={() => navigation.navigate('Quote', { id: other.id }, { pop: true })} />
  );
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text size="display" strong>
            {formatMoney(quote.total, viewer.org.currency)}
          </Text>
          <StandingPill standing={standing} isChecked={quote.statusChecked} />
        </View>
        {explanation ? <Text tone="quiet">{explanation}</Text> : null}
        {quote.cleared && (standing === 'sent' || standing === 'confirmed') && (
          <Button label={t('quotes.sharePdf')} kind="outline" icon="share" onPress={onShare} />
        )}
      </Card>
      {successor &&
        linkTo(
          successor,
          t(standing === 'ordered' ? 'quotes.orderLink' : 'quotes.revisionLink', { name: quoteName(successor) }),
        )}
      {source && linkTo(source, t('quotes.madeFrom', { name: quoteName(source) }))}
    </>
  );
}
