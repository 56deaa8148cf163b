import type { Change } from '@sales-crm/core/changes/Change';
import { timeOrderedId } from '@sales-crm/core/changes/ids';
import type { Fields, Row } from '@sales-crm/core/database/tables';
import { fromMinorUnits } from '@sales-crm/core/money/amounts';
import { dealOrigins } from '@sales-crm/core/reports/waterfall';
import { periodRange, periods } from '@sales-crm/core/time/calendar';

const DEALS_PER_QUERY = 500;

async function record(change: Change, deals: Map<string, Row<'deals'>>) {
  const { db, viewer, at } = change;
  const handovers = new Map<string, Fields<'handovers'>>();
  for (const period of periods) {
    const { start } = periodRange(period, at, viewer.org.timeZone);
    const origins = dealOrigins({ ...viewer, db, now: new Date(at) }, start).where('id', 'in', [...deals.keys()]);
    for (const { id, firstOwnerId, origin, earlier } of await origins.execute()) {
      const { ownerId, amount, createdAt } = deals.get(id) as Row<'deals'>;
      const handover = handovers.get(id) ?? { dealId: id, userId: ownerId, amount };
      handovers.set(id, handover);
      if (firstOwnerId !== ownerId) continue;
      if (origin === 'new') handover.madeAt = createdAt;
      if (origin === 'opening') handover[`${period}Opening`] = fromMinorUnits(earlier, viewer.org.currency);
    }
  }
  for (const handover of handovers.values()) await change.insert('handovers', timeOrderedId(), handover);
}

/** Notes each deal that a change took from its owner. It reads the change's own history, so that is written first. */
export async function recordHandovers(change: Change) {
  const deals = [...change.writes.values()].flatMap(({ table, before, after }) =>
    table === 'deals' && before && before.ownerId !== after.ownerId ? [before as Row<'deals'>] : [],
  );
  while (deals.length > 0)
    await record(change, new Map(deals.splice(0, DEALS_PER_QUERY).map((deal) => [deal.id, deal])));
}
