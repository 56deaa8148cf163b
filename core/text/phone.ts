import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const EXTENSION = /\s*(?:ext\.?|x|#|,|;).*$/i;
const SIGNIFICANT_DIGITS = 9;

function phoneDigits(phone: string) {
  const international = phone.replace(/^\s*00/, '+');
  const parsed = international.includes('+') ? parsePhoneNumberFromString(international) : undefined;
  return (parsed?.number ?? phone.replace(EXTENSION, '')).replace(/\D/g, '');
}

/** What two phone numbers must share to count as the same, with or without a country code. */
export function phoneKey(phone: string | null) {
  const key = phone ? phoneDigits(phone).replace(/^0+/, '').slice(-SIGNIFICANT_DIGITS) : '';
  return key.length >= 6 ? key : null;
}

/** A phone number as a `search` column holds it. */
export const phoneSearchText = (phone: string | null) => phone && phoneDigits(phone);
