import { findNearestAccount } from '@sales-crm/core/location/queries';
import { View } from 'react-native';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { usePresence } from '../../store/presence';
import { IconDisc } from '../common/Icon';
import { Text } from '../common/Text';
import { formatCoordinates, pointOf } from './coordinates';

/** Where a member of the team was last, or why that is not known. */
export function LastPosition({ userId }: { userId: string }) {
  const { org, users } = useViewer();
  const { lastLat, lastLng, lastLocationAt } = usePresence()[userId] ?? {};
  const point = pointOf({ lat: lastLat, lng: lastLng });
  const near = useQuery(findNearestAccount, point);
  const whyNone = !org.trackingEnabled ? 'trackingOff' : users.get(userId)?.locationConsent ? 'noneYet' : 'notAgreed';
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="map-pin" />
      <View className="flex-1">
        <Text size="small" tone="quiet">
          {dotted(t('location.lastPosition'), lastLocationAt && formatDayAndTime(lastLocationAt))}
        </Text>
        {near && <Text>{t('location.near', { name: near.name })}</Text>}
        <Text selectable>{formatCoordinates(point) ?? t(`location.${whyNone}`)}</Text>
      </View>
    </View>
  );
}
