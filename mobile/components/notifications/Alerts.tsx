import { listReminders, type Reminder } from '@sales-crm/core/activities/reminders';
import { derivedId } from '@sales-crm/core/changes/ids';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect } from 'react';
import { clearAlerts, onAlertTap, scheduleAlerts, showAlert } from '../../device/alerts';
import type { TimedAlert } from '../../device/alertTypes';
import { onWakeUp } from '../../device/wakeUps';
import { dotted, formatDate, formatTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { afterEachSync } from '../../store/afterSync';
import { inBackground } from '../../store/background';
import { useQuery } from '../../store/hooks';
import { markRead, pushGateway } from '../../store/inbox';
import { refreshPermissions, usePermissions } from '../../store/permissions';
import { reduxStore } from '../../store/store';
import { useNow } from '../tasks/useNow';
import { useOpenRecord } from './useOpenRecord';

function alertFor({ id, title, dueAt, company, fireAt }: Reminder): TimedAlert {
  // The text is written now and read later, so it cannot say "tomorrow".
  const time = isSameDay(fireAt, dueAt) ? formatTime(dueAt) : `${formatDate(dueAt)} ${formatTime(dueAt)}`;
  const body = dotted(t('notifications.due', { time }), company);
  return { id: derivedId(id, String(fireAt), title, body), title, body, fireAt, data: { table: 'activities', id } };
}

/** Keeps the device's reminders in step with the user's tasks, and shows her pushes. A tap on either opens its record. */
export function Alerts() {
  const openRecord = useOpenRecord();
  const now = useNow();
  const reminders = useQuery(listReminders, { now });
  const permission = usePermissions()?.alerts;

  useEffect(refreshPermissions, [now]);
  useEffect(() => onWakeUp(refreshPermissions), []);

  useEffect(() => {
    if (reminders && permission) void inBackground(() => scheduleAlerts(reminders.map(alertFor)));
  }, [reminders, permission]);

  useEffect(() => afterEachSync(pushGateway.register), []);
  useEffect(() => pushGateway.onReceive(showAlert), []);
  useEffect(
    () =>
      onAlertTap((id, data) => {
        openRecord(data);
        void inBackground(() => markRead([id]));
      }),
    [openRecord],
  );

  useEffect(
    () => () => {
      // Android also unmounts the app when it is merely closed, and reminders must outlive that.
      if (reduxStore.getState().session.status !== 'signedIn') void inBackground(clearAlerts);
    },
    [],
  );
  return null;
}
