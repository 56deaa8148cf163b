import { listCustomFields } from '@sales-crm/core/customFields/queries';
import { customisableTables, type CustomisableTable } from '@sales-crm/core/customFields/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { useQuery } from '../../store/hooks';
import { Button, IconButton } from '../common/Button';
import { RowCard } from '../common/Card';
import { Segments } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { CustomFieldSheet } from './CustomFieldSheet';

type Field = Row<'customFields'>;

const tableOptions = customisableTables.map((value) => ({ value, label: t(`customFields.tables.${value}`) }));

/** Numbers them all afresh, since two phones may have given two fields the same place. */
function moveUp(fields: Field[], index: number) {
  const placeOf = (position: number) => (position === index ? index - 1 : position === index - 1 ? index : position);
  return saveAll(
    fields.flatMap(({ id, order }, position) =>
      order === placeOf(position)
        ? []
        : [{ table: 'customFields' as const, id, payload: { order: placeOf(position) } }],
    ),
  );
}

export function CustomFieldsScreen() {
  const [table, setTable] = useState<CustomisableTable>('leads');
  const [editing, setEditing] = useState<{ field?: Field } | null>(null);
  const fields = useQuery(listCustomFields, { table });
  return (
    <Page
      title={t('customFields.title')}
      footer={<Button label={t('customFields.add')} onPress={() => setEditing({})} />}
    >
      <Segments options={tableOptions} value={table} onChange={setTable} />
      {fields?.length === 0 && (
        <EmptyState icon="sliders" title={t('customFields.empty')} hint={t('customFields.emptyHint')} />
      )}
      {fields?.map((field, index) => (
        <RowCard
          key={field.id}
          title={field.label}
          subtitle={dotted(t(`customFields.types.${field.type}`), field.type === 'choice' && field.choices.join(', '))}
          recordId={field.id}
          action={
            index > 0 && (
              <IconButton
                label={t('customFields.moveUp', { label: field.label })}
                icon="arrow-up"
                onPress={() => moveUp(fields, index)}
              />
            )
          }
          onPress={() => setEditing({ field })}
        />
      ))}
      {editing && <CustomFieldSheet table={table} field={editing.field} onClose={() => setEditing(null)} />}
    </Page>
  );
}
