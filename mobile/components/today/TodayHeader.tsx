import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useFilters } from '../../store/filters';
import { useUnread } from '../../store/inbox';
import { useSharingState } from '../../store/tracking';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { AlertsOff } from '../notifications/AlertsOff';
import { NotificationRow } from '../notifications/NotificationRow';
import { TargetPanel } from '../oversight/TargetPanel';
import { SetUpSteps } from './SetUpSteps';

const UNREAD_SHOWN = 2;
const DEFAULTS = { wasOpened: false };

/** Asks once for consent, and says whenever sharing that was agreed cannot run. */
function SharingPrompt() {
  const navigation = useNavigation();
  const state = useSharingState();
  const [{ wasOpened }, choose] = useFilters('sharingPrompt', DEFAULTS);
  const open = () => (choose({ wasOpened: true }), navigation.navigate('LocationSharing'));
  if (state === 'needsLocation' || state === 'needsNotifications')
    return <Callout title={t('location.sharingTitle')} subtitle={t(`location.states.${state}`)} onPress={open} />;
  if (state !== 'notAgreed' || wasOpened) return null;
  return <Callout title={t('location.invitation')} subtitle={t('location.invitationHint')} onPress={open} />;
}

/** Everything on Today above the agenda. */
export function TodayHeader() {
  const navigation = useNavigation();
  const unread = useUnread();
  return (
    <View>
      {/* Clipped, so that only the foot casts a shadow. */}
      <View className="overflow-hidden pb-2">
        <View className="gap-3 rounded-b-3xl border-b border-line bg-white px-4 pb-4 shadow">
          <TargetPanel />
          <View className="flex-row flex-wrap gap-1 min-[360px]:gap-2">
            <Button
              kind="solid"
              icon="map-pin"
              label={t('location.checkIn')}
              onPress={() => navigation.navigate('CheckIn')}
            />
            <Button kind="outline" label={t('menu.reports')} onPress={() => navigation.navigate('Reports')} />
            <Button kind="outline" label={t('menu.cases')} onPress={() => navigation.navigate('Cases')} />
          </View>
        </View>
      </View>
      <View className="gap-2.5 px-4 pt-1">
        <AlertsOff />
        {unread.slice(0, UNREAD_SHOWN).map((entry) => (
          <NotificationRow key={entry.id} entry={entry} />
        ))}
        {unread.length > UNREAD_SHOWN && (
          <Button
            kind="link"
            label={t('notifications.moreUnread', { count: unread.length - UNREAD_SHOWN })}
            onPress={() => navigation.navigate('Notifications')}
          />
        )}
        <SharingPrompt />
        <SetUpSteps />
      </View>
    </View>
  );
}
