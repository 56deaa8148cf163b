import { listCases, type CaseFilter } from '@sales-crm/core/cases/queries';
import { casePriorities, caseStatuses } from '@sales-crm/core/cases/schema';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { usePagedQuery } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { ChipRow, MenuChip } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { all } from '../common/options';
import { OwnerChip, useOwnedFilters } from '../common/OwnerChip';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { SyncBadge } from '../common/SyncMarks';
import { CaseRow } from './CaseRow';

const DEFAULTS: Required<Pick<CaseFilter, 'status' | 'priority' | 'ownerId'>> = {
  status: null,
  priority: null,
  ownerId: null,
};

const statusOptions = [
  all,
  { value: 'unresolved', label: t('cases.unresolved') } as const,
  ...caseStatuses.map((value) => ({ value, label: t(`cases.statuses.${value}`) })),
];
const priorityOptions = [all, ...casePriorities.map((value) => ({ value, label: t(`cases.priorities.${value}`) }))];

export function CaseListScreen({ navigation }: ScreenProps<'Cases'>) {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useOwnedFilters('cases', DEFAULTS);
  const list = usePagedQuery(listCases, { ...filters, search });
  const add = () => navigation.navigate('CaseForm');
  return (
    <Page title={t('cases.title')} actions={<SyncBadge />} scrolls={false}>
      <View className="px-4 pb-1">
        <SearchBox hint={t('cases.searchHint')} onSearch={setSearch} />
      </View>
      <ChipRow>
        <MenuChip
          label={t('cases.status')}
          options={statusOptions}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <MenuChip
          label={t('cases.priority')}
          options={priorityOptions}
          value={filters.priority}
          onChange={(priority) => setFilters({ priority })}
        />
        <OwnerChip value={filters.ownerId} onChange={setFilters} />
      </ChipRow>
      <PagedList
        list={list}
        empty={
          search || Object.values(filters).some(Boolean) ? (
            <NoMatches />
          ) : (
            <EmptyState icon="life-buoy" title={t('cases.empty')} hint={t('cases.emptyHint')}>
              <Button label={t('cases.add')} onPress={add} />
            </EmptyState>
          )
        }
        renderRow={(item) => <CaseRow item={item} />}
      />
      <AddButton label={t('cases.newTitle')} onPress={add} />
    </Page>
  );
}
