import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { RepScreen } from '../components/oversight/RepScreen';
import { Bars } from '../components/reports/Bars';
import { ColumnPlot } from '../components/reports/ColumnPlot';
import { ReportsScreen } from '../components/reports/ReportsScreen';
import { save } from '../store/edits';
import { colors } from '../theme/theme';
import { openWorkspace, renderScreen } from './support/workspace';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const patiently = [{}, { timeout: 30_000 }];

const heightOf = (color) =>
  screen.root
    .findAll(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === colors[color])
    .map(({ props }) => Math.round(StyleSheet.flatten(props.style).height))[0];

test('every bar of the reports has its figure in words', async () => {
  const { store } = await openWorkspace();
  const accountId = await save('accounts', { name: 'Acme Tools' });
  const stageId = store.viewer.stages.find(({ kind }) => kind === 'won').id;
  await save('deals', { accountId, title: 'Line upgrade', amount: '999600' });
  await save('deals', { accountId, title: 'Spare parts', amount: '3200.50', stageId });
  renderScreen(ReportsScreen);
  expect(await screen.findByLabelText('Prospect: $999,600 · 1 deal', ...patiently)).toHaveTextContent(/\$1M$/);
  for (const label of ['Won · This month · $3,200.50', 'Urgent: 0', 'Rep North: 0 · Last month: 0'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a manager’s Call hands the number to the dialler', async () => {
  const { store, api } = await openWorkspace({ user: { role: 'manager', phone: '+49 (0711) 1234567' } });
  api.request.mockResolvedValue({ presence: {} });
  renderScreen(RepScreen, { id: store.viewer.user.id });
  await screen.findByText('Nothing needs attention.', ...patiently);
  fireEvent.press(screen.getByLabelText('Call'));
  expect(openURL).toHaveBeenCalledWith('tel:+497111234567');
});

test('the chart library draws each segment at the height it is given', () => {
  jest.useFakeTimers();
  const stacks = [
    [
      { size: 40, color: 'green' },
      { size: 25, color: 'red' },
    ],
  ];
  render(<ColumnPlot stacks={stacks} slotWidth={60} barWidth={40} height={128} />);
  expect([heightOf('green'), heightOf('red')]).toEqual([40, 25]);
  screen.unmount();
  jest.useRealTimers();
});

test('a row’s bar takes its share of the measured track', () => {
  jest.useFakeTimers();
  render(<Bars full={8} bars={[{ key: 'a', label: 'Prospect', size: 2, text: '2', onPress() {} }]} />);
  const track = screen.getByTestId('row-plot', { includeHiddenElements: true });
  act(() => track.props.onLayout({ nativeEvent: { layout: { width: 200 } } }));
  expect(heightOf('band-top')).toBe(50);
  screen.unmount();
  jest.useRealTimers();
});
