import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { firstStage, resolveStage, type Stage } from '@sales-crm/core/deals/stageMoves';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { restore } from '../../store/edits';
import { useRecord, useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { MoreButton } from '../common/Sheet';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';
import { useReassign } from '../oversight/useReassign';
import { RecordTimeline } from '../timeline/RecordTimeline';
import { useRecordAhead } from '../timeline/recordAhead';
import { DealOverview } from './record/DealOverview';
import { STAGE_ICONS, useDealMoves } from './useDealMoves';

function DealButtons({ deal, onMove }: { deal: Row<'deals'>; onMove(stage: Stage): unknown }) {
  const viewer = useViewer();
  if (deal.deletedAt) return <Button label={t('common.restore')} onPress={() => restore('deals', [deal.id])} />;
  if (deal.closedAt) {
    const stage = resolveStage(viewer, deal.lastOpenStageId);
    const label = t('deals.reopen', { stage: stage.name });
    return <Button kind="outline" icon="rotate-ccw" label={label} onPress={() => onMove(stage)} />;
  }
  return (
    <View className="flex-row gap-3">
      {(['lost', 'won'] as const).map((kind) => (
        <Button
          key={kind}
          kind={kind === 'won' ? 'main' : 'danger'}
          icon={STAGE_ICONS[kind]}
          label={t(`deals.kinds.${kind}`)}
          className="flex-1"
          onPress={() => onMove(firstStage(viewer, kind))}
        />
      ))}
    </View>
  );
}

function DealPage({ deal }: { deal: Row<'deals'> }) {
  const navigation = useNavigation();
  const { team } = useViewer();
  const account = useRecord('accounts', deal.accountId);
  const { chooseStage, moveTo, sheet } = useDealMoves();
  const reassign = useReassign('deals', deal.id);
  const { id } = deal;
  const remove = useRemove('deals', id, t('deals.deleted'));
  const isTeams = team.has(deal.ownerId);
  const mayEdit = isTeams && !deal.deletedAt;
  const onMove = (stage: Stage) => moveTo(deal, stage);
  return (
    <Page
      title={deal.title}
      subtitle={dotted(account?.name, !deal.closedAt && t('deals.closes', { date: formatDate(deal.expectedClose) }))}
      recordId={id}
      scrolls={false}
      actions={
        <MoreButton
          title={deal.title}
          actions={[
            mayEdit && {
              label: t('common.edit'),
              icon: 'edit-2',
              onPress: () => navigation.navigate('DealForm', { id }),
            },
            mayEdit && { label: t('deals.moveTo'), icon: 'columns', onPress: () => chooseStage(deal) },
            mayEdit && reassign.action,
            {
              label: t('deals.changeHistory'),
              icon: 'clock',
              onPress: () => navigation.navigate('FieldHistory', { table: 'deals', id }),
            },
            mayEdit && {
              label: t('common.delete'),
              icon: 'trash-2',
              destructive: true,
              onPress: remove,
            },
          ]}
        />
      }
      footer={isTeams ? <DealButtons deal={deal} onMove={onMove} /> : undefined}
    >
      <RecordTimeline
        relatedType="deal"
        relatedId={id}
        readOnly={!mayEdit}
        header={<DealOverview deal={deal} mayEdit={mayEdit} onMove={onMove} />}
      />
      {sheet}
      {reassign.sheet}
    </Page>
  );
}

export function DealScreen({ route }: ScreenProps<'Deal'>) {
  useRecordAhead('deal', route.params.id);
  return (
    <WithRecord table="deals" id={route.params.id}>
      {(deal) => <DealPage deal={deal} />}
    </WithRecord>
  );
}
