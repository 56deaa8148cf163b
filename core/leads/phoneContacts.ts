import { z } from 'zod';
import { phoneSearchText } from '../text/phone';
import { searchTerms, searchText } from '../text/search';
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

export const searchableContacts = (contacts: PhoneContact[]) =>
  contacts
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
  const fits = (field: 'phone' | 'email' | 'jobTitle') => (value: string) =>
    leadInput.shape[field].safeParse(value).success;
  const phone = phones.find(fits('phone')) ?? null;
  const email = emails.find(fits('email')) ?? null;
  const title = [jobTitle].find(fits('jobTitle')) ?? null;
  const rest = [...phones, ...emails, jobTitle].filter((value) => ![phone, email, title].includes(value));
  return { company, contactName: name, jobTitle: title, phone, email, notes: rest.join('\n') };
}

export const importInput = z.object({ source: leadInput.shape.source, leads: z.array(leadInput) });
