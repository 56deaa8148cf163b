import * as inputs from '@sales-crm/core/changes/inputs';
import type { OwnedTable } from '@sales-crm/core/changes/ownership';
import { previewReassignment } from '@sales-crm/core/reports/reassignment';
import { activeTeam } from '@sales-crm/core/team/directory';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { PickerField } from '../common/fields/ChoiceFields';
import { FormSheet } from '../common/FormSheet';
import { named } from '../common/options';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { WhatMoves } from './WhatMoves';

const ownerInput = z.object({ ownerId: inputs.id('New owner') });

interface Props {
  table: OwnedTable;
  ids: string[];
  onClose(): void;
  /** Called before `onClose` once it is saved. */
  onDone?(): void;
}

export function ReassignSheet({ table, ids, onClose, onDone }: Props) {
  const viewer = useViewer();
  const { form, submit } = useForm(ownerInput, {});
  const toId = useWatch({ control: form.control, name: 'ownerId' }) ?? null;
  const moving = useQuery(previewReassignment, { table, ids, toId });
  const reassign = submit(async ({ ownerId }) => {
    await saveAll(ids.map((id) => ({ table, id, payload: { ownerId } })));
    onDone?.();
    onClose();
    showDone(t('oversight.reassign.done', { name: viewer.users.get(ownerId)?.name ?? '' }));
  });
  return (
    <FormSheet
      title={t('oversight.reassign.title')}
      form={form}
      submitLabel={t('oversight.reassign.confirm')}
      onSubmit={reassign}
      onClose={onClose}
    >
      <PickerField name="ownerId" label={t('oversight.reassign.to')} options={activeTeam(viewer).map(named)} />
      <WhatMoves moving={moving} />
      {table === 'accounts' && (
        <Text size="small" tone="quiet">
          {t('oversight.reassign.stays')}
        </Text>
      )}
    </FormSheet>
  );
}
