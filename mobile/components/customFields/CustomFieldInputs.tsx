import { listCustomFields } from '@sales-crm/core/customFields/queries';
import type { CustomisableTable } from '@sales-crm/core/customFields/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { DateField } from '../common/fields/DateField';
import { DecimalField, TextField } from '../common/fields/TextField';
import { none } from '../common/options';

const yesOrNo = [{ value: true, label: t('common.yes') }, { value: false, label: t('common.no') }, none];

function ChoiceInput({ name, label, choices }: { name: string; label: string; choices: string[] }) {
  const held = useWatch({ name }) as string | null | undefined;
  // A record keeps a choice that the admin has since removed.
  const offered = held && !choices.includes(held) ? [...choices, held] : choices;
  return (
    <PickerField name={name} label={label} options={[none, ...offered.map((value) => ({ value, label: value }))]} />
  );
}

function CustomFieldInput({ field: { id, label, type, choices } }: { field: Row<'customFields'> }) {
  const props = { name: `custom.${id}`, label };
  if (type === 'number') return <DecimalField {...props} />;
  if (type === 'date') return <DateField {...props} clearable />;
  if (type === 'choice') return <ChoiceInput {...props} choices={choices} />;
  if (type === 'yesNo') return <ChipsField {...props} options={yesOrNo} />;
  return <TextField {...props} />;
}

/** The admin's fields for a table, inside a form whose schema has `custom`. */
export function CustomFieldInputs({ table }: { table: CustomisableTable }) {
  return useQuery(listCustomFields, { table })?.map((field) => <CustomFieldInput key={field.id} field={field} />);
}
