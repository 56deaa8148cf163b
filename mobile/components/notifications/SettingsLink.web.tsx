import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { refreshPermissions } from '../../store/permissions';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import type { SettingsLinkProps } from './SettingsLink';

export function SettingsLink({ permission }: SettingsLinkProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button role="link" kind="link" label={t('location.openSettings')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('location.browserSettingsTitle')} onClose={() => (setOpen(false), refreshPermissions())}>
          <Text>{t('location.browserSettings', { permission: t(`location.permissions.${permission}`) })}</Text>
        </Sheet>
      )}
    </>
  );
}
