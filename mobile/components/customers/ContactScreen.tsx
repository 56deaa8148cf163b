import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useRecord, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { ActionTray } from '../common/ActionTray';
import { Card, Detail, RowCard } from '../common/Card';
import { RecordPicker } from '../common/fields/RecordField';
import { Page } from '../common/Page';
import { MoreButton } from '../common/Sheet';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';
import { useContactActions } from '../contact/useContactActions';
import { DeletedPage } from '../history/DeletedPage';

function ContactMenu({ contact: { id, name, isPrimary } }: { contact: Row<'contacts'> }) {
  const { navigate } = useNavigation();
  const [isMoving, setMoving] = useState(false);
  async function move(accountId: string) {
    await save('contacts', { accountId }, id);
    showDone(t('customers.contacts.moved'));
  }
  const remove = useRemove('contacts', id, t('customers.contacts.deleted'));
  return (
    <>
      <MoreButton
        title={name}
        actions={[
          { icon: 'edit-2', label: t('customers.contacts.editTitle'), onPress: () => navigate('ContactForm', { id }) },
          !isPrimary && {
            icon: 'star',
            label: t('customers.contacts.makePrimary'),
            onPress: () => save('contacts', { isPrimary: true }, id),
          },
          { icon: 'corner-up-right', label: t('customers.contacts.move'), onPress: () => setMoving(true) },
          { icon: 'trash-2', label: t('customers.contacts.deleteAction'), destructive: true, onPress: remove },
        ]}
      />
      {isMoving && (
        <RecordPicker
          title={t('customers.contacts.move')}
          table="accounts"
          onPick={move}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}

function Contact({ contact }: { contact: Row<'contacts'> }) {
  const { navigate } = useNavigation();
  const { team } = useViewer();
  const { id, name, title, phone, mobile, email, buyingRole, notes, doNotContact } = contact;
  const account = useRecord('accounts', contact.accountId);
  const { actions } = useContactActions({ table: 'contacts', id });
  const isOwn = team.has(account?.ownerId ?? '');
  if (contact.deletedAt) {
    return (
      <DeletedPage table="contacts" id={id} name={name} notice={t('customers.contacts.isDeleted')} mayRestore={isOwn} />
    );
  }
  return (
    <Page
      title={name}
      subtitle={dotted(title, contact.isPrimary && t('customers.contacts.isPrimary'))}
      recordId={id}
      actions={isOwn && <ContactMenu contact={contact} />}
    >
      <ActionTray actions={actions} />
      {account && (
        <RowCard
          icon="briefcase"
          title={account.name}
          subtitle={account.industry}
          onPress={() => navigate('Customer', { id: account.id }, { pop: true })}
        />
      )}
      {[phone, mobile, email, buyingRole, notes, doNotContact].some(Boolean) && (
        <Card>
          <Detail label={t('customers.fields.phone')} value={phone} />
          <Detail label={t('customers.contacts.mobile')} value={mobile} />
          <Detail label={t('customers.fields.email')} value={email} />
          <Detail
            label={t('customers.contacts.role')}
            value={buyingRole && t(`customers.contacts.roles.${buyingRole}`)}
          />
          <Detail label={t('customers.fields.notes')} value={notes} />
          <Detail label={t('customers.fields.doNotContact')} value={doNotContact ? t('common.yes') : null} />
        </Card>
      )}
    </Page>
  );
}

export const ContactScreen = ({ route }: ScreenProps<'Contact'>) => (
  <WithRecord table="contacts" id={route.params.id}>
    {(contact) => <Contact contact={contact} />}
  </WithRecord>
);
