import { customFieldInput, customFieldTypes, type CustomisableTable } from '@sales-crm/core/customFields/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { newId, removeWithUndo, save, saveAll } from '../../store/edits';
import { Button } from '../common/Button';
import { CheckRow, ChipsField } from '../common/fields/ChoiceFields';
import { TextBox, TextField, useTypedText } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';

const typeOptions = customFieldTypes.map((value) => ({ value, label: t(`customFields.types.${value}`) }));
const CONVERTED_INTO = ['accounts', 'deals'] as const;

const linesOf = (text: string) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

function ChoicesField() {
  const { field, fieldState } = useController({ name: 'choices' });
  // A choice that is too long has its error under its own index.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <TextBox
      label={t('customFields.choices')}
      hint={t('customFields.choicesHint')}
      error={error}
      kind="notes"
      required
      {...useTypedText(field.value as string[], (choices) => choices.join('\n'), linesOf, field.onChange)}
    />
  );
}

interface Props {
  table: CustomisableTable;
  field?: Row<'customFields'>;
  onClose(): void;
}

export function CustomFieldSheet({ table, field, onClose }: Props) {
  const { label = '', type: initialType = 'text', choices = [] } = field ?? {};
  const { form, submit } = useForm(customFieldInput, { tableName: table, label, type: initialType, choices });
  const type = useWatch({ control: form.control, name: 'type' });
  const [twins, setTwins] = useState({ accounts: false, deals: false });
  const store = submit(async (values) => {
    const tables = [table, ...CONVERTED_INTO.filter((each) => twins[each])];
    await (field
      ? save('customFields', values, field.id)
      : saveAll(
          tables.map((tableName) => ({ table: 'customFields', id: newId(), payload: { ...values, tableName } })),
        ));
    onClose();
  });
  const remove = (id: string) => (onClose(), removeWithUndo('customFields', [id], t('customFields.removed')));
  return (
    <FormSheet
      title={t(field ? 'customFields.editTitle' : 'customFields.add')}
      form={form}
      onSubmit={store}
      footer={field && <Button label={t('common.delete')} kind="danger" onPress={() => remove(field.id)} />}
      onClose={onClose}
    >
      <TextField name="label" label={t('customFields.label')} required autoFocus={!field} />
      {!field && <ChipsField name="type" label={t('customFields.type')} options={typeOptions} />}
      {type === 'choice' && <ChoicesField />}
      {!field &&
        table === 'leads' &&
        CONVERTED_INTO.map((each) => (
          <CheckRow
            key={each}
            label={t(`customFields.alsoFor.${each}`)}
            hint={t('customFields.alsoForHint')}
            checked={twins[each]}
            onChange={(checked) => setTwins({ ...twins, [each]: checked })}
          />
        ))}
    </FormSheet>
  );
}
