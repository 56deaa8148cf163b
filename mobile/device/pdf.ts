import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { letSheetLeave } from './presenting';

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
  // Left to itself, Android would print at the text size that the user reads the phone in.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await letSheetLeave();
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
