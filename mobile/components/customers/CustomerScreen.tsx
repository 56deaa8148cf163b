import { summariseCustomer } from '@sales-crm/core/accounts/summary';
import type { Row } from '@sales-crm/core/database/tables';
import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { Page } from '../common/Page';
import { WithRecord } from '../common/WithRecord';
import { DeletedPage } from '../history/DeletedPage';
import { RecordTimeline } from '../timeline/RecordTimeline';
import { useRecordAhead } from '../timeline/recordAhead';
import { CustomerHead } from './CustomerHead';
import { CustomerMenu } from './CustomerMenu';
import { CasesTab } from './tabs/CasesTab';
import { ContactsTab } from './tabs/ContactsTab';
import { DealsTab } from './tabs/DealsTab';
import { InfoTab } from './tabs/InfoTab';
import { QuotesTab } from './tabs/QuotesTab';
import type { TabProps } from './tabs/TabList';
import { TabStrip, type CustomerTab } from './tabs/TabStrip';

const ActivitiesTab = ({ account, header, isOwn }: TabProps) => (
  <RecordTimeline relatedType="account" relatedId={account.id} header={header} readOnly={!isOwn} />
);

const TABS = {
  activities: ActivitiesTab,
  info: InfoTab,
  contacts: ContactsTab,
  deals: DealsTab,
  quotes: QuotesTab,
  cases: CasesTab,
};

function Customer({ account }: { account: Row<'accounts'> }) {
  const { user, users, team } = useViewer();
  const [tab, setTab] = useState<CustomerTab>('activities');
  const summary = useQuery(summariseCustomer, { accountId: account.id });
  const { id, name, industry, ownerId } = account;
  const isOwn = team.has(ownerId);
  const Tab = TABS[tab];
  const header = (
    <CustomerHead account={account} summary={summary} isOwn={isOwn}>
      <TabStrip value={tab} counts={summary?.counts} onChange={setTab} />
    </CustomerHead>
  );
  return (
    <Page
      title={name}
      subtitle={dotted(industry, ownerId === user.id ? t('customers.yours') : users.get(ownerId)?.name)}
      recordId={id}
      actions={isOwn && <CustomerMenu account={account} />}
      scrolls={false}
    >
      <Tab account={account} header={header} isOwn={isOwn} counts={summary?.counts} />
    </Page>
  );
}

/** A link to a customer that has been merged opens the survivor. */
function CustomerById({ id }: { id: string }) {
  const { team } = useViewer();
  useRecordAhead('account', id);
  return (
    <WithRecord table="accounts" id={id}>
      {(account) => {
        const { name, mergedIntoId, deletedAt, ownerId } = account;
        if (mergedIntoId) return <CustomerById id={mergedIntoId} />;
        if (!deletedAt) return <Customer account={account} />;
        return (
          <DeletedPage
            table="accounts"
            id={id}
            name={name}
            notice={t('customers.isDeleted')}
            mayRestore={team.has(ownerId)}
          />
        );
      }}
    </WithRecord>
  );
}

export const CustomerScreen = ({ route }: ScreenProps<'Customer'>) => <CustomerById id={route.params.id} />;
