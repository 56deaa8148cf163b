import { useNavigation } from '@react-navigation/native';
import { quietPeriods, type ListedCustomer } from '@sales-crm/core/accounts/queries';
import { metresBetween } from '@sales-crm/core/location/rules';
import type { Point } from '@sales-crm/core/location/schema';
import { memo } from 'react';
import { daysFromToday, dotted, formatAmount, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';
import { CallButton } from '../contact/CallButton';
import { pointOf } from '../location/coordinates';
import { selectable, type Selectable } from '../selection/selectable';
import { readRecordAhead } from '../timeline/recordAhead';
import { formatLastContact } from './customerText';

function distanceTo(origin: Point | null, place: Point | null) {
  if (!origin || !place) return null;
  const kilometres = metresBetween(origin, place) / 1000;
  return t('customers.kilometres', { distance: formatNumber(kilometres.toFixed(kilometres < 10 ? 1 : 0)) });
}

interface Props extends Selectable {
  customer: ListedCustomer;
  origin: Point | null;
}

export const CustomerRow = memo(function CustomerRow({ customer, origin, ...selection }: Props) {
  const navigation = useNavigation();
  const { org, user, users } = useViewer();
  const { id, name, ownerId, industry, matchedContact, lastContactAt, openValue } = customer;
  const isQuiet = !lastContactAt || -daysFromToday(lastContactAt) >= quietPeriods[0];
  return (
    <RowCard
      title={name}
      subtitle={dotted(
        distanceTo(origin, pointOf(customer)),
        matchedContact ?? industry,
        Number(openValue) > 0 && t('customers.open', { amount: formatAmount(openValue, org.currency) }),
        ownerId !== user.id && users.get(ownerId)?.name,
      )}
      recordId={id}
      action={<CallButton subject={{ table: 'accounts', id }} name={name} />}
      onPressIn={() => readRecordAhead('account', id)}
      onPress={() => navigation.navigate('Customer', { id })}
      {...selectable(id, name, selection)}
    >
      <Text size="small" tone={isQuiet ? 'amber' : 'quiet'}>
        {lastContactAt
          ? t('customers.contacted', { when: formatLastContact(lastContactAt) })
          : t('customers.neverContacted')}
      </Text>
    </RowCard>
  );
});
