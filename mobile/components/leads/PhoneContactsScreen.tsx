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
import { PhoneContactsReview } from './PhoneContactsReview';
import { SelectMark, toggled } from './SelectMark';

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

function ContactPicker({ contacts, onShareMore }: { contacts: PhoneContact[]; onShareMore?: () => unknown }) {
  const [search, setSearch] = useState('');
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [isReviewing, setReviewing] = useState(false);
  const all = useMemo(() => searchableContacts(contacts), [contacts]);
  const rows = useMemo(() => matchingContacts(all, search), [all, search]);
  const toggle = (id: string) => setPickedIds((ids) => toggled(ids, id));
  if (isReviewing) {
    const picked = all.filter(({ id }) => pickedIds.includes(id));
    return (
      <PhoneContactsReview contacts={picked} onEmptied={() => (setPickedIds([]), setSearch(''), setReviewing(false))} />
    );
  }
  const count = pickedIds.length;
  return (
    <Page
      title={t('leads.phoneContacts.title')}
      scrolls={false}
      footer={
        <Button
          label={t('leads.phoneContacts.next', { count })}
          disabled={count === 0}
          onPress={() => setReviewing(true)}
        />
      }
    >
      <View className="gap-2 px-4 pb-2">
        <SearchBox hint={t('leads.searchHint')} onSearch={setSearch} />
        {onShareMore && (
          <View className="flex-row items-center">
            <Text size="small" tone="quiet" className="flex-1">
              {t('leads.phoneContacts.limited')}
            </Text>
            <Button label={t('leads.phoneContacts.settings')} kind="link" onPress={onShareMore} />
          </View>
        )}
      </View>
      <PagedList
        list={{ rows }}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState icon="book" title={t('leads.phoneContacts.empty')}>
              <ManualEntry />
            </EmptyState>
          )
        }
        renderRow={({ id, name, company, phones, emails }) => (
          <RowCard
            title={name || company}
            subtitle={dotted(name && company, phones[0] ?? emails[0])}
            selected={pickedIds.includes(id)}
            action={<SelectMark label={name || company} checked={pickedIds.includes(id)} onPress={() => toggle(id)} />}
            onPress={() => toggle(id)}
          />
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
