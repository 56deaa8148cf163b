import { useNavigation } from '@react-navigation/native';
import {
  HITS_PER_KIND,
  searchedTables,
  searchEverything,
  type Hit,
  type SearchedTable,
} from '@sales-crm/core/search/everything';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery } from '../../store/hooks';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { all } from '../common/options';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { Heading } from '../common/Text';
import { CallButton } from '../contact/CallButton';

const KINDS = {
  accounts: { icon: 'briefcase', screen: 'Customer' },
  contacts: { icon: 'user', screen: 'Customer' },
  leads: { icon: 'user-plus', screen: 'Lead' },
  deals: { icon: 'trending-up', screen: 'Deal' },
  quotes: { icon: 'file-text', screen: 'Quote' },
} as const;

const kindOptions = [all, ...searchedTables.map((value) => ({ value, label: t(`search.kinds.${value}`) }))];

function HitRow({ hit: { table, id, title, detail, phone, accountId } }: { hit: Hit }) {
  const navigation = useNavigation();
  const { icon, screen } = KINDS[table];
  return (
    <RowCard
      title={title}
      subtitle={dotted(detail, phone)}
      icon={icon}
      action={phone !== null && <CallButton subject={{ table, id }} name={title} />}
      onPress={() => navigation.navigate(screen, { id: (table === 'contacts' && accountId) || id })}
    />
  );
}

export function SearchScreen() {
  const [search, setSearch] = useState('');
  const [table, setTable] = useState<SearchedTable | null>(null);
  const list = usePagedQuery(searchEverything, { search, table });
  const rows = list.rows ?? [];
  return (
    <Page title={t('search.title')} scrolls={false}>
      <View className="px-4 pb-1">
        <SearchBox hint={t('search.hint')} autoFocus onSearch={setSearch} />
      </View>
      <ChipRow>
        <ChoiceChips options={kindOptions} value={table} onChange={setTable} />
      </ChipRow>
      <PagedList
        list={list}
        empty={
          search.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState icon="search" title={t('search.start')} hint={t('search.startHint')} />
          )
        }
        renderRow={(hit, index) => (
          <>
            {!table && rows[index - 1]?.table !== hit.table && (
              <View className="flex-row items-center justify-between pb-2">
                <Heading>{t(`search.kinds.${hit.table}`)}</Heading>
                {rows[index + HITS_PER_KIND - 1]?.table === hit.table && (
                  <Button label={t('search.seeAll')} kind="link" onPress={() => setTable(hit.table)} />
                )}
              </View>
            )}
            <HitRow hit={hit} />
          </>
        )}
      />
    </Page>
  );
}
