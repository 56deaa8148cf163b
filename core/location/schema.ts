import { z } from 'zod';
import * as inputs from '../changes/inputs';
import type { User } from '../team/directory';

export interface Point {
  lat: number;
  lng: number;
}

export interface Position extends Point {
  /** Null where the device does not say. */
  accuracyM: number | null;
  at: string;
}

export const pingInput = z.object({
  id: inputs.id('Ping id'),
  lat: inputs.latitude,
  lng: inputs.longitude,
  accuracyM: z.number().min(0).max(1e8).nullable().default(null),
  at: inputs.instant('Time'),
});

export type Ping = z.output<typeof pingInput>;

export const PINGS_PER_REQUEST = 500;
export const PING_RETENTION_DAYS = 90;

/** Where and when each user was last seen, by user id. */
export type Presence = Record<string, Pick<User, 'lastLat' | 'lastLng' | 'lastLocationAt' | 'lastSyncAt'>>;
