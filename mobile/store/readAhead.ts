import { queries, type PagedQuery, type Query } from './queries';
import { reduxStore } from './store';

const { read, pages } = queries.endpoints;

/** Starts a query that a component is about to ask with the same `args`, so that it finds the answer waiting. */
export const readAhead = <Args>(query: Query<Args, unknown>, args: Args) =>
  void reduxStore.dispatch(read.initiate({ query, args }, { subscribe: false }));

export const readPageAhead = <Args>(query: PagedQuery<Args, unknown>, args: Args) =>
  void reduxStore.dispatch(pages.initiate({ query, args }, { subscribe: false }));
