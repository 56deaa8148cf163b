import { liveStages, stagesOfKind, type Stage } from '@sales-crm/core/deals/stageMoves';
import { swapOrders } from '@sales-crm/core/deals/stageRules';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { Button, IconButton } from '../common/Button';
import { RowCard } from '../common/Card';
import { Page } from '../common/Page';
import { LostReasons } from './LostReasons';
import { RemoveStageSheet } from './RemoveStageSheet';
import { StageSheet } from './StageSheet';

function StageRow({ stage, onPress }: { stage: Stage; onPress(): void }) {
  const viewer = useViewer();
  const { name, kind, probabilityPct, idleDays } = stage;
  const peers = stagesOfKind(viewer, kind);
  const arrow = (direction: 'earlier' | 'later') => {
    const neighbour = peers[peers.indexOf(stage) + (direction === 'earlier' ? -1 : 1)];
    const swap = (other: Stage) =>
      saveAll(swapOrders(viewer, stage, other).map(({ id, order }) => ({ table: 'stages', id, payload: { order } })));
    return (
      <IconButton
        label={t(`deals.stages.${direction}`, { name })}
        icon={direction === 'earlier' ? 'arrow-up' : 'arrow-down'}
        kind="bare"
        disabled={!neighbour}
        onPress={() => neighbour && swap(neighbour)}
      />
    );
  };
  return (
    <RowCard
      title={name}
      subtitle={dotted(
        kind === 'open' ? t('deals.percent', { value: probabilityPct }) : t(`deals.stages.closes.${kind}`),
        idleDays !== null && t('deals.stages.idleAfter', { count: idleDays }),
      )}
      recordId={stage.id}
      action={
        peers.length > 1 && (
          <View className="flex-row">
            {arrow('earlier')}
            {arrow('later')}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

export function StagesScreen() {
  const viewer = useViewer();
  const [editing, setEditing] = useState<{ stage?: Stage } | null>(null);
  const [removing, setRemoving] = useState<Stage | null>(null);
  const edited = editing?.stage;
  const isRemovable = edited && stagesOfKind(viewer, edited.kind).length > 1;
  return (
    <Page title={t('deals.stages.title')}>
      {liveStages(viewer).map((stage) => (
        <StageRow key={stage.id} stage={stage} onPress={() => setEditing({ stage })} />
      ))}
      <Button kind="outline" icon="plus" label={t('deals.stages.add')} onPress={() => setEditing({})} />
      <LostReasons />
      {editing && (
        <StageSheet
          stage={edited}
          onRemove={isRemovable ? () => (setEditing(null), setRemoving(edited)) : undefined}
          onClose={() => setEditing(null)}
        />
      )}
      {removing && <RemoveStageSheet stage={removing} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
