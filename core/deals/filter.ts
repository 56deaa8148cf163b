import { inTeam, matchesSearch, type Reading } from '../database/reading';
import { periodRange, type Period } from '../time/calendar';
import { isAtRisk, type Risk } from './risk';
import type { StageKind } from './schema';
import { liveStages } from './stageMoves';

export const dealSorts = ['closeDate', 'amount', 'idle'] as const;
export type DealSort = (typeof dealSorts)[number];

/** With nothing set, every deal of the viewer's team. */
export interface DealFilter {
  /** Words in the title, the tags or the customer's name. */
  search?: string;
  /** Also admits colleagues' deals, where the customer is the team's. */
  accountId?: string;
  ownerIds?: string[];
  stageId?: string;
  status?: StageKind;
  risk?: Risk | 'any' | null;
  /** Open deals expected to close in the current period, and closed ones that did. */
  closing?: Period | null;
  sort?: DealSort;
}

const SEARCH_WORDS = 8;

/** The organisation is implied by its stages, which lets an index answer alone. */
export function matchingDeals(reading: Reading, filter: DealFilter) {
  const { search = '', accountId, ownerIds, stageId, status, risk, closing } = filter;
  const stages = liveStages(reading).filter(({ id, kind }) => id === (stageId ?? id) && kind === (status ?? kind));
  const isOpen = stages.every(({ kind }) => kind === 'open');
  const isClosed = stages.every(({ kind }) => kind !== 'open');
  const accounts = reading.db.selectFrom('accounts as owning').select('owning.id');
  // An empty list is not valid SQL, and no id is blank.
  const anyOf = (ids: string[]) => (ids.length > 0 ? ids : ['']);

  let deals = reading.db
    .selectFrom('deals')
    .where('deals.stageId', 'in', anyOf(stages.map(({ id }) => id)))
    .where('deals.deletedAt', 'is', null);
  if (isOpen) deals = deals.where('deals.closedAt', 'is', null);
  if (accountId) {
    const ifTeams = accounts.where('owning.id', '=', accountId).where(inTeam(reading, 'owning.ownerId'));
    deals = deals
      .where('deals.accountId', '=', accountId)
      .where((eb) => eb.or([inTeam(reading, 'deals.ownerId'), eb.exists(ifTeams)]));
  } else {
    deals = deals.where(inTeam(reading, 'deals.ownerId'));
  }
  if (ownerIds) deals = deals.where('deals.ownerId', 'in', anyOf(ownerIds));
  if (risk) deals = deals.where(isAtRisk(reading, risk === 'any' ? undefined : risk));
  if (closing) {
    const { start, end, startDate, endDate } = periodRange(closing, reading.now, reading.org.timeZone);
    deals = deals.where((eb) => {
      const expected = eb('deals.closedAt', 'is', null)
        .and('deals.expectedClose', '>=', startDate)
        .and('deals.expectedClose', '<', endDate);
      const closed = eb('deals.closedAt', '>=', start).and('deals.closedAt', '<', end);
      return isOpen ? expected : isClosed ? closed : eb.or([expected, closed]);
    });
  }
  for (const word of search.split(/\s+/).filter(Boolean).slice(0, SEARCH_WORDS)) {
    const named = accounts.where('owning.orgId', '=', reading.org.id).where(matchesSearch('owning.search', word));
    deals = deals.where((eb) => eb.or([matchesSearch('deals.search', word), eb('deals.accountId', 'in', named)]));
  }
  return { deals, isOpen, isClosed };
}
