import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const EXTENSION = /\s*(?:ext\.?|x|#|,|;).*$/i;
const SIGNIFICANT_DIGITS = 9;

function parseInternational(phone: string) {
  const international = phone.replace(/^\s*00/, '+');
  return international.includes('+') ? parsePhoneNumberFromString(international) : undefined;
}

// Parsing is a tenth of what a write costs, and each write asks twice: for the key and for the search text.
let lastParsed = { phone: '', digits: '' };

function phoneDigits(phone: string) {
  if (phone === lastParsed.phone) return lastParsed.digits;
  const digits = (parseInternational(phone)?.number ?? phone.replace(EXTENSION, '')).replace(/\D/g, '');
  lastParsed = { phone, digits };
  return digits;
}

/** What two phone numbers must share to count as the same, with or without a country code. */
export function phoneKey(phone: string | null) {
  const key = phone ? phoneDigits(phone).replace(/^0+/, '').slice(-SIGNIFICANT_DIGITS) : '';
  return key.length >= 6 ? key : null;
}

/** A phone number as a `search` column holds it. */
export const phoneSearchText = (phone: string | null) => phone && phoneDigits(phone);

/** The digits to look for. A whole number loses its country code and trunk prefix, as it may be stored with either. */
export function phoneSearchTerm(typed: string) {
  const parsed = parseInternational(typed);
  if (parsed?.isPossible()) return parsed.nationalNumber;
  const digits = parsed?.number.slice(1) ?? typed.replace(/\D/g, '');
  return digits.length > 4 ? digits.replace(/^0{1,2}/, '') : digits;
}
