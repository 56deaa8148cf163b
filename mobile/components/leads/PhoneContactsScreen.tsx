import { StackActions, useNavigation } from '@react-navigation/native';
import { matchingContacts, searchableContacts, type PhoneContact } from '@sales-crm/core/leads/phoneContacts';
import { openSettings } from 'expo-linking';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState, View } from 'react-native';
import { readAddressBook, type AddressBook } from '../../device/addressBook';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { reasonOf } from '../../store/toasts';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import { SelectMark } from '../selection/SelectMark';
import { PhoneContactsReview } from './PhoneContactsReview';

function ManualEntry() {
  const navigation = useNavigation();
  // Returns to the form if that is where the user came from, and otherwise takes this screen's place.
  return (
    <Button
      label={t('leads.phoneContacts.manual')}
      onPress={() => navigation.dispatch(StackActions.popTo('LeadForm'))}
    />
  );
}

function ContactRow({ contact, isPicked, onPress }: { contact: PhoneContact; isPicked: boolean; onPress(): void }) {
  const { name, company, phones, emails } = contact;
  return (
    <RowCard
      title={name || company}
      // A number is not broken across lines.
      subtitle={dotted(name && company, phones[0]?.replaceAll(' ', '\u00a0') ?? emails[0])}
      selected={isPicked}
      action={<SelectMark label={name || company} checked={isPicked} onPress={onPress} />}
      onPress={onPress}
    />
  );
}

function ContactPicker({ contacts, onShareMore }: { contacts: PhoneContact[]; onShareMore?: () => unknown }) {
  const [search, setSearch] = useState('');
  // Whole contacts, so that a company typed in the review outlasts coming back here.
  const [picked, setPicked] = useState<PhoneContact[]>([]);
  const [isReviewing, setReviewing] = useState(false);
  const all = useMemo(() => searchableContacts(contacts), [contacts]);
  const rows = useMemo(() => matchingContacts(all, search), [all, search]);
  const isPicked = ({ id }: PhoneContact) => picked.some((each) => each.id === id);
  const toggle = (contact: PhoneContact) =>
    setPicked(isPicked(contact) ? picked.filter(({ id }) => id !== contact.id) : [...picked, contact]);
  if (isReviewing)
    return (
      <PhoneContactsReview contacts={picked} onBack={(kept) => (setPicked(kept), setSearch(''), setReviewing(false))} />
    );
  const count = picked.length;
  return (
    <Page
      title={t('leads.phoneContacts.title')}
      scrolls={false}
      footer={
        all.length > 0 && (
          <Button
            label={t('leads.phoneContacts.next', { count })}
            disabled={count === 0}
            onPress={() => setReviewing(true)}
          />
        )
      }
    >
      {all.length > 0 && (
        <View className="px-4 pb-2">
          <SearchBox hint={t('leads.searchHint')} onSearch={setSearch} />
        </View>
      )}
      <PagedList
        list={{ rows }}
        header={
          onShareMore && (
            <View className="flex-row items-center px-4 pb-2">
              <Text size="small" tone="quiet" className="flex-1">
                {t('leads.phoneContacts.limited')}
              </Text>
              <Button label={t('leads.phoneContacts.settings')} kind="link" onPress={onShareMore} />
            </View>
          )
        }
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState icon="book" title={t('leads.phoneContacts.empty')}>
              <ManualEntry />
            </EmptyState>
          )
        }
        renderRow={(contact) => (
          <ContactRow contact={contact} isPicked={isPicked(contact)} onPress={() => toggle(contact)} />
        )}
      />
    </Page>
  );
}

export function PhoneContactsScreen() {
  const [book, setBook] = useState<AddressBook | { access: 'failed'; reason: string }>();
  const read = useCallback(
    () => readAddressBook().then(setBook, (error) => setBook({ access: 'failed', reason: reasonOf(error) })),
    [],
  );
  useEffect(() => void read(), [read]);
  // Asking on every return to the app would loop on Android, where the question itself leaves the app.
  async function visitSettings() {
    await openSettings();
    const returning = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      returning.remove();
      void read();
    });
  }

  if (book && 'contacts' in book)
    return (
      <ContactPicker contacts={book.contacts} onShareMore={book.access === 'limited' ? visitSettings : undefined} />
    );
  return (
    <Page title={t('leads.phoneContacts.title')}>
      {book ? (
        <EmptyState
          icon="book"
          title={t(`leads.phoneContacts.${book.access}`)}
          hint={book.access === 'failed' ? book.reason : t(`leads.phoneContacts.${book.access}Hint`)}
        >
          <ManualEntry />
          {book.access === 'failed' && <Button label={t('common.tryAgain')} kind="link" onPress={read} />}
          {book.access === 'denied' && (
            <Button
              label={t(book.canAskAgain ? 'leads.phoneContacts.allow' : 'leads.phoneContacts.settings')}
              kind="link"
              onPress={book.canAskAgain ? read : visitSettings}
            />
          )}
        </EmptyState>
      ) : (
        <ListSkeleton />
      )}
    </Page>
  );
}
