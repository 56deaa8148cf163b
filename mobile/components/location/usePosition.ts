import type { Position } from '@sales-crm/core/location/schema';
import { useCallback, useEffect, useState } from 'react';
import { PositionError, type PositionProblem } from '../../device/fixes';
import { currentPosition } from '../../device/position';
import { usePermissions } from '../../store/permissions';

interface Reading {
  position?: Position;
  problem?: PositionProblem;
}

const read = (): Promise<Reading> =>
  currentPosition().then(
    (position) => ({ position }),
    (error) => ({ problem: error instanceof PositionError ? error.problem : 'noFix' }),
  );

/** Where the user is: neither a position nor a problem while the device looks. */
export function usePosition() {
  const [reading, setReading] = useState<Reading>({});
  const isAllowed = usePermissions()?.location === 'granted';
  const isBlocked = reading.problem === 'denied' || reading.problem === 'servicesOff';
  const locate = useCallback(async () => {
    setReading({});
    setReading(await read());
  }, []);
  useEffect(() => void read().then(setReading), []);
  // She has come back from the settings.
  useEffect(() => {
    if (isAllowed && isBlocked) void read().then(setReading);
  }, [isAllowed, isBlocked]);
  return { ...reading, locate };
}
