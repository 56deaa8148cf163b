import { useCallback, useState } from 'react';
import type { PagedQuery } from '../../store/queries';
import { readOnce } from '../../store/readOnce';

/** A selection is saved in one transaction, during which no screen can read. */
export const SELECTION_LIMIT = 500;

const joined = (ids: string[] | null, more: string[]) =>
  [...new Set([...(ids ?? []), ...more])].slice(0, SELECTION_LIMIT);

/**
 * The records picked in a list, kept while its filters change. `ids` is null unless the list is selecting.
 * `idOf` gives null for a row that cannot be picked.
 */
export function useSelection<Args, Item>(
  query: PagedQuery<Args, Item>,
  args: Args,
  idOf: (row: Item) => string | null,
) {
  const [ids, setIds] = useState<string[] | null>(null);
  const toggle = useCallback(
    (id: string) => setIds((held) => (held?.includes(id) ? held.filter((each) => each !== id) : joined(held, [id]))),
    [],
  );
  async function addAll() {
    const rows = await readOnce((reading) => query(reading, args, { limit: SELECTION_LIMIT, offset: 0 }));
    const listed = rows.flatMap((row) => idOf(row) ?? []);
    setIds((held) => held && joined(held, listed));
  }
  return { ids, toggle, addAll, startOrStop: () => setIds(ids ? null : []), stop: () => setIds(null) };
}

export type Selection = ReturnType<typeof useSelection>;
