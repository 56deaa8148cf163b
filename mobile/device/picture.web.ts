import { getDocumentAsync } from 'expo-document-picker';

export const pickPicture = async (types: string[]) =>
  (await getDocumentAsync({ type: types, base64: true })).assets?.[0]?.base64 ?? null;
