import { dashboard, type Dashboard } from '@sales-crm/core/reports/dashboard';
import { userScope, type Lens } from '@sales-crm/core/reports/lens';
import { ScrollView, View } from 'react-native';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { useQuery, useViewer } from '../../store/hooks';
import { ChipRow, Segments } from '../common/Chips';
import { Page } from '../common/Page';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import { Bars, ChartCard } from './Bars';
import { Columns } from './Columns';
import { formatRate, useMoney, useRecordsOf } from './figures';
import { PeriodChips } from './PeriodChips';
import { Rings } from './Rings';
import { StageBars } from './StageBars';

const DEFAULTS: Lens = { period: 'month', scope: 'team' };
const OFFSETS = { previous: -1, current: 0 };
const scopeOptions = [
  { value: 'self', label: t('reports.me') },
  { value: 'team', label: t('reports.team') },
];

function Charts({ report }: { report: Dashboard }) {
  const { period, scope, won, conversion } = report;
  const money = useMoney();
  const records = useRecordsOf({ period, scope });
  const wonColumns = (['previous', 'current'] as const).map((when) => ({
    key: when,
    label: t(`reports.${when}.${period}`),
    text: money.exact(won[when].amount),
    spoken: dotted(t('reports.won'), t(`reports.${when}.${period}`), money.exact(won[when].amount)),
    segments: [{ size: Number(won[when].amount), color: when === 'current' ? 'band-top' : 'panel' } as const],
    onPress: records('won', { offset: OFFSETS[when] }),
  }));
  const activityBars = report.activities.map(({ userId, name, count, previousCount }) => ({
    key: userId,
    label: name,
    size: count,
    text: formatNumber(count),
    detail: `${t(`reports.previous.${period}`)}: ${formatNumber(previousCount)}`,
    onPress: records('contacts', { scope: userScope(userId) }),
  }));
  const caseColumns = report.openCases.map(({ priority, count }) => ({
    key: priority,
    label: t(`cases.priorities.${priority}`),
    text: formatNumber(count),
    spoken: `${t(`cases.priorities.${priority}`)}: ${formatNumber(count)}`,
    segments: [{ size: count, color: priority === 'urgent' ? 'red' : 'band-top' } as const],
    onPress: records('openCases', { part: priority }),
  }));
  const conversionRings = (['current', 'previous'] as const).map((when) => ({
    key: when,
    label: t(`reports.${when}.${period}`),
    share: conversion[when].rate ?? 0,
    text: formatRate(conversion[when].rate),
    detail: t('reports.converted', {
      converted: formatNumber(conversion[when].converted),
      created: formatNumber(conversion[when].created),
    }),
    onPress: records('leadsCreated', { offset: OFFSETS[when] }),
  }));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6 pt-1">
      <StageBars lens={{ period, scope }} pipeline={report.pipeline} />
      <ChartCard title={t('reports.won')}>
        <Columns columns={wonColumns} />
      </ChartCard>
      <ChartCard title={t('reports.conversion')}>
        <Rings rings={conversionRings} />
      </ChartCard>
      <ChartCard title={t('reports.cases')}>
        <Columns columns={caseColumns} />
      </ChartCard>
      <ChartCard title={t('reports.activities')} hint={t('reports.activitiesHint')}>
        <Bars bars={activityBars} />
      </ChartCard>
    </ScrollView>
  );
}

export function ReportsScreen() {
  const isRep = useViewer().user.role === 'rep';
  const [{ period, scope }, setLens] = useFilters('reports', DEFAULTS);
  const report = useQuery(dashboard, { period, scope: isRep ? 'self' : scope });
  return (
    <Page title={t('reports.title')} scrolls={false}>
      {!isRep && (
        <View className="px-4 pb-1">
          <Segments options={scopeOptions} value={scope} onChange={(value) => setLens({ scope: value })} />
        </View>
      )}
      <ChipRow>
        <PeriodChips value={period} onChange={(value) => setLens({ period: value })} />
      </ChipRow>
      {report ? <Charts report={report} /> : <ListSkeleton />}
    </Page>
  );
}
