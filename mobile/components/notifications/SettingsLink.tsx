import { openSettings } from 'expo-linking';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';

export interface SettingsLinkProps {
  permission: 'location' | 'notifications';
}

/** Leads to where a refused permission can be allowed. */
export const SettingsLink = (_: SettingsLinkProps) => (
  <Button role="link" kind="link" label={t('location.openSettings')} onPress={openSettings} />
);
