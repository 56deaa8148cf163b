import { PING_RETENTION_DAYS } from '@sales-crm/core/location/schema';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { allowAlerts, allowLocation, usePermissions } from '../../store/permissions';
import { useSharingState } from '../../store/tracking';
import { Button } from '../common/Button';
import { Card, Detail } from '../common/Card';
import { Page } from '../common/Page';
import { Pill } from '../common/Pill';
import { SettingsLink } from '../notifications/SettingsLink';
import { Warning } from '../notifications/Warning';
import { LastPosition } from './LastPosition';

function SharingState() {
  const state = useSharingState();
  const permissions = usePermissions();
  if (!state) return null;
  const label = t(`location.states.${state}`);
  if (state !== 'needsLocation' && state !== 'needsNotifications') {
    return (
      <View className="items-center">
        <Pill label={label} tone={state === 'on' ? 'green' : 'grey'} />
      </View>
    );
  }
  const isLocation = state === 'needsLocation';
  return (
    <Warning title={label} hint={isLocation ? undefined : t('location.needsNotificationsHint')}>
      {(isLocation ? permissions?.location : permissions?.alerts) === 'askable' ? (
        <Button kind="link" label={t('notifications.turnOn')} onPress={isLocation ? allowLocation : allowAlerts} />
      ) : (
        <SettingsLink permission={isLocation ? 'location' : 'notifications'} />
      )}
    </Warning>
  );
}

/** Says what tracking shares and with whom, and takes or withdraws the user's consent. */
export function LocationSharingScreen() {
  const { org, user } = useViewer();
  const permissions = usePermissions();
  const setConsent = (locationConsent: boolean) => save('users', { locationConsent }, user.id);
  async function agree() {
    await setConsent(true);
    await allowLocation();
    if (!permissions?.canShowTracking) await allowAlerts();
  }
  return (
    <Page
      title={t('location.sharingTitle')}
      footer={
        user.locationConsent ? (
          <Button kind="danger" label={t('location.stop')} onPress={() => setConsent(false)} />
        ) : (
          <Button label={t('location.agree')} disabled={!org.trackingEnabled} onPress={agree} />
        )
      }
    >
      <SharingState />
      <Card className="gap-4">
        <Detail label={t('location.what')} value={t('location.whatBody')} />
        <Detail label={t('location.who')} value={t('location.whoBody')} />
        <Detail
          label={t('location.howLong')}
          value={t('location.howLongBody', { days: formatNumber(PING_RETENTION_DAYS) })}
        />
        <Detail label={t('location.choice')} value={t('location.choiceBody')} />
      </Card>
      {user.locationConsent && <LastPosition userId={user.id} />}
    </Page>
  );
}
