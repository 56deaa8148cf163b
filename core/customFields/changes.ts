import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Row } from '../database/tables';
import { nameKey } from '../text/search';
import { listCustomFields } from './queries';
import { customFieldInput, type CustomisableTable } from './schema';

const FIELD_LIMIT = 50;

const fieldsOf = ({ db, viewer }: Change, table: CustomisableTable) =>
  listCustomFields({ db, org: viewer.org }, { table });

async function requireSound(change: Change, { id, tableName, label, type, choices }: Row<'customFields'>) {
  if (type === 'choice' && choices.length === 0) throw invalid('Give at least one choice', 'choices');
  const others = (await fieldsOf(change, tableName)).filter((field) => field.id !== id);
  if (others.length >= FIELD_LIMIT) throw invalid(`A record can have at most ${FIELD_LIMIT} custom fields.`);
  if (others.some((field) => nameKey(field.label) === nameKey(label))) {
    throw invalid(
      `Another field of these ${tableName === 'accounts' ? 'customers' : tableName} has this label`,
      'label',
    );
  }
}

export const customFieldRules = defineRules('customFields', {
  input: customFieldInput,
  async create(change, id, input) {
    const last = (await fieldsOf(change, input.tableName)).at(-1);
    const order = input.order ?? (last ? last.order + 1 : 0);
    await requireSound(change, await change.insert('customFields', id, { ...input, order }));
  },
  async update(change, field, { tableName = field.tableName, type = field.type, ...input }) {
    if (tableName !== field.tableName || type !== field.type) {
      throw invalid('A field keeps its type, since records already hold values of it. Add a new field instead.');
    }
    await requireSound(change, await change.edit('customFields', field, input));
  },
  beforeRestore: requireSound,
});
