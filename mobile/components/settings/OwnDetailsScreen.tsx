import { userInput } from '@sales-crm/core/team/schema';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Card, Detail } from '../common/Card';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';

const profileInput = userInput.pick({ name: true, phone: true });

export function OwnDetailsScreen() {
  const { user, users } = useViewer();
  const { form, saveThen } = useRecordForm('users', profileInput, user);
  return (
    <FormPage title={t('settings.profile')} form={form} onSubmit={saveThen(useGoBack())}>
      <TextField name="name" label={t('auth.name')} kind="name" required />
      <TextField name="phone" label={t('settings.phone')} kind="phone" />
      <Card>
        <Detail label={t('auth.email')} value={user.email} />
        <Detail label={t('team.role')} value={t(`common.roles.${user.role}`)} />
        <Detail label={t('team.manager')} value={users.get(user.managerId ?? '')?.name} />
      </Card>
    </FormPage>
  );
}
