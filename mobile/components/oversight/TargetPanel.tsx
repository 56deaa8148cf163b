import { useNavigation } from '@react-navigation/native';
import { ratio } from '@sales-crm/core/reports/arithmetic';
import { attainment } from '@sales-crm/core/reports/forecast';
import type { Lens } from '@sales-crm/core/reports/lens';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { ProgressBar } from '../common/ProgressBar';
import { Tap } from '../common/Tap';
import { Heading, Text } from '../common/Text';
import { formatMonth, useMoney, useRecordsOf } from '../reports/figures';

/** Won against target. The amount won opens its deals, and the target opens the targets that it adds up. */
export function TargetBar({ lens, won, target }: { lens: Lens; won: string; target: string }) {
  const navigation = useNavigation();
  const money = useMoney();
  const records = useRecordsOf(lens);
  const share = ratio(won, target);
  return (
    <View className={`rounded-2xl bg-panel px-4 ${share === null ? '' : 'pb-4'}`}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Tap onPress={records('won')} className="min-h-11 grow justify-center">
          <Text strong tone="brand-deep">
            {t('oversight.target.won', { amount: money.exact(won) })}
          </Text>
        </Tap>
        <Tap onPress={() => navigation.navigate('Targets', { scope: lens.scope })} className="min-h-11 justify-center">
          <Text tone="brand-deep">
            {share === null ? t('oversight.target.none') : t('oversight.target.of', { amount: money.exact(target) })}
          </Text>
        </Tap>
      </View>
      {share !== null && <ProgressBar label={t('oversight.target.progress')} share={share} onPanel />}
    </View>
  );
}

/** This month's target for Today: a rep's own, or a manager's team's. */
export function TargetPanel() {
  const lens: Lens = { period: 'month', scope: useViewer().user.role === 'rep' ? 'self' : 'team' };
  const month = useQuery(attainment, lens);
  if (!month) return null;
  return (
    <View className="gap-2">
      <Heading>
        {t(lens.scope === 'team' ? 'oversight.target.teamOfMonth' : 'oversight.target.ofMonth', {
          month: formatMonth(month.startDate, 'long'),
        })}
      </Heading>
      <TargetBar lens={lens} won={month.won} target={month.target} />
    </View>
  );
}
