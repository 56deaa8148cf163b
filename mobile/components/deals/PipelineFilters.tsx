import { dealSorts } from '@sales-crm/core/deals/filter';
import { risks } from '@sales-crm/core/deals/risk';
import { stageKinds } from '@sales-crm/core/deals/schema';
import { periods } from '@sales-crm/core/time/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { IconButton } from '../common/Button';
import { ChipRow, MenuChip } from '../common/Chips';
import { OwnerChip } from '../common/OwnerChip';
import { SearchBox } from '../common/SearchBox';
import type { PipelineFilter } from './usePipelineFilter';

const closingOptions = [
  { value: null, label: t('deals.filters.anyDate') },
  ...periods.map((value) => ({ value, label: t(`deals.periods.${value}`) })),
];
const riskOptions = [
  { value: null, label: t('deals.filters.allDeals') },
  { value: 'any' as const, label: t('deals.filters.atRisk') },
  ...risks.map((value) => ({ value, label: t(`deals.risks.${value}`) })),
];
const sortOptions = dealSorts.map((value) => ({ value, label: t(`deals.sorts.${value}`) }));
const statusOptions = stageKinds.map((value) => ({ value, label: t(`deals.kinds.${value}`) }));

/** Where segments take the search box's place in the band, search opens from this row. */
export function PipelineFilters({ view, setView, setSearch }: PipelineFilter) {
  const { user } = useViewer();
  const [isSearching, setSearching] = useState(false);
  const leadsTeam = user.role !== 'rep';
  return (
    <>
      {isSearching && (
        <View className="px-4 py-1">
          <SearchBox hint={t('deals.searchHint')} autoFocus onSearch={setSearch} />
        </View>
      )}
      <View className="flex-row items-center pr-2">
        <View className="mr-1 flex-1 border-r border-line">
          <ChipRow>
            {view.isList && (
              <MenuChip
                label={t('deals.kinds.open')}
                options={statusOptions}
                value={view.status}
                onChange={(status) => setView({ status })}
              />
            )}
            <OwnerChip label={t('team.wholeTeam')} value={view.ownerId} onChange={setView} />
            <MenuChip
              label={t('deals.filters.risk')}
              options={riskOptions}
              value={view.risk}
              onChange={(risk) => setView({ risk })}
            />
            <MenuChip
              label={t('deals.filters.anyDate')}
              options={closingOptions}
              value={view.closing}
              onChange={(closing) => setView({ closing })}
            />
            <MenuChip
              label={t('deals.filters.sort')}
              options={sortOptions}
              value={view.sort}
              onChange={(sort) => setView({ sort })}
            />
          </ChipRow>
        </View>
        {leadsTeam && (
          <IconButton
            label={t(isSearching ? 'deals.endSearch' : 'deals.startSearch')}
            icon={isSearching ? 'x' : 'search'}
            kind="bare"
            onPress={() => (setSearching(!isSearching), setSearch(''))}
          />
        )}
        <IconButton
          label={t(view.isList ? 'deals.showBoard' : 'deals.showList')}
          icon={view.isList ? 'columns' : 'list'}
          kind="bare"
          onPress={() => setView({ isList: !view.isList })}
        />
      </View>
    </>
  );
}
