import type { PushMessage } from '@sales-crm/core/changes/Change';

/** `askable` until the user has refused for good, after which only the settings can allow it. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Alert extends PushMessage {
  id: string;
}

/** Its id must change whenever its time or its text does. */
export interface TimedAlert extends Alert {
  fireAt: number;
}

export type AlertTapHandler = (id: string, data: Alert['data']) => unknown;

/** Android reports a permission that was never asked for as denied, so `canAskAgain` decides. */
export const permissionFrom = ({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
