import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { QuoteScreen } from '../components/quotes/QuoteScreen';
import { sharePdf } from '../device/pdf';
import { pickPicture } from '../device/picture';
import { newId, save } from '../store/edits';
import { readQuote } from '../store/quoteSteps';
import { openWorkspace, renderScreen } from './support/workspace';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const patiently = { timeout: 20_000 };

function cachedFile(content: string) {
  const file = new File(Paths.cache, newId());
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async ({ html }) => ({ uri: cachedFile(html).uri, numberOfPages: 1 }));
});

async function openDraft() {
  await openWorkspace({ org: { taxRatePct: '7', paperSize: 'Letter' }, user: { role: 'admin' } });
  const productId = await save('products', { name: 'Torque driver', sku: 'TD-40', unitPrice: '100' });
  const accountId = await save('accounts', { name: 'Acme Tools' });
  const id = await save('quotes', { accountId, lines: [{ id: newId(), productId, qty: '2' }] });
  renderScreen(QuoteScreen, { id });
  await screen.findByText('$214.00', {}, patiently);
  return id;
}

test('what was just typed is saved when the app leaves the screen', async () => {
  const id = await openDraft();
  fireEvent.changeText(screen.getByLabelText('Discount %'), '10');
  expect(screen.getByText('$192.60')).toBeOnTheScreen();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  await act(async () => onChange('background'));
  expect((await readQuote(id)).total).toBe('192.60');
});

test('a quote sent with no signal is shared as a draft on the firm’s paper', async () => {
  await openDraft();
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Sent · waiting', {}, patiently);
  await waitFor(() => expect(screen.getByTestId('quote')).toHaveProp('pointerEvents', 'auto'), patiently);
  fireEvent.press(screen.getByRole('button', { name: 'PDF' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), patiently);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 612, height: 792, textZoom: 100 }),
  );
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Quotation DRAFT\.pdf$/);
  expect(await new File(uri).text()).toContain('$214.00');
});

test('sharing again replaces the file named by the number', async () => {
  const page = { width: 595, height: 842, margin: 42 };
  for (const html of ['first', 'second']) await sharePdf({ html, name: 'Q-2027-0001', page });
  const named = new File(Paths.cache, 'Q-2027-0001.pdf');
  expect(shareAsync).toHaveBeenLastCalledWith(named.uri, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(await named.text()).toBe('second');
});

test('a chosen logo is read inline, as a PDF needs it', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: cachedFile('png').uri, mimeType: 'image/png' }] });
  expect(await pickPicture(['image/png'])).toBe('data:image/png;base64,cG5n');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPicture(['image/png'])).toBeNull();
});
