import { randomUUID } from 'node:crypto';
import { filterOfKind, listDeals, summarisePipeline } from '@sales-crm/core/deals/queries';
import { risks } from '@sales-crm/core/deals/risk';
import { liveStages } from '@sales-crm/core/deals/stageMoves';
import { periods } from '@sales-crm/core/time/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Generator, times } from '../../bench/generator';
import { pipelineOf } from '../support/pipeline';
import { sharedServer } from '../support/sharedServer';
import { storeOnServer } from '../support/storeOnServer';

const server = await sharedServer();
const TIMEOUT_MS = 120_000;
const STAGE_NAMES = ['Prospect', 'Qualified', 'Proposal', 'Negotiation', 'Won', 'Lost'];

const readingOf = ({ store }) => ({ ...store.viewer, db: store.db, now: store.now() });
const list = (phone, filter) => listDeals(readingOf(phone), filter, { limit: 1000, offset: 0 });
const edit = ({ store }, table, id, payload) => store.save([{ table, id, payload }]);
const cents = (amount) => BigInt(amount.replace('.', ''));

test(
  'under any filter the header equals the sum of its open columns, to the cent',
  { timeout: TIMEOUT_MS },
  async () => {
    const firm = await server.firm();
    const { stage, account } = await pipelineOf(firm);
    const owners = [firm.rep.id, firm.colleague.id, firm.manager.id];
    const generator = new Generator(6);
    await firm.manager.saveAll(
      times(200, () => generator.deal(account.id, generator.pick(Object.values(stage)), generator.pick(owners))),
    );
    const phone = await storeOnServer(firm.manager);
    const filters = fc.record(
      {
        search: fc.constantFrom('order', 'tools', 'marine', 'acme 1', 'nothing'),
        ownerIds: fc.subarray(owners),
        risk: fc.constantFrom('any', ...risks),
        closing: fc.constantFrom(...periods),
      },
      { requiredKeys: [] },
    );
    const totals = new Set();
    await fc.assert(
      fc.asyncProperty(filters, async (filter) => {
        const summary = await summarisePipeline(readingOf(phone), filter);
        let [total, hundredths] = [0n, 0n];
        for (const column of summary.columns) {
          const { id, kind, probabilityPct } = column.stage;
          const cards = await list(phone, { ...filterOfKind(filter, kind), stageId: id });
          const sum = cards.reduce((sum, { amount }) => sum + cents(amount), 0n);
          expect([column.count, cents(column.total)]).toEqual([cards.length, sum]);
          if (kind === 'open') [total, hundredths] = [total + sum, hundredths + sum * BigInt(probabilityPct)];
        }
        expect([cents(summary.total), cents(summary.weighted)]).toEqual([total, (hundredths + 50n) / 100n]);
        totals.add(total);
      }),
      { seed: 6, numRuns: 100 },
    );
    expect(totals.size).toBeGreaterThan(10);
  },
);

test(
  'closedAt and lostReason agree with the stage after any moves from two offline phones',
  { timeout: TIMEOUT_MS },
  async () => {
    const firm = await server.firm();
    const { stage, addDeal, stored } = await pipelineOf(firm);
    const phones = [await storeOnServer(firm.rep), await storeOnServer(firm.manager)];
    const standing = ({ stageId, closedAt, lostReason }) => ({ stageId, closedAt, lostReason });
    const expectAgreement = ({ stageId, closedAt, lostReason }) =>
      expect({ closed: closedAt !== null, hasReason: lostReason !== null }).toEqual({
        closed: stageId === stage.Won || stageId === stage.Lost,
        hasReason: stageId === stage.Lost,
      });
    const step = fc.record({
      phone: fc.constantFrom(0, 1),
      to: fc.constantFrom(...STAGE_NAMES, 'Won', 'Lost'),
      reason: fc.constantFrom('Price', 'Timing'),
      then: fc.constantFrom('wait', 'wait', 'undo', 'sync'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 8 }), async (steps) => {
        const deal = await addDeal(randomUUID(), 'Proposal');
        const heldBy = async (phone) => (await list(phone, {})).find(({ id }) => id === deal.id);
        for (const phone of phones) await phone.sync();
        for (const { to, reason, then, ...step } of steps) {
          const phone = phones[step.phone];
          const before = await heldBy(phone);
          await edit(phone, 'deals', deal.id, { stageId: stage[to], lostReason: reason });
          if (then === 'undo' && before.stageId !== stage[to]) {
            await edit(phone, 'deals', deal.id, { undoMoveTo: stage[to] });
            expect(await heldBy(phone)).toEqual(before);
          }
          if (then === 'sync') await phone.sync();
          expectAgreement(await heldBy(phone));
        }
        for (const phone of [...phones, ...phones]) await phone.sync();
        const settled = await stored(deal);
        expectAgreement(settled);
        for (const phone of phones) {
          expect(await phone.store.unsent()).toEqual([]);
          expect(standing(await heldBy(phone))).toEqual(standing(settled));
        }
      }),
      { seed: 6, numRuns: 25 },
    );
  },
);

test(
  'removing a stage that an offline phone is moving a deal into loses no deal',
  { timeout: TIMEOUT_MS },
  async () => {
    const firm = await server.firm();
    const { stage, addDeal } = await pipelineOf(firm);
    const deals = await Promise.all(times(4, (index) => addDeal(`Deal ${index}`, 'Prospect')));
    const [rep, admin] = [await storeOnServer(firm.rep), await storeOnServer(firm.admin)];
    const plan = fc.record({
      moves: fc.array(fc.tuple(fc.nat(3), fc.nat(2)), { minLength: 1, maxLength: 5 }),
      removals: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      isRemovedFirst: fc.boolean(),
      isRepSyncedFirst: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(plan, async ({ moves, removals, isRemovedFirst, isRepSyncedFirst }) => {
        const doomed = await Promise.all(times(3, () => firm.admin.save('stages', { name: randomUUID() })));
        for (const phone of [rep, admin]) await phone.sync();
        const move = async () => {
          for (const [deal, to] of moves) await edit(rep, 'deals', deals[deal].id, { stageId: doomed[to].id });
        };
        // Each stage goes into the next one to be removed, and the last into Negotiation.
        const remove = async () => {
          for (const [turn, index] of removals.entries()) {
            const replacedById = doomed[removals[turn + 1]]?.id ?? stage.Negotiation;
            await edit(admin, 'stages', doomed[index].id, { replacedById });
          }
        };
        for (const act of isRemovedFirst ? [remove, move] : [move, remove]) await act();
        for (const phone of isRepSyncedFirst ? [rep, admin, rep] : [admin, rep, admin]) await phone.sync();
        for (const phone of [rep, admin]) {
          expect(await phone.store.unsent()).toEqual([]);
          expect(liveStages(phone.store.viewer).map(({ name }) => name)).toEqual(STAGE_NAMES);
          const shown = new Map((await list(phone, {})).map(({ id, stageId }) => [id, stageId]));
          expect(shown.size).toBe(deals.length);
          for (const [deal] of moves) expect(shown.get(deals[deal].id)).toBe(stage.Negotiation);
        }
        for (const { id } of deals) await edit(rep, 'deals', id, { stageId: stage.Prospect });
      }),
      { seed: 6, numRuns: 12 },
    );
  },
);
