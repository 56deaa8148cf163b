import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { customValuesInput } from '../customFields/schema';
import { column, defineTable, derived } from '../database/columns';
import { phoneKey, phoneSearchText } from '../text/phone';
import { emailKey, searchText } from '../text/search';
import { companyColumns, companyKeys } from './company';

export const accounts = defineTable(
  {
    ...companyColumns,
    name: column.text(),
    industry: column.optionalText(),
    address: column.optionalText(),
    lat: column.optionalNumber(),
    lng: column.optionalNumber(),
    website: column.optionalText(),
    billingAddress: column.optionalText(),
    taxNumber: column.optionalText(),
    taxExempt: column.bool(),
    paymentTerms: column.optionalText(),
    pinnedNote: column.optionalText(),
  },
  (account) => ({
    ...companyKeys(account.name, account),
    search: searchText(account.name, account.address, account.email, phoneSearchText(account.phone), ...account.tags),
  }),
);

export const accountInput = z.strictObject({
  name: inputs.requiredText('Name'),
  industry: inputs.optionalText('Industry'),
  address: inputs.optionalText('Address', 500),
  lat: inputs.latitude.nullish(),
  lng: inputs.longitude.nullish(),
  phone: inputs.optionalPhone,
  email: inputs.optionalEmail,
  website: inputs.optionalText('Website', 500),
  billingAddress: inputs.optionalText('Billing address', 500),
  taxNumber: inputs.optionalText('Tax number'),
  taxExempt: z.boolean().optional(),
  paymentTerms: inputs.optionalText('Payment terms'),
  pinnedNote: inputs.optionalText('Pinned note', inputs.NOTE_LIMIT),
  tags: inputs.textList('Tag').optional(),
  custom: customValuesInput,
  doNotContact: z.boolean().optional(),
  sourceId: inputs.optionalText('Source id'),
});

export const buyingRoles = ['decision_maker', 'champion', 'buyer', 'technical', 'user'] as const;

export const contacts = defineTable(
  {
    accountId: column.text(),
    name: column.text(),
    title: column.optionalText(),
    phone: column.optionalText(),
    mobile: column.optionalText(),
    email: column.optionalText(),
    notes: column.optionalText(),
    buyingRole: column.optionalText<(typeof buyingRoles)[number]>(),
    isPrimary: column.bool(),
    doNotContact: column.bool(),
    sourceId: column.optionalText(),
    emailKey: derived(column.optionalText()),
    phoneKey: derived(column.optionalText()),
    mobileKey: derived(column.optionalText()),
    search: derived(column.text()),
  },
  (contact) => ({
    emailKey: emailKey(contact.email),
    phoneKey: phoneKey(contact.phone),
    mobileKey: phoneKey(contact.mobile),
    search: searchText(contact.name, contact.email, phoneSearchText(contact.phone), phoneSearchText(contact.mobile)),
  }),
);

export const contactInput = z.strictObject({
  accountId: inputs.id('Customer'),
  name: inputs.requiredText('Name'),
  title: inputs.optionalText('Job title'),
  phone: inputs.optionalPhone,
  mobile: inputs.optionalPhone,
  email: inputs.optionalEmail,
  notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
  buyingRole: inputs.oneOf('Role in the purchase', buyingRoles).nullish(),
  isPrimary: z.boolean().optional(),
  doNotContact: z.boolean().optional(),
  sourceId: inputs.optionalText('Source id'),
});
