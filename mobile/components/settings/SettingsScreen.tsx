import type { ScreenProps } from '../../app/routes';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { MenuRow } from '../common/Card';
import { Page } from '../common/Page';
import { Heading } from '../common/Text';
import { useSignOut } from '../menu/useSignOut';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const { user, org } = useViewer();
  const signOut = useSignOut();
  const rates = t('settings.rates', {
    tax: formatNumber(org.taxRatePct),
    limit: formatNumber(org.discountApprovalPct),
  });
  return (
    <Page title={t('menu.settings')}>
      <Heading>{t('settings.you')}</Heading>
      <MenuRow icon="user" label={t('settings.profile')} detail={user.email} onPress={() => navigate('Profile')} />
      <MenuRow icon="lock" label={t('settings.changePassword')} onPress={() => navigate('Password')} />
      <MenuRow icon="map-pin" label={t('settings.locationSharing')} onPress={() => navigate('LocationSharing')} />
      <MenuRow icon="log-out" label={t('menu.signOut')} onPress={signOut} />
      {user.role !== 'rep' && (
        <>
          <Heading>{org.name}</Heading>
          <MenuRow icon="users" label={t('team.title')} detail={t('team.summary')} onPress={() => navigate('Team')} />
        </>
      )}
      {user.role === 'admin' && (
        <>
          <MenuRow
            icon="sliders"
            label={t('settings.organisation')}
            detail={dotted(org.currency, rates)}
            onPress={() => navigate('Organisation')}
          />
          <MenuRow icon="columns" label={t('settings.stages')} onPress={() => navigate('Stages')} />
          <MenuRow icon="file-text" label={t('settings.companyProfile')} onPress={() => navigate('CompanyProfile')} />
          <MenuRow icon="mail" label={t('settings.templates')} onPress={() => navigate('Templates')} />
          <MenuRow icon="list" label={t('settings.customFields')} onPress={() => navigate('CustomFields')} />
        </>
      )}
    </Page>
  );
}
