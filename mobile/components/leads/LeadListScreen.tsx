import { useNavigation } from '@react-navigation/native';
import { countLeads, listLeads } from '@sales-crm/core/leads/queries';
import { leadStatuses, type LeadStatus } from '@sales-crm/core/leads/schema';
import { useState } from 'react';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { usePagedQuery, useQuery } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Pill, type PillTone } from '../common/Pill';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';

const TONES: Record<LeadStatus, PillTone> = {
  new: 'blue',
  contacted: 'violet',
  qualified: 'green',
  disqualified: 'grey',
  converted: 'grey',
};
const DEFAULTS = { status: null as LeadStatus | null };
const statusOptions = [
  { value: null, label: t('common.all') },
  ...leadStatuses.map((value) => ({ value, label: t(`leads.statuses.${value}`) })),
];

export function LeadListScreen() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useFilters('leads', DEFAULTS);
  const list = usePagedQuery(listLeads, { ...filters, search });
  const count = useQuery(countLeads, { ...filters, search });
  const add = () => navigation.navigate('LeadForm');
  return (
    <TabPage
      title={dotted(t('leads.title'), count !== undefined && formatNumber(count))}
      control={<SearchBox hint={t('leads.searchHint')} onSearch={setSearch} />}
    >
      <ChipRow>
        <ChoiceChips options={statusOptions} value={filters.status} onChange={(status) => setFilters({ status })} />
      </ChipRow>
      <PagedList
        list={list}
        empty={
          search || filters.status ? (
            <NoMatches />
          ) : (
            <EmptyState icon="user-plus" title={t('leads.empty')}>
              <Button label={t('leads.add')} onPress={add} />
            </EmptyState>
          )
        }
        renderRow={({ id, company, contactName, source, status }) => (
          <RowCard
            title={company}
            subtitle={dotted(contactName, t(`leads.sources.${source}`))}
            recordId={id}
            badge={<Pill label={t(`leads.statuses.${status}`)} tone={TONES[status]} />}
            onPress={() => navigation.navigate('LeadForm', { id })}
          />
        )}
      />
      <AddButton label={t('leads.newTitle')} onPress={add} />
    </TabPage>
  );
}
