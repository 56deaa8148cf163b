import { useNavigation } from '@react-navigation/native';
import type { QuoteSummary } from '@sales-crm/core/quotes/queries';
import { memo } from 'react';
import { dotted, formatDate, formatMoney } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';
import { quoteName } from './quoteName';
import { StandingPill } from './StandingPill';

/** One row of `listQuotes`. Under a customer or a deal, `hideCustomer` makes the number its title. */
export const QuoteRow = memo(function QuoteRow({
  quote,
  hideCustomer,
}: {
  quote: QuoteSummary;
  hideCustomer?: boolean;
}) {
  const navigation = useNavigation();
  const { org, user, users } = useViewer();
  const { id, standing, validUntil, ownerId } = quote;
  const number = quoteName(quote);
  const date =
    standing === 'sent' && validUntil
      ? t('quotes.untilDate', { date: formatDate(validUntil) })
      : formatDate(quote.createdAt);
  return (
    <RowCard
      title={hideCustomer ? number : (quote.accountName ?? number)}
      subtitle={dotted(!hideCustomer && number, date)}
      recordId={id}
      badge={
        <>
          <Text strong>{formatMoney(quote.total, org.currency)}</Text>
          <StandingPill standing={standing} isChecked={quote.statusChecked} />
        </>
      }
      onPress={() => navigation.navigate('Quote', { id })}
    >
      {ownerId !== user.id && (
        <Text size="small" tone="quiet">
          {users.get(ownerId)?.name}
        </Text>
      )}
    </RowCard>
  );
});
