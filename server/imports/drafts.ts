import { accountInput, contactInput } from '@sales-crm/core/accounts/schema';
import { parseOrRefuse } from '@sales-crm/core/changes/refusal';
import { dealInput } from '@sales-crm/core/deals/schema';
import { leadInput } from '@sales-crm/core/leads/schema';
import { productInput } from '@sales-crm/core/products/schema';
import type { ImportKind } from '@sales-crm/core/transfer/contract';
import { CUSTOM } from './fields';
import type { Values } from './rows';

export type Fields = Record<string, unknown>;

/** A row sorted into its record's own fields, its contact's, and what it says of other records. */
export interface Draft {
  fields: Fields;
  contact: Fields | null;
  links: Partial<Record<(typeof LINKS)[number], string>>;
}

const LINKS = ['owner', 'stage', 'accountName', 'accountSourceId', 'closedOn'] as const;

/** A contact's columns in a list of customers or deals, by field key. */
export const contactColumns: Record<string, string> = {
  contactSourceId: 'sourceId',
  contactName: 'name',
  contactTitle: 'title',
  contactPhone: 'phone',
  mobile: 'mobile',
  contactEmail: 'email',
  contactNotes: 'notes',
  contactRole: 'buyingRole',
  contactIsPrimary: 'isPrimary',
  contactDoNotContact: 'doNotContact',
};

export function draftOf(kind: ImportKind, values: Values): Draft {
  const fields: Fields = {};
  const contact: Fields = {};
  const links: Fields = {};
  for (const key in values) {
    const value = values[key];
    if (value === undefined) continue;
    const contactColumn = kind !== 'leads' && contactColumns[key];
    if (contactColumn) contact[contactColumn] = value;
    else if ((LINKS as readonly string[]).includes(key)) links[key] = value;
    else if (key.startsWith(CUSTOM)) ((fields.custom ??= {}) as Fields)[key.slice(CUSTOM.length)] = value;
    else fields[key] = value;
  }
  const isSomeone = contact.name ?? contact.email ?? contact.phone ?? contact.mobile;
  // As in a lead's conversion, a contact with no name takes the company's.
  return { fields, links, contact: isSomeone ? { name: fields.name, ...contact } : null };
}

const inputs = {
  leads: leadInput,
  accounts: accountInput,
  deals: dealInput.omit({ accountId: true }),
  products: productInput,
};
const personInput = contactInput.omit({ accountId: true });

/** The record as the rules read it, as far as that needs no database. Throws their refusal. */
export function checkDraft(kind: ImportKind, { fields, contact, links }: Draft) {
  const person = contact && parseOrRefuse(personInput, contact);
  const people = person && (kind === 'accounts' ? { contacts: [person] } : { contactName: person.name });
  return { ...parseOrRefuse(inputs[kind], fields), ...links, ...people };
}
