import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { isOpenLead } from '@sales-crm/core/leads/schema';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { restore, save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { ActionTray } from '../common/ActionTray';
import { Button } from '../common/Button';
import { Callout, Card, Detail } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { Pill } from '../common/Pill';
import { MoreButton } from '../common/Sheet';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';
import { useContactActions } from '../contact/useContactActions';
import { CustomFieldDetails } from '../customFields/CustomFieldDetails';
import { useReassign } from '../oversight/useReassign';
import { NextStep } from '../tasks/NextStep';
import { RecordTimeline } from '../timeline/RecordTimeline';
import { useRecordAhead } from '../timeline/recordAhead';
import { LeadStatusPill } from './LeadRow';
import { settableStatuses } from './options';
import { useStatusChange } from './useStatusChange';

type Props = { lead: Row<'leads'> };

/** A longer name may be cut short in the title of a small phone. */
const TITLE_ROOM = 36;

function LeadDetails({ lead }: Props) {
  const { users } = useViewer();
  return (
    <Card>
      {lead.status === 'disqualified' && <Detail label={t('leads.reason')} value={lead.disqualifiedReason} />}
      {lead.company.length > TITLE_ROOM && <Detail label={t('leads.company')} value={lead.company} />}
      <Detail label={t('leads.phone')} value={lead.phone} />
      <Detail label={t('leads.email')} value={lead.email} />
      <Detail label={t('leads.notes')} value={lead.notes} />
      <Detail label={t('common.tags')} value={lead.tags.join(', ')} />
      <CustomFieldDetails table="leads" values={lead.custom} />
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Detail label={t('leads.source')} value={t(`leads.sources.${lead.source}`)} />
        <Detail label={t('leads.added')} value={formatDay(lead.createdAt)} />
        <Detail label={t('common.owner')} value={users.get(lead.ownerId)?.name} />
      </View>
    </Card>
  );
}

function LeadOverview({ lead }: Props) {
  const navigation = useNavigation();
  const { id, status, doNotContact } = lead;
  const { actions } = useContactActions({ table: 'leads', id });
  const { changeStatus, reasonSheet } = useStatusChange([id]);
  return (
    <View className="gap-3">
      <View className="gap-3 px-4">
        <ActionTray
          actions={[
            ...actions,
            { label: t('common.edit'), icon: 'edit-2', onPress: () => navigation.navigate('LeadForm', { id }) },
          ]}
        />
        {doNotContact && (
          <View className="items-center">
            <Pill label={t('contact.doNotContact')} tone="red" icon="slash" />
          </View>
        )}
        {isOpenLead(lead) && <NextStep relatedType="lead" relatedId={id} />}
      </View>
      <ChipRow>
        <ChoiceChips options={settableStatuses} value={status} onChange={changeStatus} />
      </ChipRow>
      <View className="gap-3 px-4">
        <LeadDetails lead={lead} />
        {isOpenLead(lead) && (
          <Button label={t('leads.convert.action')} onPress={() => navigation.navigate('ConvertLead', { id })} />
        )}
      </View>
      {reasonSheet}
    </View>
  );
}

const headingOf = ({ id, company, contactName, jobTitle }: Row<'leads'>) => ({
  title: company,
  subtitle: dotted(contactName, jobTitle),
  recordId: id,
});

function LiveLead({ lead }: Props) {
  const navigation = useNavigation();
  const reassign = useReassign('leads', lead.id);
  const { id, doNotContact } = lead;
  const remove = useRemove('leads', id, t('leads.deleted', { count: 1 }));
  const actions = (
    <MoreButton
      title={lead.company}
      actions={[
        reassign.action,
        {
          label: t(doNotContact ? 'leads.allowContact' : 'contact.doNotContact'),
          icon: doNotContact ? 'phone' : 'slash',
          onPress: () => save('leads', { doNotContact: !doNotContact }, id),
        },
        {
          label: t('leads.merge'),
          icon: 'git-merge',
          onPress: () => navigation.navigate('Merge', { table: 'leads', id }),
        },
        {
          label: t('leads.history'),
          icon: 'clock',
          onPress: () => navigation.navigate('FieldHistory', { table: 'leads', id }),
        },
        { label: t('common.delete'), icon: 'trash-2', destructive: true, onPress: remove },
      ]}
    />
  );
  return (
    <Page {...headingOf(lead)} actions={actions} scrolls={false}>
      <RecordTimeline relatedType="lead" relatedId={id} header={<LeadOverview lead={lead} />} />
      {reassign.sheet}
    </Page>
  );
}

function ConvertedLead({ lead, accountId }: Props & { accountId: string }) {
  const navigation = useNavigation();
  return (
    <Page {...headingOf(lead)}>
      <View className="items-center">
        <LeadStatusPill status="converted" />
      </View>
      <Callout
        title={t('leads.openCustomer')}
        subtitle={t('leads.openCustomerHint')}
        onPress={() => navigation.navigate('Customer', { id: accountId })}
      />
      <LeadDetails lead={lead} />
    </Page>
  );
}

function RemovedLead({ lead }: Props) {
  const navigation = useNavigation();
  const { id, mergedIntoId } = lead;
  return (
    <Page {...headingOf(lead)}>
      {mergedIntoId ? (
        <EmptyState icon="git-merge" title={t('leads.isMerged')}>
          <Button label={t('leads.openSurvivor')} onPress={() => navigation.navigate('Lead', { id: mergedIntoId })} />
        </EmptyState>
      ) : (
        <EmptyState icon="trash-2" title={t('leads.isDeleted')}>
          <Button label={t('common.restore')} onPress={() => restore('leads', [id])} />
        </EmptyState>
      )}
    </Page>
  );
}

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  useRecordAhead('lead', route.params.id);
  return (
    <WithRecord table="leads" id={route.params.id}>
      {(lead) => {
        if (lead.deletedAt) return <RemovedLead lead={lead} />;
        if (lead.convertedAccountId) return <ConvertedLead lead={lead} accountId={lead.convertedAccountId} />;
        return <LiveLead lead={lead} />;
      }}
    </WithRecord>
  );
}
