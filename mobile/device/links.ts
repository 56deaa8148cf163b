import type { LinkStyle } from '@sales-crm/core/contact/links';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export const linkStyle: LinkStyle = Platform.OS === 'ios' ? 'ios' : 'android';

/** Hands a link to the app that takes it. Throws if there is none, or if iOS's own question is declined. */
export async function openLink(url: string) {
  await openURL(url);
}
