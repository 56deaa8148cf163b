import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { taxRateFor } from '@sales-crm/core/quotes/drafts';
import { eventsOf } from '@sales-crm/core/quotes/queries';
import { memo } from 'react';
import { View } from 'react-native';
import { dotted, formatDate, formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useQuery, useRecord, useViewer } from '../../../store/hooks';
import type { Draft } from '../../../store/quoteDraft';
import { Callout, RowCard } from '../../common/Card';
import { Text } from '../../common/Text';
import { StandingPill } from '../StandingPill';

/** Whom a draft is for, leading to its details, and what its user should know before pricing it. */
export const DraftHeader = memo(function DraftHeader({ quote, draft }: { quote: Row<'quotes'>; draft: Draft }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const account = useRecord('accounts', quote.accountId);
  const deal = useRecord('deals', quote.dealId);
  const source = useRecord('quotes', quote.sourceQuoteId);
  const objection = useQuery(eventsOf, source ? { quoteId: source.id } : null)?.find(
    ({ event }) => event === 'not_approved' || event === 'declined',
  );
  const taxRatePct = account ? taxRateFor(viewer, account) : quote.taxRatePct;
  return (
    <View className="gap-2.5 px-4 pb-2.5">
      <RowCard
        title={account?.name ?? t('quotes.customer')}
        subtitle={dotted(
          deal?.title,
          quote.validUntil && t('quotes.validUntilDate', { date: formatDate(quote.validUntil) }),
          source?.number && t('quotes.revises', { name: source.number }),
        )}
        recordId={quote.id}
        badge={<StandingPill standing="draft" isChecked={quote.statusChecked} />}
        onPress={() => navigation.navigate('QuoteDetails', { id: quote.id })}
      >
        <Text size="small" strong tone="brand">
          {t('quotes.editDetails')}
        </Text>
      </RowCard>
      {source && objection && (
        <Callout
          title={t(`quotes.events.${objection.event}`)}
          subtitle={objection.reason ?? undefined}
          onPress={() => navigation.navigate('Quote', { id: source.id }, { pop: true })}
        />
      )}
      {taxRatePct !== quote.taxRatePct && (
        <Callout
          title={t('quotes.taxChanged', { rate: formatNumber(taxRatePct) })}
          subtitle={t('quotes.taxChangedHint', { rate: formatNumber(quote.taxRatePct) })}
          onPress={() => draft.save({ refreshTax: true })}
        />
      )}
    </View>
  );
});
