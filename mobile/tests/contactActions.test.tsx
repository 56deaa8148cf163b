import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ContactSheets } from '../components/contact/ContactSheets';
import { openDirections, startContact } from '../components/contact/contactFlow';
import { keptAttempt } from '../store/contact';
import { save } from '../store/edits';
import { openWorkspace, renderScreen } from './support/workspace';

const patiently = { timeout: 20_000 };
const openURL = jest.mocked(Linking.openURL);

async function openCustomer() {
  await openWorkspace({ user: { role: 'admin' } });
  openURL.mockReset().mockResolvedValue(true);
  const id = await save('accounts', { name: 'R&D', phone: '+49 (0711) 1234567', address: '1 Mill Road' });
  return { table: 'accounts', id } as const;
}

test('a text and directions use this system’s own links', async () => {
  const subject = await openCustomer();
  await save('templates', { channel: 'text', name: 'Hello', body: 'Hi {company}?' });
  renderScreen(ContactSheets);
  await openDirections(subject);
  await act(() => startContact(subject, 'text'));
  fireEvent.press(screen.getByText('Hello'));
  await screen.findByText('Did you send the text?', {}, patiently);
  expect(openURL.mock.calls.flat()).toEqual(
    Platform.OS === 'ios'
      ? ['maps://?daddr=1%20Mill%20Road', 'sms:+497111234567&body=Hi%20R%26D%3F']
      : ['geo:0,0?q=1%20Mill%20Road', 'sms:+497111234567?body=Hi%20R%26D%3F'],
  );
});

test('a call is kept before the dialler opens, and is asked about at the next start', async () => {
  const subject = await openCustomer();
  openURL.mockImplementation(async () => expect(await keptAttempt()).toMatchObject({ channel: 'call' }));
  await startContact(subject, 'call');
  renderScreen(ContactSheets);
  await screen.findByText('How did the call go?', {}, patiently);
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(screen.queryByText('How did the call go?')).toBeNull(), patiently);
  expect(await keptAttempt()).toBeNull();
});

test('a call that cannot start says so, and is not asked about', async () => {
  const subject = await openCustomer();
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(startContact(subject, 'call')).rejects.toThrow('could not start the call');
  expect(await keptAttempt()).toBeNull();
});
