import { useNavigation } from '@react-navigation/native';
import { listComments } from '@sales-crm/core/cases/queries';
import { isOpenCase } from '@sales-crm/core/cases/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { restore } from '../../store/edits';
import { usePagedQuery, useRecord, useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { Card, Detail, MenuRow } from '../common/Card';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Pill } from '../common/Pill';
import { MoreButton } from '../common/Sheet';
import { SyncMark } from '../common/SyncMarks';
import { Heading, Text } from '../common/Text';
import { TimelineEntry } from '../common/TimelineEntry';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';
import { useReassign } from '../oversight/useReassign';
import { NextStep } from '../tasks/NextStep';
import { CaseMoves } from './CaseMoves';
import { CaseStatusPill } from './CaseRow';
import { CommentBox } from './CommentBox';

type Case = Row<'cases'>;

function Summary({ record, mayChange }: { record: Case; mayChange: boolean }) {
  const navigation = useNavigation();
  const { users } = useViewer();
  const account = useRecord('accounts', record.accountId);
  const { id, status, priority, category, description, ownerId, createdAt, deletedAt } = record;
  return (
    <View className="gap-3 px-4 pb-4">
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {deletedAt && <Pill label={t('cases.deleted')} tone="red" />}
        <CaseStatusPill status={status} />
        <Pill label={t(`cases.priorities.${priority}`)} tone={priority === 'urgent' ? 'red' : 'grey'} icon="flag" />
        <SyncMark recordId={id} />
      </View>
      <Card>
        {account && (
          <MenuRow
            icon="briefcase"
            label={account.name}
            onPress={() => navigation.navigate('Customer', { id: account.id })}
          />
        )}
        <Detail label={t('cases.description')} value={description} />
        <Detail label={t('cases.category')} value={category} />
        <Detail label={t('common.owner')} value={users.get(ownerId)?.name} />
        <Detail label={t('cases.opened')} value={formatDayAndTime(createdAt)} />
      </Card>
      {mayChange && isOpenCase(record) && <NextStep relatedType="case" relatedId={id} />}
      <Heading>{t('cases.comments')}</Heading>
      {mayChange && <CommentBox caseId={id} />}
    </View>
  );
}

function CasePage({ record }: { record: Case }) {
  const navigation = useNavigation();
  const { users, team } = useViewer();
  const reassign = useReassign('cases', record.id);
  const { id, subject, status, ownerId, deletedAt } = record;
  const comments = usePagedQuery(listComments, { caseId: id });
  const mayChange = team.has(ownerId) && !deletedAt;
  const remove = useRemove('cases', id, t('cases.deleted'));
  const menu = (
    <MoreButton
      title={subject}
      actions={[
        status !== 'closed' && {
          label: t('common.edit'),
          icon: 'edit-2',
          onPress: () => navigation.navigate('CaseForm', { id }),
        },
        reassign.action,
        { label: t('common.delete'), icon: 'trash-2', destructive: true, onPress: remove },
      ]}
    />
  );
  return (
    <Page
      title={subject}
      recordId={id}
      scrolls={false}
      actions={mayChange && menu}
      footer={
        mayChange
          ? status !== 'closed' && <CaseMoves record={record} />
          : team.has(ownerId) && <Button label={t('common.restore')} onPress={() => restore('cases', [id])} />
      }
    >
      <PagedList
        joined
        list={comments}
        header={<Summary record={record} mayChange={mayChange} />}
        empty={
          <Text size="small" tone="quiet" className="text-center">
            {t('cases.noComments')}
          </Text>
        }
        renderRow={(comment, index) => (
          <TimelineEntry
            icon="message-square"
            title={users.get(comment.userId)?.name ?? ''}
            body={comment.body}
            caption={formatDayAndTime(comment.at)}
            badge={<SyncMark recordId={comment.id} />}
            isLast={index + 1 === comments.rows?.length}
          />
        )}
      />
      {reassign.sheet}
    </Page>
  );
}

export const CaseScreen = ({ route }: ScreenProps<'Case'>) => (
  <WithRecord table="cases" id={route.params.id}>
    {(record) => <CasePage record={record} />}
  </WithRecord>
);
