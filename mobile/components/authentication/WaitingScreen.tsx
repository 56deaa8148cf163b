import { t } from '../../i18n/i18n';
import { syncNow } from '../../store/edits';
import { start } from '../../store/session';
import { useAppSelector } from '../../store/store';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { EntranceFrame } from './EntranceFrame';

/** Shown while the store opens, and until the organisation's settings first arrive. */
export function WaitingScreen() {
  const isSignedIn = useAppSelector(({ session }) => session.status === 'signedIn');
  const problem = useAppSelector(({ session, sync }) => session.notice ?? sync.problem);
  return (
    <EntranceFrame title={t(isSignedIn ? 'auth.loadingOrganisation' : 'common.loading')}>
      {problem && (
        <Text role="alert" tone="red" className="text-center">
          {problem}
        </Text>
      )}
      {problem && <Button label={t('common.tryAgain')} onPress={isSignedIn ? syncNow : start} />}
    </EntranceFrame>
  );
}
