import type { Position } from '@sales-crm/core/location/schema';
import * as Location from 'expo-location';
import { FIX_TIMEOUT_MS, PositionError, positionFrom } from './fixes';

/** Where the phone is now, asking for permission if need be. Throws a `PositionError` that says why it cannot tell. */
export async function currentPosition(): Promise<Position> {
  // With location off, iOS reports the permission as denied, so this is asked first.
  if (!(await Location.hasServicesEnabledAsync())) throw new PositionError('servicesOff');
  if (!(await Location.requestForegroundPermissionsAsync()).granted) throw new PositionError('denied');
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new PositionError('noFix'));
    // The library waits for ever for a fix.
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then((fix) => resolve(positionFrom(fix)), giveUp)
      .finally(() => clearTimeout(timer));
  });
}
