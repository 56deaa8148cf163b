import { useNavigation } from '@react-navigation/native';
import { countCustomers, listCustomers } from '@sales-crm/core/accounts/queries';
import { useState } from 'react';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { useOwnedFilters } from '../common/OwnerChip';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';
import { ImportLink } from '../transfer/ImportLink';
import { CustomerChips, defaultCustomerView } from './CustomerChips';
import { CustomerRow } from './CustomerRow';

export function CustomerListScreen() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [view, setView] = useOwnedFilters('customers', defaultCustomerView);
  const { sort, origin, ...chosen } = view;
  const filter = { ...chosen, search };
  const list = usePagedQuery(listCustomers, { ...filter, sort, origin });
  const count = useQuery(countCustomers, filter, { after: list });
  const add = () => navigation.navigate('CustomerForm');
  return (
    <TabPage
      title={dotted(t('customers.title'), count !== undefined && formatNumber(count))}
      control={<SearchBox hint={t('customers.searchHint')} onSearch={setSearch} />}
    >
      <CustomerChips view={view} isListShown={list.rows !== undefined} onChange={setView} />
      <PagedList
        list={list}
        empty={
          Object.values(filter).some(Boolean) ? (
            <NoMatches />
          ) : (
            <EmptyState icon="briefcase" title={t('customers.empty')} hint={t('customers.emptyHint')}>
              <Button label={t('customers.add')} onPress={add} />
              <ImportLink />
            </EmptyState>
          )
        }
        renderRow={(customer) => <CustomerRow customer={customer} origin={origin} />}
      />
      <AddButton label={t('customers.newTitle')} onPress={add} />
    </TabPage>
  );
}
