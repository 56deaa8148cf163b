import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Printable {
  html: string;
  /** The file's name, without its ending. */
  name: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

export async function sharePdf({ html, name, page: { width, height, margin } }: Printable) {
  // iOS takes its margins from here, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
