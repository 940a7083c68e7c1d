import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { fileService } from '../../src/services/fileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export replaces the first, and the shared file reads back through the picker', async () => {
  await fileService.exportFile('backup.json', '{"text":"an earlier and longer backup"}');
  await fileService.exportFile('backup.json', '{"text":"§"}');
  const [uri] = shareAsync.mock.lastCall;
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  const file = await fileService.pickFile();
  expect([file.byteCount, await file.readText()]).toEqual([13, '{"text":"§"}']);
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileService.pickFile()).toBeNull();
});
