import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { startSampling, stopSampling } from '../../device/tracking';
import { onWakeUp } from '../../device/wakeUps';
import { t } from '../../i18n/i18n';
import { afterEachSync } from '../../store/afterSync';
import { inBackground } from '../../store/background';
import { forgetPings, uploadPings, useSharingState } from '../../store/tracking';
import { Banner } from '../common/Banner';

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
    <View role="complementary">
      <Banner
        label={t('location.serviceTitle')}
        icon="navigation"
        tone="blue"
        onPress={() => navigation.navigate('LocationSharing')}
      />
    </View>
  );
}
