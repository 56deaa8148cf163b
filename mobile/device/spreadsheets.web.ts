import { getDocumentAsync } from 'expo-document-picker';

export async function pickSpreadsheet() {
  const file = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', '.xlsx'], base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
}

export async function offerCsv(name: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The download has begun by then.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
