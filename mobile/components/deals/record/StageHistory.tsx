import { stageHistory } from '@sales-crm/core/deals/dealDetails';
import { View } from 'react-native';
import { dotted, formatDay } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useQuery, useViewer } from '../../../store/hooks';
import { Pill } from '../../common/Pill';
import { Heading } from '../../common/Text';
import { TimelineEntry } from '../../common/TimelineEntry';
import { STAGE_ICONS } from '../useDealMoves';

function TimeInStage({ days, isCurrent }: { days: number; isCurrent: boolean }) {
  const time = days === 0 ? t('deals.underADay') : t('deals.days', { count: days });
  return isCurrent ? <Pill label={t('deals.soFar', { time })} tone="blue" /> : <Pill label={time} tone="grey" />;
}

export function StageHistory({ dealId }: { dealId: string }) {
  const { users } = useViewer();
  const entries = useQuery(stageHistory, { dealId }) ?? [];
  return (
    <>
      <Heading>{t('deals.stageHistory')}</Heading>
      <View role="group" aria-label={t('deals.stageHistory')} className="-mb-4">
        {entries.map(({ id, stage, userId, at, days }, index) => (
          <TimelineEntry
            key={id}
            icon={index > 0 && stage.kind === 'open' ? 'check' : STAGE_ICONS[stage.kind]}
            title={stage.deletedAt ? t('deals.removedStage', { name: stage.name }) : stage.name}
            caption={dotted(formatDay(at), users.get(userId)?.name)}
            badge={days === null ? undefined : <TimeInStage days={days} isCurrent={index === 0} />}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </>
  );
}
