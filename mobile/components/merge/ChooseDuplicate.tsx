import { recordName } from '@sales-crm/core/database/names';
import type { Row } from '@sales-crm/core/database/tables';
import { findDuplicates } from '@sales-crm/core/leads/duplicates';
import type { MergeTable } from '@sales-crm/core/merge/fields';
import { listPickable } from '@sales-crm/core/search/pickable';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { RowCard } from '../common/Card';
import { NoMatches } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';

interface Props {
  table: MergeTable;
  kept: Row<MergeTable>;
  onPick(id: string): void;
}

/** The team's other records, led by those that share a name, e-mail or phone with this one. */
export function ChooseDuplicate({ table, kept, onPick }: Props) {
  const { team } = useViewer();
  const [search, setSearch] = useState('');
  const name = recordName(table, kept);
  const { rows, loadMore } = usePagedQuery(listPickable, { table, search });
  const alike = useQuery(
    findDuplicates,
    search ? null : { company: name, email: kept.email, phone: kept.phone, excludeId: kept.id },
  );
  const suggested = (alike ?? []).filter((match) => match.table === table && team.has(match.ownerId));
  const isSuggested = (id: string) => suggested.some((match) => match.id === id);
  const others = rows?.filter(({ id }) => id !== kept.id && !isSuggested(id));
  return (
    <Page title={t('customers.merge.choose')} scrolls={false}>
      <View className="gap-2 px-4 pb-2">
        <Text size="small" tone="quiet" className="text-center">
          {t('customers.merge.chooseHint', { name })}
        </Text>
        <SearchBox hint={t('common.search')} onSearch={setSearch} />
      </View>
      <PagedList
        list={{ rows: others && [...suggested, ...others], loadMore }}
        empty={<NoMatches />}
        renderRow={(row) => (
          <RowCard
            title={row.name}
            subtitle={'detail' in row ? row.detail : t('customers.merge.suggested')}
            subtitleTone={'detail' in row ? 'quiet' : 'amber'}
            onPress={() => onPick(row.id)}
          />
        )}
      />
    </Page>
  );
}
