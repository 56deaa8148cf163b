import { expect, test } from 'vitest';
import { actionNames } from './actions';
import { simulate } from './simulate';

const FAULTS = ['lost request', 'lost reply', 'late request', 'repeat', 'restart in mid-sync', 'wrong clock', 'wipe'];
const FATES = ['edit stands', 'edit is in history', 'edit failed'];

test('every phone ends with exactly what its user may see, and every edit is accounted for', async () => {
  const counts = await simulate(1, 40);
  expect(Object.keys(counts)).toEqual(expect.arrayContaining([...actionNames, ...FAULTS, ...FATES]));
}, 300_000);

test('the simulation fails when removals are taken out', async () => {
  await expect(simulate(1, 40, 'removals')).rejects.toThrow('Leaked');
});

test('the simulation fails when repeat detection is taken out', async () => {
  await expect(simulate(1, 40, 'repeat detection')).rejects.toThrow('Applied twice');
});
