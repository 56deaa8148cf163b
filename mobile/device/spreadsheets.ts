import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { letSheetLeave } from './presenting';

/** Null if the user chose none. Any type is offered, since Android's apps label CSV files in many ways. */
export async function pickSpreadsheet() {
  await letSheetLeave();
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
}

export async function offerCsv(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await letSheetLeave();
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name });
}
