import type { DealFilter, DealSort } from '@sales-crm/core/deals/filter';
import type { StageKind } from '@sales-crm/core/deals/schema';
import { useMemo, useState } from 'react';
import { useFilters } from '../../store/filters';
import { useViewer } from '../../store/hooks';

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
  const { team } = useViewer();
  const [view, setView] = useFilters('pipeline', DEFAULTS);
  const [search, setSearch] = useState('');
  const { closing, risk, sort } = view;
  // A remembered owner may have left the team since.
  const ownerId = view.ownerId && team.has(view.ownerId) ? view.ownerId : null;
  const filter = useMemo<DealFilter>(
    () => ({ search, closing, risk, sort, ...(ownerId && { ownerIds: [ownerId] }) }),
    [search, closing, risk, sort, ownerId],
  );
  return {
    view: { ...view, ownerId },
    setView,
    setSearch,
    filter,
    isNarrowed: Boolean(search || closing || risk || ownerId),
  };
}

export type PipelineFilter = ReturnType<typeof usePipelineFilter>;
