import { waterfall, type Step } from '@sales-crm/core/reports/waterfall';
import { View } from 'react-native';
import { dotted, formatDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { Callout } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ChartCard } from '../reports/Bars';
import { Columns } from '../reports/Columns';
import { useMoney, useRecordsOf } from '../reports/figures';
import { FigureRow } from './FigureRow';
import { useLens } from './LensChips';
import { ReviewPage } from './ReviewPage';

const ICONS: Record<Step, IconName> = {
  opening: 'flag',
  new: 'plus',
  reopened: 'rotate-ccw',
  movedIn: 'log-in',
  raised: 'arrow-up',
  lowered: 'arrow-down',
  won: 'award',
  lost: 'x',
  movedOut: 'log-out',
  deleted: 'trash-2',
  today: 'map-pin',
};
const EFFECTS = {
  level: { sign: '', tone: 'ink', color: 'band-top' },
  gain: { sign: '+', tone: 'blue', color: 'blue' },
  loss: { sign: '−', tone: 'red', color: 'red' },
  // Leaves the pipeline too, but is good news.
  won: { sign: '−', tone: 'green', color: 'green' },
} as const;

export function ChangesScreen() {
  const [lens] = useLens();
  const money = useMoney();
  const records = useRecordsOf(lens);
  const changes = useQuery(waterfall, lens);
  const rows = (changes?.steps ?? [])
    .filter(({ effect, count }) => effect === 'level' || count > 0)
    .map(({ step, effect, count, amount, from, to }) => {
      const { sign, tone, color } = EFFECTS[step === 'won' ? step : effect];
      const row = {
        icon: ICONS[step],
        label: t(`oversight.changes.steps.${step}`),
        detail: t('common.counts.deals', { count }),
        value: sign + money.exact(amount),
        tone,
        onPress: records('step', { part: step }),
      };
      const segments = [
        { size: Math.min(Number(from), Number(to)), color: 'transparent' } as const,
        { size: Number(amount), color },
      ];
      return {
        row,
        column: { key: step, icon: row.icon, spoken: dotted(row.label, row.value), segments, onPress: row.onPress },
      };
    });
  return (
    <ReviewPage title={t('oversight.changes.title')}>
      {changes && (
        <>
          {changes.slipped.count > 0 && (
            <Callout
              title={t('oversight.changes.slipped', changes.slipped)}
              subtitle={t('oversight.changes.slippedHint', { amount: money.exact(changes.slipped.amount) })}
              onPress={records('slipped')}
            />
          )}
          <ChartCard title={t('oversight.changes.since', { date: formatDate(changes.startDate) })}>
            <Columns columns={rows.map(({ column }) => column)} />
            <View>
              {rows.map(({ row, column }) => (
                <FigureRow key={column.key} {...row} />
              ))}
            </View>
          </ChartCard>
        </>
      )}
    </ReviewPage>
  );
}
