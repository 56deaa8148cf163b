import type { Position } from '@sales-crm/core/location/schema';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { t } from '../i18n/i18n';
import { colors } from '../theme/theme';
import { permissionFrom, type Permission } from './alertTypes';
import { positionFrom, SAMPLE_EVERY_MS } from './fixes';
import { createTurns } from './inTurn';

const TASK = 'location-sharing';
const inTurn = createTurns();

/** By this run of the app. Android's service dies with the process, though its task stays registered. */
let isStarted = false;

export const locationPermission = async (): Promise<Permission> =>
  (await Location.hasServicesEnabledAsync())
    ? permissionFrom(await Location.getForegroundPermissionsAsync())
    : 'denied';

export async function askForLocation() {
  await Location.requestForegroundPermissionsAsync();
}

/** Whether the user would see that tracking runs. Android hides the service's notification if it is not allowed. */
export async function canShowTracking() {
  if (Platform.OS !== 'android') return true;
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  const channels = await Notifications.getNotificationChannelsAsync();
  return !channels.some(
    ({ id, importance }) => id.endsWith(TASK) && importance === Notifications.AndroidImportance.NONE,
  );
}

/** Must be called as the bundle loads: the system may start the task with no screen. */
export function onSamples(handler: (samples: Position[]) => Promise<void>) {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (!error) await handler(data.locations.map(positionFrom));
  });
}

/** Does nothing in the background, where Android refuses to start the service. */
export const startSampling = () =>
  inTurn(async () => {
    if (isStarted || AppState.currentState === 'background') return;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Balanced,
      // Android would need both the time and the distance to pass, and iOS ignores the time, so core picks the pings.
      timeInterval: SAMPLE_EVERY_MS,
      distanceInterval: 0,
      deferredUpdatesInterval: SAMPLE_EVERY_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('location.serviceTitle'),
        notificationBody: t('location.serviceBody'),
        notificationColor: colors.brand,
        killServiceOnDestroy: true,
      },
    });
    isStarted = true;
  });

export const stopSampling = () =>
  inTurn(async () => {
    isStarted = false;
    // Stopping a task that is not registered throws.
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  });
