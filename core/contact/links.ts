import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Links that hand over to the phone's own apps. Whatever a user typed is encoded, so it cannot add a part to one. */

export type LinkStyle = 'ios' | 'android' | 'web';

export interface Place {
  address: string | null;
  lat: number | null;
  lng: number | null;
}

const NUMBER_AND_EXTENSION = /^([\d\s+()./\-‐-―]+?)(?:\s*(?:ext\.?|extension|x|#|,+|;(?:ext=)?)\s*(\d+))?$/i;
// Phones' address books wrap numbers in marks that set the writing direction.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function dialled(phone: string) {
  const typed = phone.replace(DIRECTION_MARKS, '').trim();
  const [, written, extension] = NUMBER_AND_EXTENSION.exec(typed) ?? [];
  if (!written) return { number: encodeURIComponent(typed).replace(/^%2B/, '+') };
  const parsed = written.includes('+') ? parsePhoneNumberFromString(written) : undefined;
  return { number: parsed?.number ?? written.replace(/[^\d+]/g, ''), extension };
}

/** A comma makes the dialler pause before the extension. */
export function callLink(phone: string) {
  const { number, extension } = dialled(phone);
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

export function textLink(phone: string, body: string, style: LinkStyle) {
  const query = body && `${style === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
  return `sms:${dialled(phone).number}${query}`;
}

export function emailLink(email: string, subject: string, body: string) {
  const query = Object.entries({ subject: subject.replace(/\s+/g, ' '), body: body.replace(/\r\n?|\n/g, '\r\n') })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}${query && `?${query}`}`;
}

/** A saved position beats the address, which a maps app may misread. */
export function directionsLink({ address, lat, lng }: Place, style: LinkStyle) {
  const destination = lat !== null && lng !== null ? `${lat},${lng}` : encodeURIComponent(address ?? '');
  return {
    ios: `maps://?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    web: `https://www.openstreetmap.org/search?query=${destination}`,
  }[style];
}
