import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { syncNow } from '../../store/edits';
import { ListSkeleton } from '../skeletons/ListSkeleton';

interface Props<Item> {
  /** From `usePagedQuery`, or just the rows of a list that is held whole. */
  list: { rows: Item[] | undefined; loadMore?(): void };
  /** Rows are recycled, so a row must keep no state of its own. */
  renderRow(item: Item, index: number): ReactElement;
  empty: ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  /** No gap between rows, as a timeline needs. */
  joined?: boolean;
}

// The foot leaves room for the "+" button.
const padding = { paddingTop: 4, paddingBottom: 84 };
// Left on, it would keep a new first row out of view.
const followTop = { disabled: true };
// By default the first rows are drawn and measured two at a time.
const screenfulAtOnce = { initialDrawBatchSize: 12 };

export function PagedList<Item extends { id: string }>({ list, renderRow, empty, header, joined }: Props<Item>) {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  };
  return (
    <FlashList
      data={list.rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View className={joined ? 'px-4' : 'px-4 pb-2.5'}>{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={list.rows ? empty : <ListSkeleton />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      drawDistance={250}
      overrideProps={screenfulAtOnce}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={followTop}
      keyboardShouldPersistTaps="handled"
    />
  );
}
