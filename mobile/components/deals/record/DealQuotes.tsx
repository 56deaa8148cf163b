import { countQuotes, listQuotes } from '@sales-crm/core/quotes/queries';
import { t } from '../../../i18n/i18n';
import { usePagedQuery, useQuery } from '../../../store/hooks';
import { Button } from '../../common/Button';
import { Heading, Text } from '../../common/Text';
import { QuoteRow } from '../../quotes/QuoteRow';

export function DealQuotes({ dealId }: { dealId: string }) {
  const { rows = [], loadMore } = usePagedQuery(listQuotes, { dealId });
  const count = useQuery(countQuotes, { dealId });
  return (
    <>
      <Heading>{t('deals.quotes')}</Heading>
      {count === 0 && (
        <Text size="small" tone="quiet">
          {t('deals.noQuotes')}
        </Text>
      )}
      {rows.map((quote) => (
        <QuoteRow key={quote.id} quote={quote} hideCustomer />
      ))}
      {rows.length > 0 && rows.length < (count ?? 0) && (
        <Button kind="link" label={t('deals.moreQuotes')} onPress={loadMore} />
      )}
    </>
  );
}
