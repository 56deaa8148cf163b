import { eligibleManagers } from '@sales-crm/core/team/directory';
import { roles, type Role } from '@sales-crm/core/team/schema';
import { useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { named } from '../common/options';

/** Role and manager, as far as the viewer may choose them: for a colleague or, with no id, for an invite. */
export function PositionFields({ userId }: { userId?: string }) {
  const viewer = useViewer();
  const isAdmin = viewer.user.role === 'admin';
  const role = useWatch<{ role: Role }>({ name: 'role' }) as Role;
  const present = viewer.users.get(viewer.users.get(userId ?? '')?.managerId ?? '');
  const managers = [...new Set([...(present ? [present] : []), ...eligibleManagers(viewer, userId)])];
  const managerOptions = managers.map(named);
  return (
    <>
      <ChipsField
        name="role"
        label={t('team.role')}
        hint={t(`team.sees.${role}`)}
        options={(isAdmin ? roles : (['rep'] as const)).map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <PickerField
        name="managerId"
        label={t('team.manager')}
        options={isAdmin ? [{ value: null, label: t('team.noManager') }, ...managerOptions] : managerOptions}
      />
    </>
  );
}
