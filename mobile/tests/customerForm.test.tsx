import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { CustomerFormScreen } from '../components/customers/CustomerFormScreen';
import { t } from '../i18n/i18n';
import { save } from '../store/edits';
import { openWorkspace, renderScreen } from './support/workspace';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.8, longitude: -1.55, accuracy: 450 }, timestamp: 0 }),
}));

const patiently = { timeout: 20_000 };

test('"Use my position" explains a denial, then saves the position and warns that it is rough', async () => {
  const { store } = await openWorkspace();
  renderScreen(CustomerFormScreen, { id: await save('accounts', { name: 'Acme Tools' }) });
  const button = await screen.findByLabelText('Use my position', {}, patiently);

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  fireEvent.press(button);
  expect(await screen.findByText(t('location.problems.denied'), {}, patiently)).toBeOnTheScreen();

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  fireEvent.press(button);
  expect(await screen.findByText('This position may be more than 100 m off.', {}, patiently)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Save'));
  const saved = () => store.db.selectFrom('accounts').select(['lat', 'lng']).execute();
  await waitFor(async () => expect(await saved()).toEqual([{ lat: 53.8, lng: -1.55 }]), patiently);
});
