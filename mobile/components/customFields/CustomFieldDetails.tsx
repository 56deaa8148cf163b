import { listCustomFields } from '@sales-crm/core/customFields/queries';
import type { CustomisableTable, CustomValues } from '@sales-crm/core/customFields/schema';
import { useQuery } from '../../store/hooks';
import { Detail } from '../common/Card';
import { formatCustomValue } from './formatCustomValue';

/** One `Detail` for each custom field that a record has filled in. */
export function CustomFieldDetails({ table, values }: { table: CustomisableTable; values: CustomValues }) {
  return useQuery(listCustomFields, { table })?.map((field) => (
    <Detail key={field.id} label={field.label} value={formatCustomValue(field, values[field.id])} />
  ));
}
