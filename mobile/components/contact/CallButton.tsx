import type { ContactSubject } from '@sales-crm/core/contact/reach';
import { t } from '../../i18n/i18n';
import { IconButton } from '../common/Button';
import { attempt } from '../common/Tap';
import { copyRecipient, startContact } from './contactFlow';

/** Calls from a row. It reads nothing until it is tapped, so a long list pays nothing for it. */
export const CallButton = ({ subject, name }: { subject: ContactSubject; name: string }) => (
  <IconButton
    label={t('contact.callName', { name })}
    icon="phone"
    kind="tint"
    onPress={() => startContact(subject, 'call')}
    onLongPress={() => void attempt(() => copyRecipient(subject, 'call'))}
  />
);
