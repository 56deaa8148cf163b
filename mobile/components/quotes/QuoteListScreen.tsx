import { useNavigation } from '@react-navigation/native';
import { countQuotes, listQuotes, type QuoteFilter } from '@sales-crm/core/quotes/queries';
import { quoteKinds } from '@sales-crm/core/quotes/schema';
import { useState } from 'react';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { Chip, ChipRow, MenuChip, type Option } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { OwnerChip, useOwnedFilters } from '../common/OwnerChip';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { TabPage } from '../common/TabPage';
import { QuoteRow } from './QuoteRow';

type Filters = Required<Pick<QuoteFilter, 'kind' | 'status' | 'expiringSoon' | 'ownerId'>>;

const DEFAULTS: Filters = { kind: null, status: null, expiringSoon: false, ownerId: null };

const statusOptions: Option<Filters['status']>[] = [
  { value: null, label: t('quotes.filters.anyStatus') },
  ...(['draft', 'pending_approval', 'sent', 'expired', 'accepted', 'confirmed', 'cancelled'] as const).map((value) => ({
    value,
    label: t(`quotes.standings.${value}`),
  })),
  { value: 'rejected', label: t('quotes.filters.rejected') },
];

function FilterChips({ filters, onChange }: { filters: Filters; onChange(values: Partial<Filters>): void }) {
  const { user } = useViewer();
  const toDecide = useQuery(countQuotes, user.role === 'rep' ? null : { status: 'to_decide' });
  const isDeciding = filters.status === 'to_decide';
  return (
    <ChipRow>
      {(isDeciding || Boolean(toDecide)) && (
        <Chip
          label={dotted(t('quotes.filters.to_decide'), formatNumber(toDecide ?? 0))}
          selected={isDeciding}
          onPress={() => onChange({ ...DEFAULTS, status: isDeciding ? null : 'to_decide' })}
        />
      )}
      <MenuChip
        label={t('quotes.filters.status')}
        options={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ status, expiringSoon: false })}
      />
      <Chip
        label={t('quotes.filters.expiringSoon')}
        selected={filters.expiringSoon}
        onPress={() => onChange({ expiringSoon: !filters.expiringSoon, status: null, kind: null })}
      />
      {quoteKinds.map((kind) => (
        <Chip
          key={kind}
          label={t(`quotes.filters.${kind}`)}
          selected={filters.kind === kind}
          onPress={() => onChange({ kind: filters.kind === kind ? null : kind })}
        />
      ))}
      <OwnerChip value={filters.ownerId} onChange={onChange} />
    </ChipRow>
  );
}

export function QuoteListScreen() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useOwnedFilters('quotes', DEFAULTS);
  const list = usePagedQuery(listQuotes, { ...filters, search });
  const count = useQuery(countQuotes, { ...filters, search }, { after: list });
  const add = () => navigation.navigate('NewQuote');
  return (
    <TabPage
      title={dotted(t('quotes.title'), count !== undefined && formatNumber(count))}
      control={<SearchBox hint={t('quotes.searchHint')} onSearch={setSearch} />}
    >
      <FilterChips filters={filters} onChange={setFilters} />
      <PagedList
        list={list}
        empty={
          search || Object.values(filters).some(Boolean) ? (
            <NoMatches />
          ) : (
            <EmptyState icon="file-text" title={t('quotes.empty')} hint={t('quotes.emptyHint')}>
              <Button label={t('quotes.add')} onPress={add} />
            </EmptyState>
          )
        }
        renderRow={(quote) => <QuoteRow quote={quote} />}
      />
      <AddButton label={t('quotes.add')} onPress={add} />
    </TabPage>
  );
}
