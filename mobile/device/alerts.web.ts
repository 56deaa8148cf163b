import { dotted } from '../i18n/format';
import { showNotice } from '../store/toasts';
import type { Alert, AlertTapHandler, Permission, TimedAlert } from './alertTypes';

/** A longer delay overflows, and fires at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let tapHandler: AlertTapHandler | null = null;

// Safari on iOS has no notifications for a page in a tab.
export const alertPermission = async (): Promise<Permission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';

export async function askForAlerts() {
  await Notification.requestPermission();
}

/** Always in the page and, where allowed, as the system's notification too. */
export async function showAlert({ id, title, body, data }: Alert) {
  const open = () => tapHandler?.(id, data);
  showNotice(dotted(title, body), open);
  if ((await alertPermission()) !== 'granted') return;
  try {
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => (window.focus(), shown.close(), open());
  } catch (error) {
    // Chrome on Android allows them only from a service worker.
    if (!(error instanceof TypeError)) throw error;
  }
}

/** A page cannot schedule a notification, so these are timers that last while it is open. */
export async function scheduleAlerts(alerts: TimedAlert[]) {
  for (const [id, timer] of timers) {
    if (alerts.some((alert) => alert.id === id)) continue;
    clearTimeout(timer);
    timers.delete(id);
  }
  for (const alert of alerts) {
    const delay = alert.fireAt - Date.now();
    if (timers.has(alert.id) || delay <= 0 || delay > LONGEST_TIMEOUT_MS) continue;
    timers.set(alert.id, setTimeout(showAlert, delay, alert));
  }
}

export const clearAlerts = () => scheduleAlerts([]);

export function onAlertTap(handler: AlertTapHandler) {
  tapHandler = handler;
  return () => void (tapHandler = null);
}
