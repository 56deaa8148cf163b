import { useNavigation } from '@react-navigation/native';
import { listContacts } from '@sales-crm/core/accounts/contactQueries';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { usePagedQuery } from '../../../store/hooks';
import { RowCard } from '../../common/Card';
import { EmptyState, NoMatches } from '../../common/EmptyState';
import { Pill } from '../../common/Pill';
import { SearchBox } from '../../common/SearchBox';
import { CallButton } from '../../contact/CallButton';
import { TabList, type TabProps } from './TabList';

/** Fewer contacts than this are quicker to scan than to search. */
const SEARCH_FROM = 8;

export function ContactsTab({ account: { id: accountId }, header, isOwn, counts }: TabProps) {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  return (
    <TabList
      header={header}
      list={usePagedQuery(listContacts, { accountId, search })}
      renderRow={({ id, name, title, buyingRole, isPrimary, phone, mobile, email }) => (
        <RowCard
          title={name}
          subtitle={
            dotted(title, buyingRole && t(`customers.contacts.roles.${buyingRole}`)) || (mobile ?? phone ?? email)
          }
          recordId={id}
          badge={isPrimary === 1 && <Pill label={t('customers.contacts.primary')} tone="green" />}
          action={(phone ?? mobile) ? <CallButton subject={{ table: 'contacts', id }} name={name} /> : undefined}
          onPress={() => navigate('Contact', { id })}
        />
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState icon="users" title={t('customers.contacts.empty')} hint={t('customers.contacts.emptyHint')} />
        )
      }
      add={isOwn && { label: t('customers.contacts.add'), onPress: () => navigate('ContactForm', { accountId }) }}
    >
      {(search !== '' || (counts?.contacts ?? 0) >= SEARCH_FROM) && (
        <View className="min-w-36 flex-1">
          <SearchBox hint={t('customers.contacts.searchHint')} onSearch={setSearch} />
        </View>
      )}
    </TabList>
  );
}
