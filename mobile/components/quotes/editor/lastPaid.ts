import { allPurchasesOf } from '@sales-crm/core/quotes/queries';
import { useMemo } from 'react';
import { formatDate, formatMoney } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useQuery, useViewer } from '../../../store/hooks';

/** What a customer last paid for each product, in words, by product id. */
export function useLastPaid(accountId: string) {
  const { currency } = useViewer().org;
  const purchases = useQuery(allPurchasesOf, { accountId });
  return useMemo(
    () =>
      new Map(
        purchases?.map(({ id, lastPrice, lastAt }) => [
          id,
          t('quotes.lastPaid', { price: formatMoney(lastPrice, currency), date: formatDate(lastAt) }),
        ]),
      ),
    [purchases, currency],
  );
}
