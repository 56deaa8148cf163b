import { act, screen } from '@testing-library/react-native';
import { LeadListScreen } from '../components/leads/LeadListScreen';
import { save } from '../store/edits';
import { openWorkspace, renderScreen } from './support/workspace';

test('a list shows a save at once, with the pending badge', async () => {
  await openWorkspace();
  renderScreen(LeadListScreen);
  expect(await screen.findByText('No leads yet – add your first', {}, { timeout: 20_000 })).toBeOnTheScreen();
  await act(() => save('leads', { company: 'Acme Tools' }));
  expect(await screen.findByText('Acme Tools', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});
