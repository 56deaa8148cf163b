import { expect, test } from 'vitest';
import { mergeInbox } from './inbox';

const push = (id: string, createdAt = id) => ({ id, createdAt, title: id, body: '', data: {} });

test('a poll adds what is new, acknowledges what was read here and notices what was read elsewhere', () => {
  const inbox = [
    { ...push('3'), isRead: false },
    { ...push('2'), isRead: true },
    { ...push('1'), isRead: false },
  ];
  const { entries, arrived, toAcknowledge } = mergeInbox(inbox, [push('2'), push('3'), push('4')]);
  expect(entries.map(({ id, isRead }) => [id, isRead])).toEqual([
    ['4', false],
    ['3', false],
    ['2', true],
    ['1', true],
  ]);
  expect([arrived, toAcknowledge]).toEqual([[push('4')], ['2']]);
});

test('a full inbox never lets a queued message arrive twice', () => {
  const read = Array.from({ length: 200 }, (_, index) => ({ ...push(`new ${index}`), isRead: true }));
  const first = mergeInbox(read, [push('old', '0')]);
  expect(first.arrived).toHaveLength(1);
  expect(mergeInbox(first.entries, [push('old', '0')]).arrived).toEqual([]);
});
