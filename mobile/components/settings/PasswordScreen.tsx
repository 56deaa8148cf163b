import { passwordChange } from '@sales-crm/core/team/credentials';
import { t } from '../../i18n/i18n';
import { changePassword } from '../../store/team';
import { showDone } from '../../store/toasts';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useForm } from '../common/useForm';

export function PasswordScreen() {
  const goBack = useGoBack();
  const { form, submit } = useForm(passwordChange, { currentPassword: '', password: '' });
  const change = submit(async (values) => {
    await changePassword(values);
    showDone(t('settings.passwordChanged'));
    goBack();
  });
  return (
    <FormPage title={t('settings.changePassword')} form={form} onSubmit={change}>
      <TextField
        name="currentPassword"
        label={t('settings.currentPassword')}
        kind="password"
        autoComplete="current-password"
      />
      <TextField
        name="password"
        label={t('auth.newPassword')}
        hint={t('settings.passwordHint')}
        kind="password"
        autoComplete="new-password"
      />
    </FormPage>
  );
}
