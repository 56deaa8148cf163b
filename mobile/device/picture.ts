import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { letSheetLeave } from './presenting';

/** A picture that the user chooses, as a data address. Null if she chooses none. */
export async function pickPicture(types: string[]) {
  await letSheetLeave();
  const asset = (await getDocumentAsync({ type: types })).assets?.[0];
  return asset ? `data:${asset.mimeType};base64,${await new File(asset.uri).base64()}` : null;
}
