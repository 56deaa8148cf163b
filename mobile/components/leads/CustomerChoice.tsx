import type { Row } from '@sales-crm/core/database/tables';
import { findDuplicates } from '@sales-crm/core/leads/duplicates';
import { nameKey } from '@sales-crm/core/text/search';
import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useQuery, useRecord, useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { RecordPicker } from '../common/fields/RecordField';
import { ChoiceTick } from '../common/Icon';

/** Holds `joinedId`: the customer that a lead joins, or null for a new one. Customers that look alike are suggested. */
export function CustomerChoice({ lead: { company, email, phone } }: { lead: Row<'leads'> }) {
  const { team } = useViewer();
  const { field } = useController({ name: 'joinedId' });
  const joinedId = field.value as string | null;
  const [isPicking, setPicking] = useState(false);
  const joined = useRecord('accounts', joinedId);
  const suggested = (useQuery(findDuplicates, { company, email, phone }) ?? [])
    .filter(({ table, ownerId }) => table === 'accounts' && team.has(ownerId))
    .map(({ id, name, on }) => ({
      id,
      name,
      why: t('leads.convert.sameAs', { what: t(`leads.duplicates.on.${on}`) }),
    }));
  const { resetField } = useFormContext();
  const namesakeId = suggested.find(({ name }) => nameKey(name) === nameKey(company))?.id;
  // Otherwise a quick tap on Convert makes a second customer of the same name.
  useEffect(() => {
    if (namesakeId) resetField('joinedId', { defaultValue: namesakeId });
  }, [namesakeId, resetField]);
  const picked = joined && !suggested.some(({ id }) => id === joined.id) ? [joined] : [];
  const choices = [
    ...suggested,
    ...picked.map(({ id, name }) => ({ id, name, why: t('leads.convert.existing') })),
    { id: null, name: t('leads.convert.newCustomer'), why: null },
  ];
  return (
    <>
      {choices.map(({ id, name, why }) => (
        <RowCard
          key={id ?? 'new'}
          title={name}
          subtitle={why}
          subtitleTone="amber"
          selected={id === joinedId}
          badge={<ChoiceTick isChosen={id === joinedId} />}
          onPress={() => field.onChange(id)}
        />
      ))}
      <Button label={t('leads.convert.chooseCustomer')} kind="link" icon="search" onPress={() => setPicking(true)} />
      {isPicking && (
        <RecordPicker
          title={t('leads.convert.chooseCustomer')}
          table="accounts"
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
