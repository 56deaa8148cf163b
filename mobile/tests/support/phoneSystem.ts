import { DeviceEventEmitter, Platform } from 'react-native';

/**
 * Stands in for the native halves of expo-notifications, expo-location and expo-task-manager, so that their
 * own JavaScript runs. It refuses what their native source refuses. Import it before the code under test.
 */
const mockSystem = {};
export const system = mockSystem;

export const PERMISSIONS = {
  granted: { granted: true, canAskAgain: true, status: 'granted' },
  // Android says "denied" of notifications that it has not yet asked about.
  unasked: { granted: false, canAskAgain: true, status: Platform.OS === 'android' ? 'denied' : 'undetermined' },
  denied: { granted: false, canAskAgain: false, status: 'denied' },
};

beforeEach(() => {
  Object.assign(system, {
    notifications: PERMISSIONS.granted,
    location: PERMISSIONS.granted,
    /** What the user says when asked. */
    answer: PERMISSIONS.granted,
    servicesOn: true,
    fix: new Promise(() => {}),
    channels: new Map(),
    scheduled: new Map(),
    shown: [],
    launchingTap: null,
    tasks: new Map(),
    onTaskFinished() {},
  });
});

const mockIsAndroid = Platform.OS === 'android';

function mockNative(functions) {
  return { __esModule: true, default: { addListener() {}, removeListeners() {}, ...functions } };
}

function mockAsk(permission) {
  if (!mockSystem[permission].granted && mockSystem[permission].canAskAgain) mockSystem[permission] = mockSystem.answer;
  return mockSystem[permission];
}

jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => mockNative({}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockNative({
    getPermissionsAsync: async () => mockSystem.notifications,
    requestPermissionsAsync: async () =>
      mockIsAndroid && mockSystem.channels.size === 0 ? mockSystem.notifications : mockAsk('notifications'),
  }),
);

jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockNative({
    setNotificationChannelAsync: async (id, channel) => void mockSystem.channels.set(id, { id, ...channel }),
    getNotificationChannelsAsync: async () => [...mockSystem.channels.values()],
  }),
);

jest.mock('expo-notifications/build/NotificationScheduler', () =>
  mockNative({
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (!mockIsAndroid && !mockSystem.notifications.granted) throw new Error('Notifications are not allowed');
      if (mockIsAndroid && !mockSystem.channels.has(trigger?.channelId)) throw new Error('No such channel');
      if (!mockIsAndroid && trigger?.type === 'date' && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now())
        throw new Error('Time interval must be greater than 0');
      if (trigger?.type !== 'date') mockSystem.shown.push({ identifier, content });
      else if (mockIsAndroid || mockSystem.scheduled.size < 64)
        mockSystem.scheduled.set(identifier, { identifier, content, trigger, hasAlarm: true });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...mockSystem.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => void mockSystem.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => mockSystem.scheduled.clear(),
  }),
);

jest.mock('expo-notifications/build/NotificationPresenterModule', () =>
  mockNative({ dismissAllNotificationsAsync: async () => void (mockSystem.shown = []) }),
);

jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockNative({
    getLastNotificationResponse: () => mockSystem.launchingTap,
    clearLastNotificationResponse: () => void (mockSystem.launchingTap = null),
  }),
);

jest.mock('expo-location/build/ExpoLocation', () =>
  mockNative({
    hasServicesEnabledAsync: async () => mockSystem.servicesOn,
    getForegroundPermissionsAsync: async () => mockSystem.location,
    requestForegroundPermissionsAsync: async () => mockAsk('location'),
    getCurrentPositionAsync: () => mockSystem.fix,
    async startLocationUpdatesAsync(task, options) {
      if (!mockSystem.location.granted) throw new Error('Not authorized to use location services');
      mockSystem.tasks.set(task, options);
    },
    async stopLocationUpdatesAsync(task) {
      if (!mockSystem.tasks.delete(task)) throw new Error(`Task '${task}' not found`);
    },
  }),
);

jest.mock('expo-task-manager/build/ExpoTaskManager', () =>
  mockNative({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (task) => mockSystem.tasks.has(task),
    notifyTaskFinishedAsync: async () => mockSystem.onTaskFinished(),
  }),
);

export const fixAt = (latitude, longitude, { accuracy = 10, timestamp = Date.now() } = {}) => ({
  coords: { latitude, longitude, accuracy },
  timestamp,
});

/** Hands the running location task a batch, and resolves when the task has finished. */
export const deliverFixes = (locations) =>
  new Promise((resolve) => {
    system.onTaskFinished = resolve;
    const executionInfo = { eventId: 'event', taskName: [...system.tasks.keys()][0] };
    DeviceEventEmitter.emit('TaskManager.executeTask', { data: { locations }, error: null, executionInfo });
  });

export const tapOn = (request) => ({ notification: { request } });

export const tapNotification = (request) => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn(request));
