import { useNavigation } from '@react-navigation/native';
import { countLeads, hasLeads, listLeads, type ListedLead } from '@sales-crm/core/leads/queries';
import { useState } from 'react';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useOwnedFilters } from '../common/OwnerChip';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';
import { SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/useSelection';
import { useNow } from '../tasks/useNow';
import { ImportLink } from '../transfer/ImportLink';
import { LeadFilters, type Filters } from './LeadFilters';
import { LeadRow } from './LeadRow';
import { SelectedLeads } from './SelectedLeads';

const UNFILTERED = { status: null, ownerId: null, source: null, flag: null };
const DEFAULTS: Filters = { ...UNFILTERED, status: 'open', sort: 'newest' };

/** A converted lead is read-only. */
const changeableId = ({ id, status }: ListedLead) => (status === 'converted' ? null : id);

function NoLeads({ onClear }: { onClear: (() => void) | undefined }) {
  const navigation = useNavigation();
  const hasAny = useQuery(hasLeads, {});
  if (hasAny === undefined) return null;
  return hasAny ? (
    <EmptyState icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')}>
      {onClear && <Button label={t('leads.showAll')} kind="outline" onPress={onClear} />}
    </EmptyState>
  ) : (
    <EmptyState icon="user-plus" title={t('leads.empty')}>
      <Button label={t('leads.add')} onPress={() => navigation.navigate('LeadForm')} />
      <Button label={t('leads.phoneContacts.title')} kind="link" onPress={() => navigation.navigate('PhoneContacts')} />
      <ImportLink />
    </EmptyState>
  );
}

export function LeadListScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useOwnedFilters('leads', DEFAULTS);
  const { sort, ...narrowing } = filters;
  const listed = { ...narrowing, search, sort };
  const list = usePagedQuery(listLeads, listed);
  const selection = useSelection(listLeads, listed, changeableId);
  const count = useQuery(countLeads, { ...narrowing, search }, { after: list });
  const isFiltered = Object.values(narrowing).some(Boolean);
  return (
    <TabPage
      title={dotted(t('leads.title'), count !== undefined && formatNumber(count))}
      control={<SearchBox hint={t('leads.searchHint')} onSearch={setSearch} />}
    >
      <LeadFilters filters={filters} onChange={setFilters} onSelect={selection.startOrStop} />
      <PagedList
        list={list}
        empty={<NoLeads onClear={isFiltered ? () => setFilters(UNFILTERED) : undefined} />}
        renderRow={(lead) => (
          <LeadRow
            lead={lead}
            now={now}
            isSelected={selection.ids?.includes(lead.id)}
            onToggle={changeableId(lead) ? selection.toggle : undefined}
          />
        )}
      />
      {selection.ids ? (
        <SelectionBar table="leads" selection={selection}>
          <SelectedLeads ids={selection.ids} onDone={selection.stop} />
        </SelectionBar>
      ) : (
        <AddButton label={t('leads.newTitle')} onPress={() => navigation.navigate('LeadForm')} />
      )}
    </TabPage>
  );
}
