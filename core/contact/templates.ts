import { defineRules } from '../changes/rules';
import type { Reading } from '../database/reading';
import type { Viewer } from '../team/directory';
import { PLACEHOLDER_PATTERN, templateInput, type Placeholder } from './schema';

export const templateRules = defineRules('templates', {
  input: templateInput,
  create: (change, id, input) => change.insert('templates', id, input),
  update: (change, template, input) => change.edit('templates', template, input),
});

export const listTemplates = ({ db, org }: Reading) =>
  db
    .selectFrom('templates')
    .select(['id', 'channel', 'name', 'subject', 'body'])
    .where('orgId', '=', org.id)
    .where('deletedAt', 'is', null)
    .orderBy('channel')
    .orderBy('name')
    .execute();

/** Fills in one pass, so a name that holds braces stays as it is. With no person, the company is addressed. */
export function fillTemplate(
  text: string,
  { user, org }: Pick<Viewer, 'user' | 'org'>,
  { person, company }: { person: string | null; company: string },
) {
  const isNamed = person !== null && person !== company;
  const values: Record<Placeholder, string> = {
    contact: person ?? company,
    // A title such as "Dr." is no first name.
    firstName: isNamed ? (person.split(/\s+/).find((word) => !word.endsWith('.')) ?? person) : company,
    company,
    sender: user.name,
    ourCompany: org.name,
  };
  return text.replace(PLACEHOLDER_PATTERN, (whole, name: Placeholder) => values[name] ?? whole);
}
