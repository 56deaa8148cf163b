import { useNavigation } from '@react-navigation/native';
import { listDeals } from '@sales-crm/core/deals/queries';
import { t } from '../../../i18n/i18n';
import { usePagedQuery } from '../../../store/hooks';
import { EmptyState } from '../../common/EmptyState';
import { DealRow } from '../../deals/DealRow';
import { TabList, type TabProps } from './TabList';

export function DealsTab({ account: { id: accountId }, header }: TabProps) {
  const { navigate } = useNavigation();
  return (
    <TabList
      header={header}
      list={usePagedQuery(listDeals, { accountId })}
      renderRow={(deal) => <DealRow deal={deal} hideCustomer />}
      empty={<EmptyState icon="trending-up" title={t('customers.noDeals')} hint={t('customers.noDealsHint')} />}
      add={{ label: t('customers.addDeal'), onPress: () => navigate('DealForm', { accountId }) }}
    />
  );
}
