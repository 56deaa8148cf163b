import { useNavigation } from '@react-navigation/native';
import { countCustomers, listCustomers } from '@sales-crm/core/accounts/queries';
import { useState } from 'react';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { useOwnedFilters } from '../common/OwnerChip';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';
import { SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/useSelection';
import { ImportLink } from '../transfer/ImportLink';
import { CustomerChips, defaultCustomerView } from './CustomerChips';
import { CustomerRow } from './CustomerRow';

export function CustomerListScreen() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [view, setView] = useOwnedFilters('customers', defaultCustomerView);
  const { sort, origin, ...chosen } = view;
  const filter = { ...chosen, search };
  const listed = { ...filter, sort, origin };
  const list = usePagedQuery(listCustomers, listed);
  const selection = useSelection(listCustomers, listed, ({ id }) => id);
  const mayReassign = useViewer().user.role !== 'rep';
  const count = useQuery(countCustomers, filter, { after: list });
  const add = () => navigation.navigate('CustomerForm');
  return (
    <TabPage
      title={dotted(t('customers.title'), count !== undefined && formatNumber(count))}
      control={<SearchBox hint={t('customers.searchHint')} onSearch={setSearch} />}
    >
      <CustomerChips
        view={view}
        isListShown={list.rows !== undefined}
        onChange={setView}
        onSelect={mayReassign ? selection.startOrStop : undefined}
      />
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
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            origin={origin}
            isSelected={selection.ids?.includes(customer.id)}
            onToggle={mayReassign ? selection.toggle : undefined}
          />
        )}
      />
      {selection.ids ? (
        <SelectionBar table="accounts" selection={selection} />
      ) : (
        <AddButton label={t('customers.newTitle')} onPress={add} />
      )}
    </TabPage>
  );
}
