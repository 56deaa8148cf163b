import type { Position } from '@sales-crm/core/location/schema';
import { FIX_TIMEOUT_MS, PositionError, positionFrom } from './fixes';

export const currentPosition = () =>
  new Promise<Position>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      (fix) => resolve(positionFrom(fix)),
      (error) => reject(new PositionError(error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix')),
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS },
    ),
  );
