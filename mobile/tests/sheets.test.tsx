import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { Platform } from 'react-native';
import { confirm, DialogHost } from '../components/common/Dialog';
import { MoreButton, Sheet } from '../components/common/Sheet';
import { Text } from '../components/common/Text';
import { sharePdf } from '../device/pdf';
import { pickPicture } from '../device/picture';
import { offerCsv, pickSpreadsheet } from '../device/spreadsheets';
import { presenting } from './support/Modal';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  async printToFileAsync() {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.create({ overwrite: true });
    return { uri: file.uri };
  },
}));

configure({ asyncUtilTimeout: 20_000 });

function Record({ onChoose }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <MoreButton title="Acme Tools" actions={[{ label: 'Do it', onPress: onChoose ?? (() => setAsking(true)) }]} />
      {isAsking && (
        <Sheet title="Why?" onClose={() => setAsking(false)}>
          <Text>A reason</Text>
        </Sheet>
      )}
      <DialogHost />
    </>
  );
}

async function chooseFromSheet(onChoose = undefined) {
  render(<Record onChoose={onChoose} />);
  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Do it'));
}

test('a sheet follows the sheet that it was chosen from, and Android’s back button closes it', async () => {
  await chooseFromSheet();
  fireEvent(await screen.findByText('A reason'), 'requestClose');
  expect(screen.queryByText('A reason')).toBeNull();
});

test('a question follows a sheet', async () => {
  const answered = jest.fn();
  await chooseFromSheet(() => confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(answered));
  fireEvent.press(await screen.findByText('Yes'));
  await waitFor(() => expect(answered).toHaveBeenCalledWith(true));
});

test('a sheet that iOS refused while something else was up shows once that has gone', async () => {
  render(<DialogHost />);
  await waitFor(() => expect(presenting.has('root')).toBe(false));
  presenting.add('root');
  await act(async () => void confirm({ title: 'Sure?', confirmLabel: 'Yes' }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect(screen.queryByText('Yes') === null).toBe(Platform.OS === 'ios');
  presenting.delete('root');
  expect(await screen.findByText('Yes')).toBeOnTheScreen();
});

test.each([
  ['a PDF', shareAsync, () => sharePdf({ html: '', name: 'Q', page: { width: 595, height: 842, margin: 42 } })],
  ['an export', shareAsync, () => offerCsv('Leads.csv', '')],
  ['a picture', getDocumentAsync, () => pickPicture(['image/png'])],
  ['a spreadsheet', getDocumentAsync, pickSpreadsheet],
])('the system’s window for %s opens from a sheet', async (_, present, open) => {
  const opened = jest.fn();
  present.mockImplementation(async () => {
    opened(Platform.OS === 'ios' && presenting.has('root') ? 'refused' : 'shown');
    return { assets: null };
  });
  await chooseFromSheet(open);
  await waitFor(() => expect(opened.mock.calls).toEqual([['shown']]));
});
