import { funnel, outcomes } from '@sales-crm/core/reports/outcomes';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { Text } from '../common/Text';
import { Bars, ChartCard } from '../reports/Bars';
import { formatDays, formatRate, useMoney, useRecordsOf } from '../reports/figures';
import { FigureRow } from './FigureRow';
import { useLens } from './LensChips';
import { OutcomeFigures } from './OutcomeFigures';
import { ReviewPage } from './ReviewPage';

/** Reasons are free text, so there can be as many as there are losses. */
const REASONS_SHOWN = 12;

export function LossesScreen() {
  const [lens] = useLens();
  const money = useMoney();
  const records = useRecordsOf(lens);
  const ended = useQuery(outcomes, lens);
  const stages = useQuery(funnel, lens);
  return (
    <ReviewPage title={t('oversight.losses.title')}>
      {ended && stages && (
        <>
          <OutcomeFigures lens={lens} />
          <ChartCard title={t('oversight.losses.reasons')}>
            <Bars
              bars={ended.reasons.slice(0, REASONS_SHOWN).map(({ reason, amount, count }) => ({
                key: reason,
                label: reason,
                size: Number(amount),
                text: money.short(amount),
                spoken: dotted(money.exact(amount), t('common.counts.deals', { count })),
                onPress: records('lost', { part: reason }),
              }))}
            />
            {ended.lost.count === 0 ? (
              <Text tone="quiet">{t('oversight.losses.noLosses')}</Text>
            ) : (
              <FigureRow
                icon="x"
                label={t('oversight.losses.all')}
                detail={t('common.counts.deals', ended.lost)}
                value={money.exact(ended.lost.amount)}
                onPress={records('lost')}
              />
            )}
          </ChartCard>
          <ChartCard title={t('oversight.losses.funnel')} hint={t('oversight.losses.funnelHint')}>
            <Bars
              full={1}
              bars={stages.map(({ stageId, name, conversion, days, left, advanced, lost }) => ({
                key: stageId,
                label: name,
                size: conversion ?? 0,
                text: formatRate(conversion),
                detail:
                  days === null
                    ? t('oversight.losses.noExits')
                    : dotted(
                        t('oversight.losses.exits', {
                          left: formatNumber(left),
                          advanced: formatNumber(advanced),
                          lost: formatNumber(lost),
                        }),
                        t('oversight.losses.inStage', { days: formatDays(days) }),
                      ),
                onPress: records('exits', { part: stageId }),
              }))}
            />
          </ChartCard>
        </>
      )}
    </ReviewPage>
  );
}
