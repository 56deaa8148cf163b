import { z } from 'zod';
import { companyColumns, companyKeys } from '../accounts/company';
import { accountInput, contactInput } from '../accounts/schema';
import * as inputs from '../changes/inputs';
import { customValuesInput } from '../customFields/schema';
import { column, defineTable } from '../database/columns';
import { dealInput } from '../deals/schema';
import { phoneSearchText } from '../text/phone';
import { searchText } from '../text/search';

export const leadSources = ['web', 'referral', 'event', 'cold', 'other'] as const;
export const leadStatuses = ['new', 'contacted', 'qualified', 'disqualified', 'converted'] as const;
export type LeadStatus = (typeof leadStatuses)[number];

export const openLeadStatuses: readonly LeadStatus[] = ['new', 'contacted', 'qualified'];
export const isOpenLead = ({ status }: { status: LeadStatus }) => openLeadStatuses.includes(status);

export const leads = defineTable(
  {
    ...companyColumns,
    company: column.text(),
    contactName: column.text(),
    jobTitle: column.optionalText(),
    source: column.oneOf<(typeof leadSources)[number]>('other'),
    status: column.oneOf<LeadStatus>('new'),
    disqualifiedReason: column.optionalText(),
    notes: column.optionalText(),
    convertedAccountId: column.optionalText(),
  },
  (lead) => ({
    ...companyKeys(lead.company, lead),
    search: searchText(lead.company, lead.contactName, lead.email, phoneSearchText(lead.phone), ...lead.tags),
  }),
);

export const leadInput = z.strictObject({
  company: inputs.requiredText('Company'),
  contactName: inputs
    .text('Contact name')
    .nullable()
    .transform((name) => name ?? '')
    .optional(),
  jobTitle: inputs.optionalText('Job title'),
  phone: inputs.optionalPhone,
  email: inputs.optionalEmail,
  source: inputs.oneOf('Source', leadSources).optional(),
  status: inputs.oneOf('Status', leadStatuses).optional(),
  disqualifiedReason: inputs.optionalText('Reason', 500),
  notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
  tags: inputs.textList('Tag').optional(),
  custom: customValuesInput,
  doNotContact: z.boolean().optional(),
  sourceId: inputs.optionalText('Source id'),
});

/** What the user may change while converting. Whatever is left out comes from the lead. */
export const conversionDetails = z.strictObject({
  account: accountInput.pick({ name: true }).optional(),
  contact: contactInput.pick({ name: true, title: true, phone: true, email: true }).optional(),
  deal: dealInput.pick({ title: true, amount: true, stageId: true, expectedClose: true }).optional(),
});

export const conversionInput = conversionDetails.extend({
  accountId: inputs.id('Customer'),
  contactId: inputs.id('Contact'),
  dealId: inputs.id('Deal').nullish(),
});

/** The app asks for a reason. The server takes a disqualified lead without one, as from an import. */
export const disqualificationInput = z.object({ reason: inputs.requiredText('Reason', 500) });
