import type { Reading } from '../database/reading';
import { listReminding } from './queries';

/** iOS keeps 64 scheduled notifications and drops the rest without a word. */
const SCHEDULED_LIMIT = 60;

/** Android may deliver a reminder up to an hour late, and one that is still on its way must not be cancelled. */
const LATENESS_MS = 3_600_000;

export const reminderTime = (dueAt: string, remindMin: number) => Date.parse(dueAt) - remindMin * 60_000;

/** The user's soonest reminders, and those that have only just passed. `now` is by the device, which fires them. */
export async function listReminders(reading: Reading, { now }: { now: string }) {
  const time = Date.parse(now);
  const reminders = (await listReminding(reading, new Date(time - LATENESS_MS).toISOString()))
    .map((item) => ({ ...item, fireAt: reminderTime(item.dueAt, item.remindMin) }))
    .sort((a, b) => a.fireAt - b.fireAt);
  return [
    ...reminders.filter(({ fireAt }) => fireAt <= time && fireAt > time - LATENESS_MS),
    ...reminders.filter(({ fireAt }) => fireAt > time).slice(0, SCHEDULED_LIMIT),
  ];
}

export type Reminder = Awaited<ReturnType<typeof listReminders>>[number];
