import { sumAmounts } from '@sales-crm/core/money/amounts';
import { mayUseScope, peopleIn } from '@sales-crm/core/reports/lens';
import { maySetTarget } from '@sales-crm/core/targets/changes';
import { addMonthsTo } from '@sales-crm/core/targets/months';
import { targetsBetween } from '@sales-crm/core/targets/queries';
import { targetInput } from '@sales-crm/core/targets/schema';
import type { User } from '@sales-crm/core/team/directory';
import { dateIn } from '@sales-crm/core/time/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { showProblem } from '../../store/toasts';
import { IconButton } from '../common/Button';
import { RowCard } from '../common/Card';
import { NoMatches } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { formatMonth, useMoney } from '../reports/figures';
import { Unavailable } from '../reports/Unavailable';
import { TargetSheet } from './TargetSheet';

function Targets({ scope, firstMonth }: { scope: string; firstMonth: string }) {
  const viewer = useViewer();
  const money = useMoney();
  const [month, setMonth] = useState(firstMonth);
  const [edited, setEdited] = useState<User | null>(null);
  const userIds = peopleIn(viewer, scope);
  const targets = useQuery(targetsBetween, {
    userIds,
    startDate: `${month}-01`,
    endDate: `${addMonthsTo(month, 1)}-01`,
  });
  const people =
    targets &&
    [...viewer.users.values()].filter(({ id, active }) => userIds.includes(id) && (active || Number(targets[id]) > 0));
  const total = sumAmounts(Object.values(targets ?? {}), viewer.org.currency);
  return (
    <Page title={t('oversight.target.title')} scrolls={false}>
      <View className="mx-4 mb-2 flex-row items-center rounded-2xl bg-panel p-1">
        <IconButton
          kind="bare"
          icon="chevron-left"
          label={t('oversight.target.earlier')}
          onPress={() => setMonth(addMonthsTo(month, -1))}
        />
        <View className="flex-1 items-center">
          <Text strong tone="brand-deep">
            {formatMonth(month, 'full')}
          </Text>
          <Text size="small" tone="brand-deep">
            {t('oversight.target.total', { amount: money.exact(total) })}
          </Text>
        </View>
        <IconButton
          kind="bare"
          icon="chevron-right"
          label={t('oversight.target.later')}
          onPress={() => setMonth(addMonthsTo(month, 1))}
        />
      </View>
      <PagedList
        list={{ rows: people }}
        empty={<NoMatches />}
        renderRow={(user) => {
          const [amount = '0', isEditable] = [targets?.[user.id], maySetTarget(viewer, user.id)];
          return (
            <RowCard
              title={user.name}
              subtitle={isEditable ? t(`common.roles.${user.role}`) : t('oversight.target.byManager')}
              badge={
                Number(amount) > 0 ? (
                  <Text strong>{money.exact(amount)}</Text>
                ) : (
                  <Text size="small" tone={isEditable ? 'brand' : 'quiet'}>
                    {t(isEditable ? 'oversight.target.add' : 'oversight.target.none')}
                  </Text>
                )
              }
              onPress={() => (isEditable ? setEdited(user) : showProblem(t('oversight.target.byManager')))}
            />
          );
        }}
      />
      {edited && (
        <TargetSheet user={edited} month={month} amount={targets?.[edited.id]} onClose={() => setEdited(null)} />
      )}
    </Page>
  );
}

export function TargetsScreen({ route: { params } }: ScreenProps<'Targets'>) {
  const viewer = useViewer();
  const scope = params?.scope ?? 'team';
  const month =
    targetInput.shape.month.safeParse(params?.month).data ?? dateIn(new Date(), viewer.org.timeZone).slice(0, 7);
  return mayUseScope(viewer, scope) ? <Targets scope={scope} firstMonth={month} /> : <Unavailable />;
}
