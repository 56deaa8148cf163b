import { expect, test } from 'vitest';
import { daysAgo } from '../../demo/firm';
import { pipelineOf } from '../support/pipeline';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

async function setUp() {
  const firm = await server.firm();
  return { ...firm, ...(await pipelineOf(firm)) };
}

test('only an admin changes stages', async () => {
  const { manager, stage } = await setUp();
  await expect(manager.save('stages', { name: 'Demo' })).rejects.toThrow('Only an admin');
  await expect(manager.save('stages', { replacedById: stage.Qualified }, stage.Prospect)).rejects.toThrow(
    'Only an admin',
  );
});

test('a new stage goes after the last of its kind', async () => {
  const { admin } = await setUp();
  await admin.save('stages', { name: 'Contract', probabilityPct: 90 });
  await admin.save('stages', { name: 'Renewed', kind: 'won', probabilityPct: 5 });
  const stages = (await admin.all('stages')).sort((a, b) => a.order - b.order);
  expect(stages.slice(3).map(({ name, probabilityPct }) => `${name} ${probabilityPct}`)).toEqual([
    'Negotiation 80',
    'Contract 90',
    'Won 100',
    'Renewed 100',
    'Lost 0',
  ]);
});

test.each([
  [{ name: ' proposal ' }, 'already a stage called'],
  [{ name: '' }, 'Name required'],
  [{ probabilityPct: 101 }, 'Probability must be a whole number from 0 to 100'],
  [{ probabilityPct: 12.5 }, 'Probability must be a whole number from 0 to 100'],
  [{ idleDays: 0 }, 'Idle days must be a whole number from 1 to 999'],
])('a stage cannot be given %j', async (fields, reason) => {
  const { admin, stage } = await setUp();
  await expect(admin.save('stages', fields, stage.Prospect)).rejects.toThrow(reason);
});

test('one stage of each kind always remains', async () => {
  const { admin, stage } = await setUp();
  await expect(admin.remove('stages', stage.Won)).rejects.toThrow('the only won stage');
  await expect(admin.save('stages', { kind: 'open' }, stage.Lost)).rejects.toThrow('the only lost stage');
  for (const name of ['Prospect', 'Qualified', 'Proposal']) await admin.remove('stages', stage[name]);
  await expect(admin.remove('stages', stage.Negotiation)).rejects.toThrow('the only open stage');
});

test('a used stage’s kind is fixed, even once its deals have left', async () => {
  const { admin, rep, stage, addDeal } = await setUp();
  await rep.save('deals', { stageId: stage.Qualified }, (await addDeal('Line upgrade', 'Prospect')).id);
  for (const name of ['Prospect', 'Qualified']) {
    await expect(admin.save('stages', { kind: 'won' }, stage[name])).rejects.toThrow('its kind cannot change');
  }
  expect(await admin.save('stages', { kind: 'won' }, stage.Negotiation)).toMatchObject({ probabilityPct: 100 });
});

test('a stage that holds deals is removed only by choosing where they go, and history keeps its name', async () => {
  const { admin, rep, stage, addDeal, stored } = await setUp();
  const deal = await addDeal('Line upgrade', 'Proposal', { updatedAt: daysAgo(9) });
  const deleted = await addDeal('Mistake', 'Proposal');
  await rep.remove('deals', deleted.id);
  await expect(admin.remove('stages', stage.Proposal)).rejects.toThrow('Choose the stage they go to');
  for (const name of ['Proposal', 'Won']) {
    await expect(admin.save('stages', { replacedById: stage[name] }, stage.Proposal)).rejects.toThrow(
      'another open stage',
    );
  }
  await admin.save('stages', { replacedById: stage.Negotiation }, stage.Proposal);
  expect(await stored(deal)).toMatchObject({ stageId: stage.Negotiation, stageEnteredAt: deal.stageEnteredAt });
  expect(await stored(deleted)).toMatchObject({ stageId: stage.Negotiation });
  const entry = (await rep.all('stageChanges')).find(({ dealId }) => dealId === deal.id);
  expect((await rep.all('stages')).find(({ id }) => id === entry.toStageId)).toMatchObject({
    name: 'Proposal',
    deletedAt: expect.any(String),
  });
});

test('a deal won offline stays won when its stage is removed before the phone syncs', async () => {
  const { admin, rep, stage, addDeal } = await setUp();
  const deal = await addDeal('Line upgrade', 'Proposal', { updatedAt: daysAgo(9) });
  await admin.save('stages', { replacedById: stage.Qualified }, stage.Proposal);
  const won = await rep.save('deals', { stageId: stage.Won, updatedAt: daysAgo(1) }, deal.id);
  expect(won.stageId).toBe(stage.Won);
});

test('a deal lost into a stage that was deleted meanwhile is still lost', async () => {
  const { admin, rep, stage, addDeal } = await setUp();
  const dormant = await admin.save('stages', { name: 'Dormant', kind: 'lost' });
  await admin.remove('stages', dormant.id);
  const deal = await addDeal('Line upgrade', 'Proposal');
  const lost = await rep.save('deals', { stageId: dormant.id, lostReason: 'Silence' }, deal.id);
  expect(lost).toMatchObject({ stageId: stage.Lost, lostReason: 'Silence' });
});
