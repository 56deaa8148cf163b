import { expect, test } from 'vitest';
import { duePings, isPoorAccuracy, metresBetween } from './rules';

const METRES_PER_DEGREE = 111_195;

const sample = (seconds: number, metresNorth = 0) => ({
  lat: metresNorth / METRES_PER_DEGREE,
  lng: 0,
  accuracyM: 10,
  at: new Date(seconds * 1000).toISOString(),
});

test('distances hold across the date line and near a pole', () => {
  expect(metresBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 0);
  expect(metresBetween({ lat: 89.999, lng: 0 }, { lat: 89.999, lng: 180 })).toBeCloseTo(222.4, 0);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 0.002 })).toBeCloseTo(111.2, 0);
});

test('a ping is due after 5 minutes or 200 m, whichever comes first', () => {
  expect(duePings(sample(0), [sample(299, 199)])).toEqual([]);
  expect(duePings(sample(0), [sample(300)])).toEqual([sample(300)]);
  expect(duePings(sample(0), [sample(30, 201)])).toEqual([sample(30, 201)]);
});

test('a batch is judged in time order, each sample against the last ping', () => {
  const batch = [sample(60, 300), sample(0), sample(30, 150), sample(90, 450)];
  expect(duePings(null, batch)).toEqual([sample(0), sample(60, 300)]);
});

test('accuracy worse than 100 m, or unknown, is poor', () => {
  expect([100, 101, null].map(isPoorAccuracy)).toEqual([false, true, true]);
});
