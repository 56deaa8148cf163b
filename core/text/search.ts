import { phoneSearchTerm } from './phone';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

const withoutAccents = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßøłđæœıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Text without case, accents or extra spacing. */
export function fold(text: string) {
  const lower = /[^ -~]/.test(text) ? withoutAccents(text) : text.toLowerCase();
  return lower.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** What two names must share to count as the same; also their sort order. */
export const nameKey = (name: string) => fold(name).replace(/ /g, '');

export const emailKey = (email: string | null) => email?.trim().toLowerCase() || null;

/** The value of a `search` column. */
export const searchText = (...parts: (string | null)[]) => fold(parts.filter(Boolean).join(' '));

const MAX_TERMS = 8;

/** The words of a search, each with the spellings that satisfy it. A phone number is one word. */
export function searchTerms(typed: string): string[][] {
  const folded = fold(typed);
  const digits = folded.replace(/\D/g, '');
  const isPhoneNumber = /^[\d\s+()./-]+$/.test(folded) && digits.length >= 3;
  if (isPhoneNumber) return [[folded, phoneSearchTerm(folded)]];
  return folded
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_TERMS)
    .map((word) => [word]);
}
