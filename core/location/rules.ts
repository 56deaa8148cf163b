import type { Viewer } from '../team/directory';
import type { Point, Position } from './schema';

export const EARTH_RADIUS_M = 6_371_008.8;
export const CHECK_IN_RADIUS_M = 300;
const POOR_ACCURACY_M = 100;

const PING_EVERY_MS = 5 * 60_000;
const PING_EVERY_M = 200;

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Along the earth's surface, by the haversine formula. */
export function metresBetween(a: Point, b: Point) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** An accuracy that the device does not know counts as poor. */
export const isPoorAccuracy = (accuracyM: number | null) => accuracyM === null || accuracyM > POOR_ACCURACY_M;

export const isTrackingAgreed = ({ org, user }: Viewer) => org.trackingEnabled && user.locationConsent;

// The gap is absolute so that a clock set back cannot silence pings.
const isPingDue = (last: Position, sample: Position) =>
  Math.abs(Date.parse(sample.at) - Date.parse(last.at)) >= PING_EVERY_MS || metresBetween(last, sample) >= PING_EVERY_M;

/** The samples that become pings: one after 5 minutes or 200 m, whichever comes first. */
export function duePings(last: Position | null, samples: Position[]) {
  const due: Position[] = [];
  for (const sample of [...samples].sort((a, b) => a.at.localeCompare(b.at))) {
    const previous = due.at(-1) ?? last;
    if (!previous || isPingDue(previous, sample)) due.push(sample);
  }
  return due;
}
