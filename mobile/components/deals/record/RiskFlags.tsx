import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { daysIdle, risksOf, type Risk } from '@sales-crm/core/deals/risk';
import { resolveStage } from '@sales-crm/core/deals/stageMoves';
import { addDaysToDate, dateIn } from '@sales-crm/core/time/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { save } from '../../../store/edits';
import { useViewer } from '../../../store/hooks';
import { showDone } from '../../../store/toasts';
import { Button } from '../../common/Button';
import { ActionSheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { useNow } from '../../tasks/useNow';
import { riskTone } from '../RiskPill';

const DATE_OFFERS = [
  ['week', 7],
  ['fortnight', 14],
  ['month', 30],
] as const;

function NewDateSheet({ id, today, onClose }: { id: string; today: string; onClose(): void }) {
  const navigation = useNavigation();
  const offers = DATE_OFFERS.map(([name, days]) => {
    const expectedClose = addDaysToDate(today, days);
    const date = formatDate(expectedClose);
    return {
      label: t(`deals.newDate.${name}`),
      detail: date,
      onPress: () => save('deals', { expectedClose }, id).then(() => showDone(t('deals.dateMoved', { date }))),
    };
  });
  const other = { label: t('deals.newDate.other'), onPress: () => navigation.navigate('DealForm', { id }) };
  return <ActionSheet title={t('deals.newDate.title')} actions={[...offers, other]} onClose={onClose} />;
}

/** Why a deal is at risk, each reason with what puts it right. */
export function RiskFlags({ deal, mayEdit }: { deal: Row<'deals'>; mayEdit: boolean }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const now = new Date(useNow());
  const [isDating, setDating] = useState(false);
  const stage = resolveStage(viewer, deal.stageId);
  const link = { relatedType: 'deal', relatedId: deal.id } as const;
  const flags: Record<Risk, { reason: string; remedy(): void }> = {
    closeDatePassed: {
      reason: t('deals.reasons.closeDatePassed', { date: formatDate(deal.expectedClose) }),
      remedy: () => setDating(true),
    },
    noNextStep: { reason: t('deals.reasons.noNextStep'), remedy: () => navigation.navigate('TaskForm', link) },
    idle: {
      reason: t('deals.reasons.idle', { days: daysIdle(deal, now), stage: stage.name, allowed: stage.idleDays ?? 0 }),
      remedy: () => navigation.navigate('LogActivity', link),
    },
    slipping: {
      reason: t('deals.reasons.slipping', { pushes: deal.closeDatePushes }),
      remedy: () => navigation.navigate('TaskForm', { ...link, type: 'meeting' }),
    },
  };
  return (
    <>
      {risksOf(deal, stage, { org: viewer.org, now }).map((risk) => {
        const tone = riskTone(risk);
        return (
          <View
            key={risk}
            className={`flex-row flex-wrap items-center gap-2 rounded-2xl px-4 py-2.5 ${tone === 'red' ? 'bg-red-fill' : 'bg-amber-fill'}`}
          >
            <View className="min-w-32 flex-1">
              <Text size="small" strong tone={tone}>
                {t(`deals.risks.${risk}`)}
              </Text>
              <Text size="small" tone={tone}>
                {flags[risk].reason}
              </Text>
            </View>
            {mayEdit && <Button kind="outline" label={t(`deals.remedies.${risk}`)} onPress={flags[risk].remedy} />}
          </View>
        );
      })}
      {isDating && (
        <NewDateSheet id={deal.id} today={dateIn(now, viewer.org.timeZone)} onClose={() => setDating(false)} />
      )}
    </>
  );
}
