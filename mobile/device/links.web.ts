import type { LinkStyle } from '@sales-crm/core/contact/links';

export const linkStyle: LinkStyle = 'web';

// expo-linking would load a map or a webmail page in place of the app.
export async function openLink(url: string) {
  window.open(url, /^(tel|sms):/.test(url) ? '_self' : '_blank', 'noopener,noreferrer');
}
