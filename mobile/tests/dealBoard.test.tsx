import { firstStage, liveStages } from '@sales-crm/core/deals/stageMoves';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PipelineScreen } from '../components/deals/PipelineScreen';
import { save } from '../store/edits';
import { openWorkspace, renderScreen } from './support/workspace';

const slowly = { timeout: 20_000 };
const BOARD = { width: 390, height: 600 };

async function openBoard() {
  const { store } = await openWorkspace();
  const accountId = await save('accounts', { name: 'Acme Tools' });
  await save('deals', { accountId, title: 'Line upgrade', amount: '1000' });
  renderScreen(PipelineScreen);
  const card = await screen.findByText('Line upgrade', {}, slowly);
  const columns = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.snapToInterval);
  fireEvent(columns, 'layout', { nativeEvent: { layout: BOARD } });
  const stored = () => store.db.selectFrom('deals').selectAll().executeTakeFirst();
  return { store, card, columns, stored };
}

async function drag(card, to, state = State.END) {
  fireEvent(card, 'pressIn');
  await act(async () => {
    fireGestureHandler(getByGestureTestId('cardDrag'), [
      { state: State.BEGAN, x: 100, y: 100 },
      { state: State.ACTIVE, x: 100, y: 100 },
      { state: State.ACTIVE, ...to },
      { state, ...to },
    ]);
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
}

test('a card dropped on a column of a scrolled board moves there', async () => {
  const { store, card, columns, stored } = await openBoard();
  fireEvent.scroll(columns, { nativeEvent: { contentOffset: { x: 2 * columns.props.snapToInterval, y: 0 } } });
  await drag(card, { x: 200, y: 200 });
  expect(await screen.findByText('Weighted $600', {}, slowly)).toBeOnTheScreen();
  expect((await stored()).stageId).toBe(liveStages(store.viewer)[2].id);
  expect(await within(screen.getByLabelText('Proposal')).findByText('Line upgrade', {}, slowly)).toBeOnTheScreen();
});

test('a card dropped on Won asks for the amount, unless the system cancelled the drag', async () => {
  const { store, card, stored } = await openBoard();
  await drag(card, { x: 300, y: 570 }, State.CANCELLED);
  expect(screen.queryByLabelText('Final amount (USD)')).toBeNull();
  await drag(card, { x: 300, y: 570 });
  fireEvent.changeText(await screen.findByLabelText('Final amount (USD)'), '950');
  fireEvent.press(screen.getByRole('button', { name: 'Mark as won' }));
  expect(await screen.findByText('$0 open', {}, slowly)).toBeOnTheScreen();
  expect(await stored()).toMatchObject({ stageId: firstStage(store.viewer, 'won').id, amount: 95_000 });
});
