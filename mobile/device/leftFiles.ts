import { Paths } from 'expo-file-system';

/** What was shared, and the folders in which expo-print and expo-document-picker keep their copies. */
const HOLDS_RECORDS = /\.(pdf|csv)$|^(Print|DocumentPicker)$/;

/** Deletes the files that sharing and importing left in the app's cache. */
export function forgetFiles() {
  for (const entry of Paths.cache.list()) if (HOLDS_RECORDS.test(entry.name)) entry.delete();
}
