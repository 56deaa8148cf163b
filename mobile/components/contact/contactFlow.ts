import { callLink, directionsLink, emailLink, textLink } from '@sales-crm/core/contact/links';
import type { Attempt } from '@sales-crm/core/contact/outcome';
import {
  isBarred,
  recipientsFor,
  type Channel,
  type ContactSubject,
  type Reach,
  type Recipient,
} from '@sales-crm/core/contact/reach';
import { fillTemplate } from '@sales-crm/core/contact/templates';
import { setStringAsync } from 'expo-clipboard';
import { linkStyle, openLink } from '../../device/links';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { keepAttempt, readReach } from '../../store/contact';
import { newId } from '../../store/edits';
import { showDone } from '../../store/toasts';
import type { SheetAction } from '../common/Sheet';

export type ContactStep = { title: string; actions: SheetAction[] } | { attempt: Attempt };

let show: (step: ContactStep) => void = () => {};

/** Names where the flow's sheets are drawn. */
export const showStepsWith = (host: typeof show) => void (show = host);

const barred = (name: string) => new Error(t('contact.barred', { name }));

async function requireReach(subject: ContactSubject) {
  const { reach, ...rest } = await readReach(subject);
  if (!reach) throw new Error(t('contact.nobody'));
  if (reach.doNotContact) throw barred(subject.table === 'contacts' ? t('contact.thisPerson') : reach.company);
  return { reach, ...rest };
}

function chooseRecipient(reach: Reach, channel: Channel, title: string, onChosen: (recipient: Recipient) => unknown) {
  const recipients = recipientsFor(reach, channel);
  const nameOf = ({ person }: Recipient) => person ?? reach.company;
  const [first] = recipients;
  if (!first) throw new Error(t(channel === 'email' ? 'contact.noEmail' : 'contact.noPhone', { name: reach.company }));
  if (isBarred(reach, channel)) throw barred(nameOf(first));
  if (recipients.length === 1) return onChosen(first);
  const actions = recipients.map((recipient): SheetAction => {
    const label = nameOf(recipient);
    if (recipient.doNotContact) {
      return { label, icon: 'slash', detail: t('contact.doNotContact'), onPress: () => Promise.reject(barred(label)) };
    }
    const detail = dotted(recipient.kind === 'mobile' && t('contact.mobile'), recipient.address);
    return { label, icon: recipient.person ? 'user' : 'briefcase', detail, onPress: () => onChosen(recipient) };
  });
  show({ title, actions });
}

async function open(url: string, channel: Channel | 'directions') {
  try {
    await openLink(url);
  } catch {
    throw new Error(t(`contact.noApp.${channel}`));
  }
}

/** The outcome sheet goes up as the other app opens, so it is there on coming back. */
async function handOver(url: string, attempt: Attempt) {
  await keepAttempt(attempt);
  try {
    await open(url, attempt.channel);
  } catch (error) {
    await keepAttempt(null);
    throw error;
  }
  show({ attempt });
}

export async function startContact(subject: ContactSubject, channel: Channel) {
  const { reach, dueCall, templates, viewer } = await requireReach(subject);
  const { company, link } = reach;
  await chooseRecipient(reach, channel, t(`contact.whom.${channel}`), ({ address, person, contactId }) => {
    const isDueCall = channel === 'call' && [null, contactId].includes(dueCall?.contactId ?? null);
    const task = reach.task ?? (isDueCall ? dueCall : undefined);
    function send(subjectLine = '', body = '') {
      const fill = (text: string) => fillTemplate(text, viewer, { person, company });
      const message = fill(body);
      const url = {
        call: callLink(address),
        text: textLink(address, message, linkStyle),
        email: emailLink(address, fill(subjectLine), message),
      }[channel];
      const startedAt = new Date().toISOString();
      return handOver(url, { id: newId(), channel, company, link, task, person, contactId, startedAt, message });
    }
    const offered = templates.filter((template) => template.channel === channel);
    if (offered.length === 0) return send();
    show({
      title: t('contact.chooseTemplate'),
      actions: [
        { label: t('contact.blank'), icon: 'edit-3', onPress: () => send() },
        ...offered.map(({ name, subject, body }): SheetAction => ({
          label: name,
          icon: 'file-text',
          onPress: () => send(subject ?? '', body),
        })),
      ],
    });
  });
}

async function copy(text: string) {
  await setStringAsync(text);
  showDone(t('contact.copied', { text }));
}

export async function copyRecipient(subject: ContactSubject, channel: Channel) {
  const { reach } = await requireReach(subject);
  await chooseRecipient(reach, channel, t('contact.whichToCopy'), ({ address }) => copy(address));
}

export async function openDirections(subject: ContactSubject) {
  const { place } = (await requireReach(subject)).reach;
  if (place) await open(directionsLink(place, linkStyle), 'directions');
}

export async function copyPlace(subject: ContactSubject) {
  const { place } = (await requireReach(subject)).reach;
  if (place) await copy(place.address ?? `${place.lat}, ${place.lng}`);
}
