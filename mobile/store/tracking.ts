import { duePings, isTrackingAgreed } from '@sales-crm/core/location/rules';
import { PINGS_PER_REQUEST, type Ping, type Position } from '@sales-crm/core/location/schema';
import { ApiError } from '../data/Api';
import { canShowTracking, onSamples, stopSampling } from '../device/tracking';
import { inBackground } from './background';
import { newId } from './edits';
import { useViewer } from './hooks';
import { defineNote } from './notes';
import { usePermissions } from './permissions';
import { reduxStore } from './store';
import { currentWorkspace } from './workspace';

/** About a week without a signal. Beyond it the oldest go. */
const QUEUE_LIMIT = 2000;

// Apart from the outbox, so that pings neither count as waiting edits nor hold any up.
const trail = defineNote<{ last: Position | null; unsent: Ping[] }>('pings', { last: null, unsent: [] });

export const forgetPings = () => trail.update(() => ({ last: null, unsent: [] }));

export async function uploadPings() {
  const { api, store, loop } = currentWorkspace();
  const pings = (await trail.read()).unsent.slice(0, PINGS_PER_REQUEST);
  // The server would refuse them while her consent still waits in the outbox.
  if (pings.length === 0 || reduxStore.getState().sync.marks[store.viewer?.user.id ?? ''] === 'waiting') return;
  try {
    await api.request({ method: 'POST', url: '/location-pings', data: { pings } });
  } catch (error) {
    if (!(error instanceof ApiError) || ![403, 422].includes(error.status)) throw error;
    // A phone in a pocket may not have heard that tracking has ended.
    if (error.status === 403) await loop.syncNow();
  }
  const sent = new Set(pings.map(({ id }) => id));
  await trail.update(({ last, unsent }) => ({ last, unsent: unsent.filter(({ id }) => !sent.has(id)) }));
}

async function recordSamples(samples: Position[]) {
  const { status, viewer } = reduxStore.getState().session;
  // If the app is only starting, it begins again once it knows who is signed in.
  if (status !== 'signedIn' || !viewer || !isTrackingAgreed(viewer) || !(await canShowTracking()))
    return stopSampling();
  const due = duePings((await trail.read()).last, samples);
  if (due.length === 0) return;
  // Stored first: the system gives a background task only seconds.
  await trail.update(({ unsent }) => ({
    last: due.at(-1) ?? null,
    unsent: [...unsent, ...due.map((position) => ({ ...position, id: newId() }))].slice(-QUEUE_LIMIT),
  }));
  await uploadPings();
}

onSamples((samples) => inBackground(() => recordSamples(samples)));

/** `on`, or the first condition of tracking that does not hold. Undefined until the device has answered. */
export function useSharingState() {
  const { org, user } = useViewer();
  const permissions = usePermissions();
  if (!org.trackingEnabled) return 'orgOff';
  if (!user.locationConsent) return 'notAgreed';
  if (!permissions) return undefined;
  if (permissions.location !== 'granted') return 'needsLocation';
  return permissions.canShowTracking ? 'on' : 'needsNotifications';
}
