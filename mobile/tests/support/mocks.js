jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
// Android's date and time dialogs are native modules, which the preset lacks.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => void entries.set(key, value),
    deleteItemAsync: async (key) => void entries.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const { randomUUID, randomFillSync } = require('node:crypto');
  return { randomUUID, getRandomValues: randomFillSync };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(70),
  };
});

// Real SQLite behind expo-sqlite's async API.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const sqlite = new (require('better-sqlite3'))(':memory:');
    return {
      execAsync: async (sql) => void sqlite.exec(sql),
      closeAsync: async () => void sqlite.close(),
      async prepareAsync(sql) {
        const statement = sqlite.prepare(sql);
        return {
          async finalizeAsync() {},
          async executeAsync(parameters) {
            const rows = statement.reader ? statement.all(parameters) : (statement.run(parameters), []);
            return { getAllAsync: async () => rows.map((row) => ({ ...row })) };
          },
        };
      },
    };
  },
}));
