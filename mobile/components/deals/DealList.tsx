import type { DealFilter } from '@sales-crm/core/deals/filter';
import { listDeals } from '@sales-crm/core/deals/queries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '../../store/hooks';
import { PagedList } from '../common/PagedList';
import { DealRow } from './DealRow';
import { MoveButton, useDealMoves } from './useDealMoves';

/** The board's deals in one list. */
export function DealList({ filter, empty }: { filter: DealFilter; empty: ReactElement }) {
  const list = usePagedQuery(listDeals, filter);
  const { chooseStage, sheet } = useDealMoves();
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <PagedList
        list={list}
        empty={empty}
        renderRow={(deal) => <DealRow deal={deal} action={<MoveButton deal={deal} onPress={chooseStage} />} />}
      />
      {sheet}
    </View>
  );
}
