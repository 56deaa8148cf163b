import { useNavigation } from '@react-navigation/native';
import { forecast, type Outlook } from '@sales-crm/core/reports/forecast';
import { ScrollView, View } from 'react-native';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { colors } from '../../theme/theme';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Tap } from '../common/Tap';
import { Heading, Text } from '../common/Text';
import { ChartCard } from '../reports/Bars';
import { Columns } from '../reports/Columns';
import { formatMonth, formatTenths, useMoney, useRecordsOf } from '../reports/figures';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import { LensChips, useLens } from './LensChips';
import { ReviewLinks } from './ReviewLinks';

const PARTS = ['won', 'weighted', 'open', 'target'] as const;
const PART_COLORS = { won: 'brand-deep', weighted: 'band-top', open: 'panel', target: 'ink' } as const;

function OutlookCard({ title, outlook, isHeadline }: { title: string; outlook: Outlook; isHeadline?: boolean }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { lens, gap, coverage, target, expected, startDate } = outlook;
  const records = useRecordsOf(lens);
  const format = isHeadline ? money.exact : money.short;
  const isShort = Number(gap) > 0;
  const open = {
    won: records('won'),
    weighted: records('closing'),
    open: records('closing'),
    target: () => navigation.navigate('Targets', { scope: lens.scope, month: startDate.slice(0, 7) }),
  };
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={3} strong>
          {title}
        </Text>
        {Number(target) > 0 && (
          <Tap onPress={records('outlook')} className="-my-2.5 min-h-11 justify-center">
            <Pill
              tone={isShort ? 'amber' : 'green'}
              label={t(`oversight.forecast.${isShort ? 'short' : 'ahead'}`, { amount: format(gap.replace('-', '')) })}
            />
          </Tap>
        )}
      </View>
      <View className="flex-row flex-wrap">
        {PARTS.map((part) => (
          <Tap
            key={part}
            aria-label={dotted(`${t(`oversight.forecast.${part}`)}: ${money.exact(outlook[part])}`, title)}
            onPress={open[part]}
            className={`min-h-11 grow justify-center ${isHeadline ? 'min-w-[50%] py-1' : 'min-w-[25%]'}`}
          >
            <Text size={isHeadline ? 'title' : 'small'} strong>
              {format(outlook[part])}
            </Text>
            <Text size="caption" tone="quiet">
              {t(`oversight.forecast.${part}`)}
            </Text>
          </Tap>
        ))}
      </View>
      <Tap onPress={records('outlook')} className="-mb-3 -mt-2 min-h-11 justify-center">
        <Text size="small" tone="quiet">
          {dotted(
            t('oversight.forecast.expected', { amount: format(expected) }),
            coverage !== null && t('oversight.forecast.coverage', { times: formatTenths(coverage) }),
          )}
        </Text>
      </Tap>
    </Card>
  );
}

function MonthChart({ months, scope }: { months: Outlook[]; scope: string }) {
  const money = useMoney();
  const records = useRecordsOf({ scope, period: 'month' });
  const columns = months.map((month) => ({
    key: month.startDate,
    label: formatMonth(month.startDate, 'short'),
    spoken: dotted(
      formatMonth(month.startDate, 'full'),
      ...PARTS.map((part) => `${t(`oversight.forecast.${part}`)} ${money.exact(month[part])}`),
    ),
    segments: [
      { size: Number(month.won), color: PART_COLORS.won },
      { size: Number(month.weighted), color: PART_COLORS.weighted },
      { size: Number(month.open) - Number(month.weighted), color: PART_COLORS.open },
    ],
    mark: Number(month.target),
    onPress: records('outlook', month.lens),
  }));
  return (
    <ChartCard title={t('oversight.forecast.byMonth')} hint={t('oversight.forecast.note')}>
      <Columns columns={columns} />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {PARTS.map((part) => (
          <View key={part} className="flex-row items-center gap-1.5">
            <View
              className={`w-3 rounded-sm ${part === 'target' ? 'h-0.5' : 'h-3'}`}
              style={{ backgroundColor: colors[PART_COLORS[part]] }}
            />
            <Text size="caption" tone="quiet">
              {t(`oversight.forecast.${part}`)}
            </Text>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

export function ForecastView() {
  const [lens] = useLens();
  const answer = useQuery(forecast, lens);
  return (
    <>
      <LensChips />
      {answer ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6 pt-1">
          <OutlookCard title={t(`reports.current.${answer.total.lens.period}`)} outlook={answer.total} isHeadline />
          <MonthChart months={answer.months} scope={lens.scope} />
          <ReviewLinks />
          <Heading>{t('oversight.forecast.months')}</Heading>
          {answer.months.map((month) => (
            <OutlookCard key={month.startDate} title={formatMonth(month.startDate, 'full')} outlook={month} />
          ))}
        </ScrollView>
      ) : (
        <ListSkeleton />
      )}
    </>
  );
}
