import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickSpreadsheet } from '../device/spreadsheets';
import { exportList, uploadImport } from '../store/transfer';
import { openWorkspace } from './support/workspace';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a picked file is sent byte for byte, and a cancelled pick is no file', async () => {
  const { api } = await openWorkspace();
  const file = new File(Paths.cache, 'picked.csv');
  file.create();
  file.write(new Uint8Array([0x4d, 0xfc, 0]));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: 'Leads.csv' }] });
  await uploadImport('leads', await pickSpreadsheet());
  const [{ params, data }] = api.request.mock.lastCall;
  expect([params.fileName, ...new Uint8Array(data)]).toEqual(['Leads.csv', 0x4d, 0xfc, 0]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeNull();
});

test('a file that is too large is refused before it is read', async () => {
  const read = jest.fn();
  await expect(uploadImport('leads', { name: 'big.csv', size: 21 * 1024 * 1024, read })).rejects.toThrow('20 MB');
  expect(read).not.toHaveBeenCalled();
});

test('an export replaces the last one and is shared with one byte-order mark', async () => {
  const { api } = await openWorkspace();
  for (const answer of ['Company\r\nLonger name', '\ufeffCompany\r\nAcme']) {
    api.request.mockResolvedValueOnce(answer);
    await exportList('leads', 'Leads');
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([uri.split('/').pop(), mimeType]).toEqual(['Leads.csv', 'text/csv']);
    expect(Buffer.from(await new File(uri).bytes()).toString()).toBe(`\ufeff${answer.replace('\ufeff', '')}`);
  }
});
