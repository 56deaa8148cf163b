import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { t } from '../i18n/i18n';
import { permissionFrom, type Alert, type AlertTapHandler, type TimedAlert } from './alertTypes';
import { createTurns } from './inTurn';

const channelId = 'alerts';
const inTurn = createTurns();

/** iOS rounds a time down to the second and throws if that has passed. */
const LEAST_NOTICE_MS = 2000;

/**
 * The alerts scheduled since the app last came to the front. Android goes on listing an alert whose alarm a force stop
 * has removed, and makes an alarm exact only if it is set after the user has allowed that, so each is set again.
 */
const armed = new Set<string>();
AppState.addEventListener('change', (state) => state === 'active' && armed.clear());

// Android shows no banner for a silent notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const alertPermission = async () => permissionFrom(await Notifications.getPermissionsAsync());

export async function askForAlerts() {
  // Android asks nothing until the app has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

async function submit({ id, title, body, data }: Alert, trigger: Notifications.NotificationTriggerInput) {
  // iOS refuses one that is not allowed.
  if ((await alertPermission()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export const showAlert = (alert: Alert) => submit(alert, Platform.OS === 'android' ? { channelId } : null);

/** Makes these the scheduled alerts. One whose time has passed is neither added nor cancelled. */
export const scheduleAlerts = (alerts: TimedAlert[]) =>
  inTurn(async () => {
    const held = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    for (const id of held) {
      if (!alerts.some((alert) => alert.id === id)) await Notifications.cancelScheduledNotificationAsync(id);
    }
    for (const alert of alerts) {
      if ((held.includes(alert.id) && armed.has(alert.id)) || alert.fireAt < Date.now() + LEAST_NOTICE_MS) continue;
      armed.add(alert.id);
      await submit(alert, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: alert.fireAt, channelId });
    }
  });

/** Cancels what is scheduled and removes what is shown. */
export const clearAlerts = () =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });

/** Also reports the tap that launched the app. Returns how to stop. */
export function onAlertTap(handler: AlertTapHandler) {
  function take({ notification: { request } }: Notifications.NotificationResponse) {
    // Left in place, it would be taken for a launching tap after the next sign-in.
    Notifications.clearLastNotificationResponse();
    handler(request.identifier, request.content.data ?? {});
  }
  const launching = Notifications.getLastNotificationResponse();
  if (launching) take(launching);
  const listening = Notifications.addNotificationResponseReceivedListener(take);
  return () => listening.remove();
}
