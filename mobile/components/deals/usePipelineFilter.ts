import type { DealFilter, DealSort } from '@sales-crm/core/deals/filter';
import type { StageKind } from '@sales-crm/core/deals/schema';
import { useMemo, useState } from 'react';
import { useOwnedFilters } from '../common/OwnerChip';

const DEFAULTS = {
  segment: 'board' as 'board' | 'team' | 'forecast',
  isList: false,
  /** Which deals the list shows; the board shows them all, side by side. */
  status: 'open' as StageKind,
  ownerId: null as string | null,
  closing: null as DealFilter['closing'],
  risk: null as DealFilter['risk'],
  sort: 'closeDate' as DealSort,
};

/** The Pipeline tab's remembered view, and the filter that it and the search amount to. */
export function usePipelineFilter() {
  const [view, setView] = useOwnedFilters('pipeline', DEFAULTS);
  const [search, setSearch] = useState('');
  const { closing, risk, sort, ownerId } = view;
  const filter = useMemo<DealFilter>(
    () => ({ search, closing, risk, sort, ...(ownerId && { ownerIds: [ownerId] }) }),
    [search, closing, risk, sort, ownerId],
  );
  return { view, setView, setSearch, filter, isNarrowed: Boolean(search || closing || risk || ownerId) };
}

export type PipelineFilter = ReturnType<typeof usePipelineFilter>;
