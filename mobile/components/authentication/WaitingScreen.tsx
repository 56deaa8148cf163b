import { t } from '../../i18n/i18n';
import { syncNow } from '../../store/edits';
import { start } from '../../store/session';
import { useAppSelector } from '../../store/store';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useSignOut } from '../menu/useSignOut';
import { EntranceFrame } from './EntranceFrame';

/** Shown while the store opens or another tab has it, and until the organisation's settings first arrive. */
export function WaitingScreen() {
  const status = useAppSelector(({ session }) => session.status);
  const problem = useAppSelector(({ session, sync }) => session.notice ?? sync.problem);
  const signOut = useSignOut();
  if (status === 'elsewhere') {
    return (
      <EntranceFrame title={t('auth.otherTab')}>
        <Text className="text-center">{t('auth.otherTabHint')}</Text>
        <Button label={t('auth.useHere')} onPress={() => start({ takeOver: true })} />
      </EntranceFrame>
    );
  }
  const isSignedIn = status === 'signedIn';
  return (
    <EntranceFrame title={t(isSignedIn ? 'auth.loadingOrganisation' : 'common.loading')}>
      {problem && (
        <>
          <Text role="alert" tone="red" className="text-center">
            {problem}
          </Text>
          <Button label={t('common.tryAgain')} onPress={() => (isSignedIn ? syncNow() : start())} />
          {isSignedIn && <Button label={t('menu.signOut')} kind="link" onPress={signOut} />}
        </>
      )}
    </EntranceFrame>
  );
}
