import { z } from 'zod';
import { phoneKey, phoneSearchText } from '../text/phone';
import { emailKey, searchTerms, searchText } from '../text/search';
import { leadInput } from './schema';

/** An entry of the phone's address book. */
export interface PhoneContact {
  id: string;
  name: string;
  company: string;
  jobTitle: string;
  phones: string[];
  emails: string[];
}

/** Android names an entry that has no name after its company, number or e-mail. */
const personOf = ({ name, company, phones, emails }: PhoneContact) =>
  [company, ...phones, ...emails].includes(name) ? '' : name;

export const searchableContacts = (contacts: PhoneContact[]) =>
  contacts
    .map((contact) => ({ ...contact, name: personOf(contact) }))
    .filter(({ name, company }) => name || company)
    .map((contact) => ({
      ...contact,
      search: searchText(contact.name, contact.company, ...contact.emails, ...contact.phones.map(phoneSearchText)),
    }))
    .sort((a, b) => (a.search < b.search ? -1 : 1));

export function matchingContacts<Contact extends { search: string }>(contacts: Contact[], typed: string) {
  const terms = searchTerms(typed);
  return contacts.filter(({ search }) => terms.every((spellings) => spellings.some((term) => search.includes(term))));
}

/** A lead holds one number and one e-mail. Further ones, and any that a lead cannot hold, are kept in its notes. */
export function leadFromContact({ name, company, jobTitle, phones, emails }: PhoneContact) {
  const fits = (field: 'contactName' | 'phone' | 'email' | 'jobTitle') => (value: string) =>
    leadInput.shape[field].safeParse(value).success;
  const phone = phones.find(fits('phone')) ?? null;
  const email = emails.find(fits('email')) ?? null;
  const title = [jobTitle].find(fits('jobTitle')) ?? null;
  const contactName = [name].find(fits('contactName')) ?? '';
  const held = ['', contactName, phone, email, title];
  const rest = [name, ...phones, ...emails, jobTitle].filter((value) => !held.includes(value));
  return { company, contactName, jobTitle: title, phone, email, notes: rest.join('\n') };
}

const keysOf = ({ phones, emails }: PhoneContact) => [...phones.map(phoneKey), ...emails.map(emailKey)].filter(Boolean);

/** The ids of those that share a number or an e-mail with an earlier one, as one person in two accounts does. */
export function pickedTwice(contacts: PhoneContact[]) {
  const keys = contacts.map(keysOf);
  const isRepeat = (index: number) =>
    keys.slice(0, index).some((earlier) => earlier.some((key) => keys[index]?.includes(key)));
  return contacts.filter((_, index) => isRepeat(index)).map(({ id }) => id);
}

export const importInput = z.object({ source: leadInput.shape.source, leads: z.array(leadInput) });
