import type { ComponentType } from 'react';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** Keeps a screen from anyone else who reaches it, by a link or by losing the role while it is open. */
export const adminOnly = <Props extends object>(Screen: ComponentType<Props>) =>
  function AdminOnly(props: Props) {
    if (useViewer().user.role === 'admin') return <Screen {...props} />;
    return (
      <Page title={t('menu.settings')}>
        <EmptyState icon="lock" title={t('settings.adminOnly')} />
      </Page>
    );
  };
