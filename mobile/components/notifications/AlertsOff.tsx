import { t } from '../../i18n/i18n';
import { allowAlerts, usePermissions } from '../../store/permissions';
import { Button } from '../common/Button';
import { SettingsLink } from './SettingsLink';
import { Warning } from './Warning';

/** The banner for as long as notifications are not allowed. */
export function AlertsOff() {
  const permission = usePermissions()?.alerts;
  if (!permission || permission === 'granted') return null;
  return (
    <Warning title={t('notifications.off')} hint={t('notifications.offHint')}>
      {permission === 'askable' ? (
        <Button kind="link" label={t('notifications.turnOn')} onPress={allowAlerts} />
      ) : (
        <SettingsLink permission="notifications" />
      )}
    </Warning>
  );
}
