import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Button } from '../components/common/Button';
import { PhoneContactsScreen } from '../components/leads/PhoneContactsScreen';
import { save } from '../store/edits';
import { openWorkspace, renderScreen } from './support/workspace';

// The library's own source runs, over a stand-in for its native module.
jest.mock('../../node_modules/expo-contacts/src/ExpoContactsNext', () => ({
  __esModule: true,
  default: {
    requestPermissionsAsync: jest.fn(),
    Contact: class {
      static getAllDetails = jest.fn();
    },
  },
}));
jest.mock('expo-contacts', () => ({
  ...jest.requireActual('../../node_modules/expo-contacts/src/ContactsModule'),
  ...jest.requireActual('../../node_modules/expo-contacts/src/types/Contact.props'),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const native = require('../../node_modules/expo-contacts/src/ExpoContactsNext').default;
const patiently = { timeout: 20_000 };
const find = (text) => screen.findByText(text, {}, patiently);

test('a denied permission is explained, with manual entry and the settings', async () => {
  await openWorkspace();
  native.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  renderScreen(PhoneContactsScreen);
  await find('The app may not read your contacts');
  expect(screen.getByText('Enter a lead by hand')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(native.Contact.getAllDetails).not.toHaveBeenCalled();
});

test('picked contacts show their duplicates, need a company, and lose no detail', async () => {
  const { store, api } = await openWorkspace();
  api.request.mockRejectedValue(new Error('No signal'));
  await save('leads', { company: 'Quay Marine', phone: '0113 496 0100' });
  native.requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  native.Contact.getAllDetails.mockResolvedValue([
    {
      id: '1',
      fullName: 'Jo Müller',
      company: null,
      phones: [{ number: '0171 2345678' }, { number: '0711 99' }, {}],
      emails: [{ address: 'jo at home' }],
    },
    { id: '2', fullName: 'Ann Lee', company: 'Quay', phones: [{ number: '+44 113 496 0100' }], emails: [] },
    { id: '3', fullName: 'Bo Berg', company: 'Berg AB', phones: [], emails: [] },
  ]);
  renderScreen(PhoneContactsScreen);
  fireEvent.press(await find('Ann Lee'));
  expect(screen.getByText('Only the contacts you shared with the app are listed.')).toBeOnTheScreen();
  expect(native.Contact.getAllDetails.mock.calls[0][0]).not.toContain('note');
  fireEvent.changeText(screen.getByLabelText('Search'), 'muller');
  await waitFor(() => expect(screen.queryByText('Bo Berg')).toBeNull(), patiently);
  fireEvent.press(screen.getByText('Jo Müller'));
  fireEvent.press(await find('Review 2 contacts'));

  await find('A lead has this phone number: Quay Marine');
  fireEvent.press(screen.getByLabelText('Leave out Ann Lee'));
  fireEvent.press(await find('Import 1 lead'));
  await find('Company required');
  fireEvent.changeText(screen.getByLabelText('Company of Jo Müller'), 'Müller Antriebe');
  fireEvent.press(await find('Import 1 lead'));
  const leads = () => store.db.selectFrom('leads').selectAll().orderBy('company').execute();
  await waitFor(async () => expect(await leads()).toHaveLength(2), patiently);
  expect((await leads())[0]).toMatchObject({
    company: 'Müller Antriebe',
    contactName: 'Jo Müller',
    phone: '0171 2345678',
    email: null,
    notes: '0711 99\njo at home',
  });
});

test('someone picked twice is pointed out, and going back keeps the picks and the typed company', async () => {
  (await openWorkspace()).api.request.mockRejectedValue(new Error('No signal'));
  native.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const entry = (id, fullName, company, number) => ({ id, fullName, company, phones: [{ number }], emails: [] });
  native.Contact.getAllDetails.mockResolvedValue([
    entry('1', 'Ann Lee', null, '0113 496 0100'),
    entry('2', 'Annie', null, '+44 113 496 0100'),
    // Android's names for entries that have none.
    entry('3', 'Berg AB', 'Berg AB', '08 123 456'),
    entry('4', '020 7946 0000', null, '020 7946 0000'),
  ]);
  const Opener = ({ navigation, route }) =>
    route.params ? <PhoneContactsScreen /> : <Button label="Open" onPress={() => navigation.push('Shown', {})} />;
  renderScreen(Opener);
  fireEvent.press(screen.getByText('Open'));
  for (const name of ['Ann Lee', 'Annie', 'Berg AB']) fireEvent.press(await find(name));
  expect(screen.queryByText(/7946/)).toBeNull();
  expect(screen.getByText('08 123 456')).toBeOnTheScreen();
  fireEvent.press(await find('Review 3 contacts'));

  await find('2 need a company');
  expect(screen.getAllByText('Same number or e-mail as a contact above')).toHaveLength(1);
  fireEvent.press(screen.getByLabelText('Leave out Annie'));
  await find('1 needs a company');
  expect(screen.queryByText('Same number or e-mail as a contact above')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Company of Ann Lee'), 'Quay Marine');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await find('Review 2 contacts'));
  expect(await screen.findByLabelText('Company of Ann Lee')).toHaveDisplayValue('Quay Marine');
});
