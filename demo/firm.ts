import { addDaysToDate, DAY_MS } from '@sales-crm/core/time/calendar';
import { Client } from './client';

export const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();
export const dateInDays = (days: number) => addDaysToDate(daysAgo(0).slice(0, 10), days);

/** An admin; a manager with two reps; and a second team of one manager and one rep. */
export async function createFirm(address: string, domain: string, details: Record<string, string> = {}) {
  const admin = await Client.register(address, { email: `admin@${domain}`, ...details });
  const manager = await admin.invite('manager', 'Sales Manager', undefined, `manager@${domain}`);
  const otherManager = await admin.invite('manager', 'Export Manager', undefined, `export-manager@${domain}`);
  return {
    admin,
    manager,
    otherManager,
    rep: await manager.invite('rep', 'Rep North', undefined, `rep@${domain}`),
    colleague: await manager.invite('rep', 'Rep South', undefined, `rep-south@${domain}`),
    outsider: await otherManager.invite('rep', 'Rep Export', undefined, `rep-export@${domain}`),
  };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;
