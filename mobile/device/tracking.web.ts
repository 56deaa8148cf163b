import type { Position } from '@sales-crm/core/location/schema';
import type { Permission } from './alertTypes';
import { SAMPLE_EVERY_MS } from './fixes';
import { currentPosition } from './position';

const PERMISSIONS = { granted: 'granted', prompt: 'askable', denied: 'denied' } as const;

let takeSamples: (samples: Position[]) => Promise<void>;
let timer: ReturnType<typeof setInterval> | undefined;

export const locationPermission = async (): Promise<Permission> =>
  PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];

/** A browser asks only when a position is wanted. The answer shows in the permission. */
export async function askForLocation() {
  await currentPosition().catch(() => {});
}

/** The app draws its own notice under every screen. */
export const canShowTracking = async () => true;

export function onSamples(handler: typeof takeSamples) {
  takeSamples = handler;
}

// A missed fix is made up for by the next.
const sample = () =>
  currentPosition().then(
    (position) => takeSamples([position]),
    () => {},
  );

export async function startSampling() {
  if (timer) return;
  timer = setInterval(sample, SAMPLE_EVERY_MS);
  await sample();
}

export async function stopSampling() {
  clearInterval(timer);
  timer = undefined;
}
