import { NavigationContext } from '@react-navigation/native';
import { findRecord } from '@sales-crm/core/database/reading';
import type { Row, TableName } from '@sales-crm/core/database/tables';
import type { Viewer } from '@sales-crm/core/team/directory';
import { createContext, useCallback, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { isFullPage, queries, type Answer, type PagedQuery, type Query } from './queries';

export const ViewerContext = createContext<Viewer | null>(null);

/** The signed-in user with her organisation, colleagues and stages. */
export function useViewer() {
  const viewer = useContext(ViewerContext);
  if (!viewer) throw new Error('This screen needs a signed-in user.');
  return viewer;
}

const COVER_DELAY_MS = 300;

/** True outside any screen too, as in a sheet over the whole app. */
function useIsShown() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      let covering: ReturnType<typeof setTimeout> | undefined;
      // Redrawing a screen as it is covered would hold up the one that the user is waiting for.
      const onBlur = () => (covering = setTimeout(notify, COVER_DELAY_MS));
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', onBlur)];
      return () => {
        clearTimeout(covering);
        stops.forEach((stop) => stop?.());
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Leaves out a query's progress, each step of which would draw its screen again. */
const answerOnly = <Data>({ currentData, error }: { currentData?: Data; error?: unknown }) => ({ currentData, error });

/**
 * A covered screen keeps its last answer and rests, which leaves the database to the screen in front. One that has no
 * answer yet does ask, so that a tab drawn ahead has its records ready.
 */
function useLastAnswer<Data>() {
  const [last, setLast] = useState<Data>();
  const isShown = useIsShown();
  function latest(answer: Data | undefined, error: unknown) {
    if (error) throw error;
    if (answer !== undefined && answer !== last) setLast(answer);
    return answer ?? last;
  }
  return { isResting: !isShown && last !== undefined, latest };
}

interface Options {
  /** Lets a list's first page go first, for a query that reads far more, such as a count of the whole list. */
  after?: Paged<unknown>;
}

/**
 * A core query's answer, kept fresh: undefined until it first answers, and the previous answer while new `args` load.
 * `query` must be a module-level function and `args` plain JSON. Null `args` ask nothing.
 */
export function useQuery<Args, Result>(query: Query<Args, Result>, args: Args | null, { after }: Options = {}) {
  const { isResting, latest } = useLastAnswer<Answer>();
  const { currentData, error } = queries.useReadQuery(
    { query, args },
    { skip: args === null || isResting || after?.isLoading, selectFromResult: answerOnly },
  );
  const answer = latest(currentData, error);
  return args === null ? undefined : (answer?.result as Result | undefined);
}

export interface Paged<Item> {
  rows: Item[] | undefined;
  /** The rows for the latest `args` have not arrived. */
  isLoading: boolean;
  loadMore(): void;
}

/** Like `useQuery`, for a list that is read a page at a time. */
export function usePagedQuery<Args, Item>(query: PagedQuery<Args, Item>, args: Args): Paged<Item> {
  const { isResting, latest } = useLastAnswer<{ pages: Answer[] }>();
  const { currentData, error, fetchNextPage } = queries.usePagesInfiniteQuery(
    { query, args },
    { skip: isResting, selectFromResult: answerOnly },
  );
  const answer = latest(currentData, error);
  const rows = useMemo(() => answer?.pages.flatMap(({ result }) => result as Item[]), [answer]);
  const hasMore = isFullPage(currentData?.pages.at(-1));
  return { rows, isLoading: !currentData, loadMore: () => void (hasMore && fetchNextPage()) };
}

/** One record, deleted or not: undefined while it loads or with no id, null if this phone does not hold it. */
export function useRecord<T extends TableName>(table: T, id: string | null | undefined) {
  const record = useQuery(findRecord, id ? { table, id } : null);
  return (record && record.id !== id ? undefined : record) as Row<T> | null | undefined;
}
