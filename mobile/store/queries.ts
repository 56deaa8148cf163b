import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Page, Reading } from '@sales-crm/core/database/reading';
import { tableNames, type TableName } from '@sales-crm/core/database/tables';
import { trackedRead } from '../data/trackedRead';
import { currentWorkspace } from './workspace';

const PAGE_ROWS = 30;

export type Query<Args, Result> = (reading: Reading, args: Args) => Promise<Result>;
export type PagedQuery<Args, Item> = (reading: Reading, args: Args, page: Page) => Promise<Item[]>;

interface Call {
  query(reading: Reading, args: never, page: Page): Promise<unknown>;
  args: unknown;
}

export interface Answer {
  result: unknown;
  tables: TableName[];
}

export const isFullPage = (page: Answer | undefined) =>
  page !== undefined && (page.result as unknown[]).length >= PAGE_ROWS;

// Function names do not survive minification, so each query is numbered on first use.
const queryNumbers = new Map<Call['query'], number>();

function keyOf({ query, args }: Call) {
  if (!queryNumbers.has(query)) queryNumbers.set(query, queryNumbers.size);
  return `${queryNumbers.get(query)} ${JSON.stringify(args)}`;
}

async function run({ query, args }: Call, offset = 0) {
  try {
    return {
      data: await trackedRead(currentWorkspace().store, (reading) =>
        query(reading, args as never, { limit: PAGE_ROWS, offset }),
      ),
    };
  } catch (error) {
    return { error: error as Error };
  }
}

/** Caches the answers of core queries until a table that they read changes. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<Error>(),
  tagTypes: [...tableNames, 'everything'],
  serializeQueryArgs: ({ endpointName, queryArgs }) => `${endpointName} ${keyOf(queryArgs as Call)}`,
  endpoints: (build) => ({
    read: build.query<Answer, Call>({
      queryFn: (call) => run(call),
      providesTags: (answer) => [...(answer?.tables ?? []), 'everything'],
    }),
    pages: build.infiniteQuery<Answer, Call, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (last, _, offset) => (isFullPage(last) ? offset + PAGE_ROWS : undefined),
      },
      queryFn: ({ queryArg, pageParam }) => run(queryArg, pageParam),
      providesTags: (answer) => [...(answer?.pages.flatMap(({ tables }) => tables) ?? []), 'everything'],
    }),
  }),
});
