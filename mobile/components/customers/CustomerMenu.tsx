import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { t } from '../../i18n/i18n';
import { MoreButton } from '../common/Sheet';
import { useRemove } from '../common/useRemove';
import { useReassign } from '../oversight/useReassign';

export function CustomerMenu({ account: { id, name } }: { account: Row<'accounts'> }) {
  const { navigate } = useNavigation();
  const reassign = useReassign('accounts', id);
  const remove = useRemove('accounts', id, t('customers.deleted'));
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
          reassign.action,
          {
            icon: 'git-merge',
            label: t('customers.mergeAction'),
            onPress: () => navigate('Merge', { table: 'accounts', id }),
          },
          { icon: 'trash-2', label: t('customers.deleteAction'), destructive: true, onPress: remove },
        ]}
      />
      {reassign.sheet}
    </>
  );
}
