import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { startSampling, stopSampling } from '../../device/tracking';
import { onWakeUp } from '../../device/wakeUps';
import { t } from '../../i18n/i18n';
import { afterEachSync } from '../../store/afterSync';
import { inBackground } from '../../store/background';
import { forgetPings, uploadPings, useSharingState } from '../../store/tracking';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

const start = () => void inBackground(startSampling);
const stop = () => void inBackground(stopSampling);

/** Samples the position for as long as sharing is on and its user is signed in. */
export function Tracking() {
  const navigation = useNavigation();
  const state = useSharingState();
  useEffect(() => afterEachSync(uploadPings), []);
  useEffect(() => {
    if (state === 'orgOff' || state === 'notAgreed') void inBackground(forgetPings);
    // A task left from an earlier run is stopped too.
    if (state !== 'on') return state && stop();
    start();
    const stopWaking = onWakeUp(start);
    return () => (stopWaking(), stop());
  }, [state]);
  // A phone's system shows its own notice.
  if (state !== 'on' || Platform.OS !== 'web') return null;
  return (
    <Tap
      onPress={() => navigation.navigate('LocationSharing')}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-blue-fill px-4"
    >
      <Icon name="navigation" size={14} color="blue" />
      <Text size="small" strong tone="blue">
        {t('location.serviceTitle')}
      </Text>
    </Tap>
  );
}
