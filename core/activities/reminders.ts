import type { Reading } from '../database/reading';
import { listReminding } from './queries';

/** iOS keeps 64 scheduled notifications and drops the rest without a word. */
const SCHEDULED_LIMIT = 60;

export const reminderTime = (dueAt: string, remindMin: number) => Date.parse(dueAt) - remindMin * 60_000;

/** The user's soonest reminders that are still to fire, each with its time in milliseconds. */
export async function upcomingReminders(reading: Reading) {
  const items = await listReminding(reading, reading.now.toISOString());
  return items
    .map((item) => ({ ...item, fireAt: reminderTime(item.dueAt, item.remindMin) }))
    .filter(({ fireAt }) => fireAt > reading.now.getTime())
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, SCHEDULED_LIMIT);
}
