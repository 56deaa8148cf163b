import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { removeWithUndo } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { useGoBack } from '../common/Page';
import { MoreButton } from '../common/Sheet';
import { ReassignSheet } from '../oversight/ReassignSheet';

export function CustomerMenu({ account: { id, name } }: { account: Row<'accounts'> }) {
  const { navigate } = useNavigation();
  const goBack = useGoBack();
  const { user } = useViewer();
  const [isReassigning, setReassigning] = useState(false);
  async function remove() {
    await removeWithUndo('accounts', [id], t('customers.deleted'));
    goBack();
  }
  return (
    <>
      <MoreButton
        title={name}
        actions={[
          { icon: 'edit-2', label: t('customers.editTitle'), onPress: () => navigate('CustomerForm', { id }) },
          {
            icon: 'clock',
            label: t('timeline.history.title'),
            onPress: () => navigate('FieldHistory', { table: 'accounts', id }),
          },
          user.role !== 'rep' && {
            icon: 'repeat',
            label: t('customers.reassign'),
            onPress: () => setReassigning(true),
          },
          {
            icon: 'git-merge',
            label: t('customers.mergeAction'),
            onPress: () => navigate('Merge', { table: 'accounts', id }),
          },
          { icon: 'trash-2', label: t('customers.deleteAction'), destructive: true, onPress: remove },
        ]}
      />
      {isReassigning && <ReassignSheet table="accounts" ids={[id]} onClose={() => setReassigning(false)} />}
    </>
  );
}
