import type { Position } from '@sales-crm/core/location/schema';
import { t } from '../i18n/i18n';

export const FIX_TIMEOUT_MS = 20_000;
export const SAMPLE_EVERY_MS = 30_000;

export type PositionProblem = 'denied' | 'servicesOff' | 'noFix';

export class PositionError extends Error {
  constructor(readonly problem: PositionProblem) {
    super(t(`location.problems.${problem}`));
  }
}

/** What expo-location and the browser both report. */
interface Fix {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export const positionFrom = ({ coords: { latitude, longitude, accuracy }, timestamp }: Fix): Position => ({
  lat: latitude,
  lng: longitude,
  // iOS marks an accuracy that it does not know with a negative number.
  accuracyM: accuracy === null || accuracy < 0 ? null : Math.ceil(accuracy),
  at: new Date(timestamp).toISOString(),
});
