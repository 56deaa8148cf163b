import type { Row } from '@sales-crm/core/database/tables';
import { resolveStage, stagesOfKind, type Stage } from '@sales-crm/core/deals/stageMoves';
import { View } from 'react-native';
import { formatDate } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useViewer } from '../../../store/hooks';
import { Icon } from '../../common/Icon';
import { Tap } from '../../common/Tap';
import { Text } from '../../common/Text';
import { STAGE_ICONS } from '../useDealMoves';

function Outcome({ deal, stage, closedAt }: { deal: Row<'deals'>; stage: Stage; closedAt: string }) {
  const tone = stage.kind === 'won' ? 'green' : 'red';
  return (
    <View
      className={`flex-row items-center gap-3 rounded-2xl p-4 ${tone === 'green' ? 'bg-green-fill' : 'bg-red-fill'}`}
    >
      <Icon name={STAGE_ICONS[stage.kind]} size={24} color={tone} />
      <View className="flex-1">
        <Text strong tone={tone}>
          {t('deals.closedOn', { stage: stage.name, date: formatDate(closedAt) })}
        </Text>
        {deal.lostReason ? (
          <Text size="small" tone={tone}>
            {deal.lostReason}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The open stages as steps, or how the deal ended. Without `onMove` it only shows. */
export function StageStepper({ deal, onMove }: { deal: Row<'deals'>; onMove?(stage: Stage): unknown }) {
  const viewer = useViewer();
  const current = resolveStage(viewer, deal.stageId);
  if (deal.closedAt) return <Outcome deal={deal} stage={current} closedAt={deal.closedAt} />;
  const steps = stagesOfKind(viewer, 'open');
  const box = 'min-h-11 min-w-11 max-w-full grow justify-center gap-1.5';
  return (
    <View className="flex-row flex-wrap gap-1">
      {steps.map((stage, index) => {
        const isCurrent = stage === current;
        const step = (
          <>
            <View className={`h-2 rounded-full ${index <= steps.indexOf(current) ? 'bg-brand' : 'bg-panel'}`} />
            <Text size="caption" strong={isCurrent} tone={isCurrent ? 'brand' : 'quiet'} className="text-center">
              {stage.name}
            </Text>
          </>
        );
        return onMove && !isCurrent ? (
          <Tap
            key={stage.id}
            aria-label={t('deals.moveToStage', { stage: stage.name })}
            onPress={() => onMove(stage)}
            className={box}
          >
            {step}
          </Tap>
        ) : (
          <View
            key={stage.id}
            accessible
            role="img"
            aria-label={isCurrent ? t('deals.inStage', { stage: stage.name }) : stage.name}
            className={box}
          >
            {step}
          </View>
        );
      })}
    </View>
  );
}
