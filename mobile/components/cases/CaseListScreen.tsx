import { listCases, type CaseFilter } from '@sales-crm/core/cases/queries';
import { casePriorities, caseStatuses } from '@sales-crm/core/cases/schema';
import { activeTeam } from '@sales-crm/core/team/directory';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { usePagedQuery, useViewer } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { ChipRow, MenuChip } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { SyncBadge } from '../common/SyncMarks';
import { CaseRow } from './CaseRow';

const DEFAULTS: Pick<CaseFilter, 'status' | 'priority' | 'ownerId'> = { status: null, priority: null, ownerId: null };

const all = { value: null, label: t('common.all') };
const statusOptions = [
  all,
  { value: 'unresolved', label: t('cases.unresolved') } as const,
  ...caseStatuses.map((value) => ({ value, label: t(`cases.statuses.${value}`) })),
];
const priorityOptions = [all, ...casePriorities.map((value) => ({ value, label: t(`cases.priorities.${value}`) }))];

export function CaseListScreen({ navigation }: ScreenProps<'Cases'>) {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useFilters('cases', DEFAULTS);
  const owners = activeTeam(useViewer()).map(({ id, name }) => ({ value: id, label: name }));
  const ownerId = owners.find(({ value }) => value === filters.ownerId)?.value ?? null;
  const list = usePagedQuery(listCases, { ...filters, ownerId, search });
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
        {owners.length > 1 && (
          <MenuChip
            label={t('common.owner')}
            options={[all, ...owners]}
            value={ownerId}
            onChange={(chosen) => setFilters({ ownerId: chosen })}
          />
        )}
      </ChipRow>
      <PagedList
        list={list}
        empty={
          search || filters.status || filters.priority || ownerId ? (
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
