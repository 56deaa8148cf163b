import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A picture that the user chooses, as a data address. Null if she chooses none. */
export async function pickPicture(types: string[]) {
  const asset = (await getDocumentAsync({ type: types })).assets?.[0];
  return asset ? `data:${asset.mimeType};base64,${await new File(asset.uri).base64()}` : null;
}
