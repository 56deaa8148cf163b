import { useNavigation } from '@react-navigation/native';
import { linesOverLimit } from '@sales-crm/core/quotes/approval';
import { listApprovals, type Approval } from '@sales-crm/core/reports/approvals';
import { mayUseScope } from '@sales-crm/core/reports/lens';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted, formatDayAndTime, formatMoney, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useViewer } from '../../store/hooks';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Pill } from '../common/Pill';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { ApprovalButtons } from '../quotes/ApprovalButtons';
import { Unavailable } from '../reports/Unavailable';

const LINES_SHOWN = 5;

function ApprovalCard({ quote, customer, givenAway }: Approval) {
  const navigation = useNavigation();
  const { org, users } = useViewer();
  const money = (amount: string) => formatMoney(amount, org.currency);
  const lines = linesOverLimit(quote.lines, org.discountApprovalPct);
  return (
    <Card>
      <Tap onPress={() => navigation.navigate('Quote', { id: quote.id })} className="gap-2">
        <View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text strong className="shrink">
              {customer}
            </Text>
            <Text strong>{money(quote.total)}</Text>
          </View>
          <Text size="small" tone="quiet">
            {dotted(users.get(quote.ownerId)?.name, quote.number, formatDayAndTime(quote.statusAt))}
          </Text>
        </View>
        <View className="flex-row">
          <Pill tone="amber" label={t('oversight.approvals.givenAway', { amount: money(givenAway) })} />
        </View>
        {lines.length > 0 && (
          <View className="gap-1.5 rounded-xl bg-tint p-3">
            <Text size="caption" strong tone="brand-deep">
              {t('oversight.approvals.overLimit', { limit: formatNumber(org.discountApprovalPct) })}
            </Text>
            {lines.slice(0, LINES_SHOWN).map(({ id, name, qty, unitPrice, listPrice, discountPct }) => (
              <View key={id}>
                <Text size="small">{name}</Text>
                <Text size="small" tone="quiet">
                  {dotted(
                    `${formatNumber(qty)} × ${money(unitPrice)}`,
                    Number(discountPct) > 0 &&
                      t('oversight.approvals.discount', { percent: formatNumber(discountPct) }),
                    Number(listPrice) !== Number(unitPrice) &&
                      t('oversight.approvals.list', { price: money(listPrice) }),
                  )}
                </Text>
              </View>
            ))}
            {lines.length > LINES_SHOWN && (
              <Text size="small" tone="brand">
                {t('oversight.approvals.more', { count: lines.length - LINES_SHOWN })}
              </Text>
            )}
          </View>
        )}
      </Tap>
      <ApprovalButtons quote={quote} />
    </Card>
  );
}

function Inbox({ scope }: { scope: string }) {
  return (
    <Page title={t('oversight.approvals.title')} scrolls={false}>
      <PagedList
        list={usePagedQuery(listApprovals, { scope })}
        renderRow={(approval) => <ApprovalCard {...approval} />}
        empty={
          <EmptyState icon="check" title={t('oversight.approvals.empty')} hint={t('oversight.approvals.emptyHint')} />
        }
      />
    </Page>
  );
}

export function ApprovalsScreen({ route }: ScreenProps<'Approvals'>) {
  const scope = route.params?.scope ?? 'team';
  return mayUseScope(useViewer(), scope) ? <Inbox scope={scope} /> : <Unavailable />;
}
