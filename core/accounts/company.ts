import type { CustomValue } from '../customFields/schema';
import { column, derived } from '../database/columns';
import { phoneKey } from '../text/phone';
import { emailKey, nameKey } from '../text/search';

/** What a company has both as a lead and as a customer. */
export const companyColumns = {
  ownerId: column.text(),
  phone: column.optionalText(),
  email: column.optionalText(),
  tags: column.json<string[]>([]),
  custom: column.map<CustomValue>(),
  doNotContact: column.bool(),
  mergedIntoId: column.optionalText(),
  /** Its id in the system that it was imported from. */
  sourceId: column.optionalText(),
  lastContactAt: derived(column.optionalText()),
  nextStepAt: derived(column.optionalText()),
  nameKey: derived(column.text()),
  emailKey: derived(column.optionalText()),
  phoneKey: derived(column.optionalText()),
  search: derived(column.text()),
};

/** What duplicates are found by. */
export const companyKeys = (name: string, { email, phone }: { email: string | null; phone: string | null }) => ({
  nameKey: nameKey(name),
  emailKey: emailKey(email),
  phoneKey: phoneKey(phone),
});
