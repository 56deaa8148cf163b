import { useNavigation } from '@react-navigation/native';
import { listQuotes, purchasesOf, type Purchase, type QuoteSummary } from '@sales-crm/core/quotes/queries';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatDate, formatMoney, formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { usePagedQuery, useViewer } from '../../../store/hooks';
import { Card } from '../../common/Card';
import { ChoiceChips } from '../../common/Chips';
import { EmptyState } from '../../common/EmptyState';
import { Text } from '../../common/Text';
import { skuText } from '../../products/skuText';
import { QuoteRow } from '../../quotes/QuoteRow';
import { TabList, type TabProps } from './TabList';

const VIEWS = [
  { value: false, label: t('customers.quotesAndOrders') },
  { value: true, label: t('customers.bought') },
];

function PurchaseRow({ purchase: { name, sku, qty, total, lastPrice, lastAt } }: { purchase: Purchase }) {
  const { currency } = useViewer().org;
  return (
    <Card>
      <View>
        <Text strong>{name}</Text>
        <Text size="small">
          {t('customers.lastPrice', { price: formatMoney(lastPrice, currency), date: formatDate(lastAt) })}
        </Text>
        <Text size="small" tone="quiet">
          {dotted(skuText(sku), t('customers.quantity', { qty: formatNumber(qty) }), formatMoney(total, currency))}
        </Text>
      </View>
    </Card>
  );
}

export function QuotesTab({ account: { id: accountId }, header }: TabProps) {
  const { navigate } = useNavigation();
  const [showsBought, setShowsBought] = useState(false);
  const list = usePagedQuery<{ accountId: string }, Purchase | QuoteSummary>(showsBought ? purchasesOf : listQuotes, {
    accountId,
  });
  return (
    <TabList
      header={header}
      list={list}
      renderRow={(row) => ('sku' in row ? <PurchaseRow purchase={row} /> : <QuoteRow quote={row} hideCustomer />)}
      empty={
        showsBought ? (
          <EmptyState icon="package" title={t('customers.noPurchases')} hint={t('customers.noPurchasesHint')} />
        ) : (
          <EmptyState icon="file-text" title={t('customers.noQuotes')} />
        )
      }
      add={{ label: t('customers.addQuote'), onPress: () => navigate('NewQuote', { accountId }) }}
    >
      <ChoiceChips options={VIEWS} value={showsBought} onChange={setShowsBought} />
    </TabList>
  );
}
