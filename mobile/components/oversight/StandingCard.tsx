import { useNavigation } from '@react-navigation/native';
import { ratio } from '@sales-crm/core/reports/arithmetic';
import { userScope } from '@sales-crm/core/reports/lens';
import type { Standing } from '@sales-crm/core/reports/team';
import { DAY_MS, type Period } from '@sales-crm/core/time/calendar';
import { memo } from 'react';
import { View } from 'react-native';
import { dotted, formatDayAndTime, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { isTextLarge } from '../../theme/textSize';
import { Avatar } from '../common/Avatar';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { useMoney, useRecordsOf } from '../reports/figures';

export const syncText = (lastSyncAt: string | null | undefined) =>
  lastSyncAt ? t('oversight.team.synced', { when: formatDayAndTime(lastSyncAt) }) : t('oversight.team.neverSynced');

/** After a day without a sync, her figures may only look idle. */
const isStale = (lastSyncAt: string | null | undefined) => !lastSyncAt || Date.now() - Date.parse(lastSyncAt) > DAY_MS;

export const StandingCard = memo(function StandingCard({
  person,
  period,
  lastSyncAt,
}: {
  person: Standing;
  period: Period;
  lastSyncAt?: string | null;
}) {
  const navigation = useNavigation();
  const money = useMoney();
  const records = useRecordsOf({ period, scope: userScope(person.id) });
  const { id, name, active, won, target, atRisk } = person;
  const share = ratio(won, target);
  const figures = [
    { label: t('oversight.team.open'), value: money.short(person.open), onPress: records('open') },
    { label: t('oversight.team.weighted'), value: money.short(person.weighted), onPress: records('open') },
    { label: t('oversight.team.activities'), value: formatNumber(person.activities), onPress: records('contacts') },
  ];
  const wonText = t('oversight.target.won', { amount: money.exact(won) });
  return (
    <View className="rounded-2xl border border-line bg-white px-4 pb-1 pt-3">
      <View className={isTextLarge() ? 'items-start' : 'flex-row items-center gap-2'}>
        <Tap
          onPress={() => navigation.navigate('Rep', { id })}
          className={`flex-row items-center gap-3 ${isTextLarge() ? 'w-full' : 'flex-1'}`}
        >
          <Avatar name={name} />
          <View className="flex-1">
            <Text strong numberOfLines={2}>
              {name}
            </Text>
            <Text size="caption" tone={active && isStale(lastSyncAt) ? 'amber' : 'quiet'}>
              {active ? syncText(lastSyncAt) : t('oversight.team.deactivated')}
            </Text>
          </View>
        </Tap>
        {atRisk > 0 && (
          <Tap
            aria-label={dotted(t('oversight.team.atRisk', { count: atRisk }), name)}
            onPress={records('atRisk')}
            className="min-h-11 justify-center"
          >
            <Pill label={t('oversight.team.atRisk', { count: atRisk })} tone="amber" />
          </Tap>
        )}
      </View>
      <Tap onPress={records('won')} className="min-h-11 justify-center gap-1.5 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text size="small">
            {share === null
              ? dotted(wonText, t('oversight.target.none'))
              : `${wonText} ${t('oversight.target.of', { amount: money.exact(target) })}`}
          </Text>
          {share !== null && share >= 1 && <Pill label={t('oversight.target.reached')} tone="green" />}
        </View>
        {share !== null && <ProgressBar label={t('oversight.target.progress')} share={share} />}
      </Tap>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {figures.map(({ label, value, onPress }) => (
          <Tap
            key={label}
            aria-label={dotted(`${label}: ${value}`, name)}
            onPress={onPress}
            className="min-h-11 min-w-16 justify-center"
          >
            <Text size="small" strong>
              {value}
            </Text>
            <Text size="caption" tone="quiet">
              {label}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
});
