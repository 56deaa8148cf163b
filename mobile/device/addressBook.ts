import type { PhoneContact } from '@sales-crm/core/leads/phoneContacts';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export type AddressBook =
  | { access: 'all' | 'limited'; contacts: PhoneContact[] }
  | { access: 'denied'; canAskAgain: boolean }
  | { access: 'unavailable' };

// Never the note, which iOS gives only to apps with a special entitlement.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** Asks for permission where it has not been settled. iOS may share only the contacts that the user chose. */
export async function readAddressBook(): Promise<AddressBook> {
  const { granted, canAskAgain, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return { access: 'denied', canAskAgain };
  const contacts = (await Contact.getAllDetails(FIELDS)).map(({ id, fullName, company, jobTitle, phones, emails }) => ({
    id,
    name: fullName?.trim() ?? '',
    company: company?.trim() ?? '',
    jobTitle: jobTitle?.trim() ?? '',
    phones: phones.flatMap(({ number }) => number || []),
    emails: emails.flatMap(({ address }) => address || []),
  }));
  return { access: accessPrivileges === 'limited' ? 'limited' : 'all', contacts };
}
