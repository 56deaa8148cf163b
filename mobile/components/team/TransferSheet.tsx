import { invalid } from '@sales-crm/core/changes/refusal';
import { activeTeam, type User } from '@sales-crm/core/team/directory';
import { userInput } from '@sales-crm/core/team/schema';
import { countOpenWork } from '@sales-crm/core/team/transfer';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useQuery, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { PickerField } from '../common/fields/ChoiceFields';
import { FormSheet } from '../common/FormSheet';
import { named } from '../common/options';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { WhatMoves } from '../oversight/WhatMoves';

const transferInput = userInput.pick({ transferToId: true });

/** Hands a user's open work to a colleague, and can deactivate her in the same step. */
export function TransferSheet({ user, deactivates, onClose }: { user: User; deactivates?: boolean; onClose(): void }) {
  const viewer = useViewer();
  const counts = useQuery(countOpenWork, { userId: user.id });
  const { form, submit } = useForm(transferInput, { transferToId: null });
  const mayHaveWork = !counts || Object.values(counts).some(Boolean);
  const colleagues = activeTeam(viewer).filter(({ id }) => id !== user.id);
  const action = deactivates ? 'deactivate' : 'transfer';
  const confirm = submit(async ({ transferToId }) => {
    if (!transferToId && (mayHaveWork || !deactivates)) throw invalid(t('team.chooseHeir'), 'transferToId');
    await save('users', { transferToId: transferToId ?? undefined, active: deactivates ? false : undefined }, user.id);
    onClose();
    showDone(t(`team.${action}.done`, { name: user.name }));
  });
  return (
    <FormSheet
      title={t(`team.${action}.title`, { name: user.name })}
      form={form}
      submitLabel={t(`team.${action}.button`)}
      destructive={deactivates}
      onSubmit={confirm}
      onClose={onClose}
    >
      <Text>{t(`team.${action}.body`)}</Text>
      <PickerField
        name="transferToId"
        label={t('team.heir')}
        options={[{ value: null, label: t('common.choose') }, ...colleagues.map(named)]}
      />
      <WhatMoves moving={counts} />
    </FormSheet>
  );
}
