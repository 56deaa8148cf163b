import { findReach, isBarred, recipientsFor, type ContactSubject } from '@sales-crm/core/contact/reach';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import type { TrayAction } from '../common/ActionTray';
import { attempt } from '../common/Tap';
import { copyPlace, copyRecipient, openDirections, startContact } from './contactFlow';

const CHANNELS = [
  { channel: 'call', icon: 'phone' },
  { channel: 'text', icon: 'message-square' },
  { channel: 'email', icon: 'mail' },
] as const;

/** Call, text, e-mail and, where there is a place to go, directions. A barred action says why when tapped. */
export function useContactActions({ table, id }: ContactSubject): { actions: TrayAction[] } {
  const subject = { table, id };
  const reach = useQuery(findReach, subject);
  const actions: TrayAction[] = CHANNELS.map(({ channel, icon }) => ({
    label: t(`contact.actions.${channel}`),
    icon: reach && isBarred(reach, channel) ? 'slash' : icon,
    disabled: !reach || recipientsFor(reach, channel).length === 0,
    onPress: () => startContact(subject, channel),
    onLongPress: () => void attempt(() => copyRecipient(subject, channel)),
  }));
  if (reach?.place) {
    actions.push({
      label: t('contact.actions.directions'),
      icon: reach.doNotContact ? 'slash' : 'navigation',
      onPress: () => openDirections(subject),
      onLongPress: () => void attempt(() => copyPlace(subject)),
    });
  }
  return { actions };
}
