import { expect, test } from 'vitest';
import { nextStatuses } from './lifecycle';

test('reopening is allowed for exactly 14 × 24 hours', () => {
  const resolved = { status: 'resolved', resolvedAt: '2026-03-20T12:00:00.000Z' } as const;
  expect(nextStatuses(resolved, '2026-04-03T12:00:00.000Z')).toEqual(['closed', 'in_progress']);
  expect(nextStatuses(resolved, '2026-04-03T12:00:00.001Z')).toEqual(['closed']);
});
