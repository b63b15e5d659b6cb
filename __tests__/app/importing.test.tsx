import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { localDay } from '@/rules/days';
import { go, openApp, pass, SLOW } from '../harness/phoneApp';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));

// Hermes has no Buffer. With one, the decoder takes Expo's small TextDecoder for Node's own.
Reflect.deleteProperty(globalThis, 'Buffer');
const { workbook } = jest.requireActual('../rules/statements/support');

function pick(bytes: Uint8Array, size = bytes.length) {
  const uri = 'file:///statement.csv';
  mockFiles.set(uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, size, name: 'statement.csv', lastModified: 0 }],
  });
  fireEvent.press(screen.getByTestId('import-pick'));
}

test('a statement is picked, confirmed and on the first card in airplane mode', async () => {
  await openApp([]);
  await go('/import');
  pick(new Uint8Array(), 11 * 1024 * 1024);
  await screen.findByText(/over 10 MB/, {}, SLOW);
  await pass(1000);

  const cells = [localDay(Date.now()), 'SQ *HAT SHACK', '-9.00'];
  const text = `Date,Description,Amount\n${cells.join()}`;
  const ofx = `<OFX><STMTTRN><TRNTYPE>POS<DTPOSTED>20200302<TRNAMT>-9.00<NAME>HATS</STMTTRN></OFX>`;
  for (const bytes of [
    workbook([['Date', 'Description', 'Amount'], cells]),
    new TextEncoder().encode(ofx),
    new Uint8Array(Uint16Array.from(`\ufeff${text}`, (letter) => letter.charCodeAt(0)).buffer),
  ]) {
    pick(bytes);
    await screen.findByText('1 new purchase', {}, SLOW);
    await pass(1000);
    fireEvent.press(screen.getByLabelText('Back'));
    await pass(1000);
  }

  pick(new TextEncoder().encode(text));
  fireEvent.press(await screen.findByTestId('import-confirm', {}, SLOW));
  await screen.findByTestId('import-result', {}, SLOW);
  await pass(1000);
  fireEvent.press(screen.getByText('Start rating'));
  const card = await screen.findByTestId('top-card', {}, SLOW);
  expect(within(card).getByText('Hat Shack')).toBeTruthy();
  // iOS hands over a copy, which must go. Android hands over the user's own file.
  expect(mockFiles.size).toBe(Platform.OS === 'ios' ? 0 : 1);
});
