import * as inputs from '@sales-crm/core/changes/inputs';
import type { OwnedTable } from '@sales-crm/core/changes/ownership';
import { previewReassignment, type Moving } from '@sales-crm/core/reports/reassignment';
import { activeTeam } from '@sales-crm/core/team/directory';
import { countOpenWork } from '@sales-crm/core/team/transfer';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { save, saveAll } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { PickerField } from '../common/fields/ChoiceFields';
import { FormSheet } from '../common/FormSheet';
import { named } from '../common/options';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';

const KINDS = ['leads', 'accounts', 'deals', 'quotes', 'cases', 'tasks'] as const;
const ownerInput = z.object({ ownerId: inputs.id('New owner') });

function Preview({ moving }: { moving: Moving | undefined }) {
  const kinds = KINDS.filter((kind) => moving?.[kind]);
  return (
    <View className="gap-1 rounded-2xl bg-tint p-4">
      <Text strong tone="brand-deep">
        {t('oversight.reassign.moves')}
      </Text>
      {kinds.map((kind) => (
        <Text key={kind}>{t(`common.counts.${kind}`, { count: moving?.[kind] ?? 0 })}</Text>
      ))}
      {kinds.length === 0 && <Text>{t(moving ? 'oversight.reassign.nothing' : 'common.loading')}</Text>}
    </View>
  );
}

interface Props {
  /** With `users`, the one id names the person whose open work all moves. */
  table: OwnedTable | 'users';
  ids: string[];
  onClose(): void;
  /** Called before `onClose` once it is saved. */
  onDone?(): void;
}

export function ReassignSheet({ table, ids, onClose, onDone }: Props) {
  const viewer = useViewer();
  const { form, submit } = useForm(ownerInput, {});
  const toId = useWatch({ control: form.control, name: 'ownerId' }) ?? null;
  const from = table === 'users' ? viewer.users.get(ids[0] ?? '') : undefined;
  const chosen = useQuery(previewReassignment, table === 'users' ? null : { table, ids, toId });
  const allWork = useQuery(countOpenWork, from ? { userId: from.id } : null);
  const options = activeTeam(viewer)
    .filter(({ id }) => id !== from?.id)
    .map(named);
  const reassign = submit(async ({ ownerId }) => {
    if (table === 'users') await save('users', { transferToId: ownerId }, ids[0]);
    else await saveAll(ids.map((id) => ({ table, id, payload: { ownerId } })));
    onDone?.();
    onClose();
    showDone(t('oversight.reassign.done', { name: viewer.users.get(ownerId)?.name ?? '' }));
  });
  return (
    <FormSheet
      title={from ? t('oversight.reassign.allOf', { name: from.name }) : t('oversight.reassign.title')}
      form={form}
      submitLabel={t('oversight.reassign.confirm')}
      onSubmit={reassign}
      onClose={onClose}
    >
      <PickerField name="ownerId" label={t('oversight.reassign.to')} options={options} />
      <Preview moving={chosen ?? allWork} />
      {(table === 'users' || table === 'accounts') && (
        <Text size="small" tone="quiet">
          {t('oversight.reassign.stays')}
        </Text>
      )}
    </FormSheet>
  );
}
