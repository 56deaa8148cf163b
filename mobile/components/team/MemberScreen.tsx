import type { IssuedCode } from '@sales-crm/core/team/credentials';
import type { User } from '@sales-crm/core/team/directory';
import { userInput } from '@sales-crm/core/team/schema';
import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { issueResetCode } from '../../store/team';
import { Card, Detail, MenuRow } from '../common/Card';
import { FormPage } from '../common/FormPage';
import { Page, useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { CodeSheet } from './CodeSheet';
import { PositionFields } from './PositionFields';
import { TransferSheet } from './TransferSheet';

const positionInput = userInput.pick({ role: true, managerId: true });

function MemberActions({ user }: { user: User }) {
  const viewer = useViewer();
  const [sheet, setSheet] = useState<'transfer' | 'deactivate' | IssuedCode | null>(null);
  const close = () => setSheet(null);
  const isAdmin = viewer.user.role === 'admin';
  return (
    <>
      {viewer.user.role !== 'rep' && viewer.team.has(user.id) && (
        <MenuRow icon="repeat" label={t('team.transfer.row')} onPress={() => setSheet('transfer')} />
      )}
      {isAdmin && user.active && (
        <MenuRow
          icon="key"
          label={t('team.resetPassword')}
          onPress={async () => setSheet(await issueResetCode(user.id))}
        />
      )}
      {isAdmin && user.active && user.id !== viewer.user.id && (
        <MenuRow icon="user-x" label={t('team.deactivate.button')} onPress={() => setSheet('deactivate')} />
      )}
      {isAdmin && !user.active && (
        <MenuRow
          icon="user-check"
          label={t('team.reactivate')}
          onPress={() => save('users', { active: true }, user.id)}
        />
      )}
      {typeof sheet === 'string' && <TransferSheet user={user} deactivates={sheet === 'deactivate'} onClose={close} />}
      {sheet && typeof sheet === 'object' && <CodeSheet kind="reset" issued={sheet} onClose={close} />}
    </>
  );
}

function Member({ user }: { user: User }) {
  const viewer = useViewer();
  const { form, saveThen } = useRecordForm('users', positionInput, user);
  const goBack = useGoBack();
  const page = { title: user.name, subtitle: user.active ? user.email : t('team.deactivated'), recordId: user.id };
  if (viewer.user.role === 'admin') {
    return (
      <FormPage {...page} form={form} onSubmit={saveThen(goBack)}>
        <PositionFields userId={user.id} />
        <MemberActions user={user} />
      </FormPage>
    );
  }
  return (
    <Page {...page}>
      <Card>
        <Detail label={t('team.role')} value={t(`common.roles.${user.role}`)} />
        <Detail label={t('team.manager')} value={viewer.users.get(user.managerId ?? '')?.name} />
        <Detail label={t('settings.phone')} value={user.phone} />
      </Card>
      <MemberActions user={user} />
    </Page>
  );
}

export const MemberScreen = ({ route }: ScreenProps<'Member'>) => (
  <WithRecord table="users" id={route.params.id}>
    {(user) => <Member user={user} />}
  </WithRecord>
);
