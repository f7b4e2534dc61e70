import { piecesOf } from '../transfer/incoming';
import { readPart } from './files';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: 'hill.mbtiles', uri: 'file:///hill.mbtiles', size: 20e6 }],
  }),
}));
jest.mock('./files', () => ({ readPart: jest.fn() }));

test('a copy on a phone hears Cancel before it is over', async () => {
  readPart.mockImplementation((_uri, _offset, length) => new Uint8Array(length));
  const cancel = new AbortController();
  const pieces = piecesOf(await pickFile(), cancel);
  setTimeout(() => cancel.abort());
  await pieces.next();
  await expect(pieces.next()).rejects.toThrow('cancelled');
});

test('a file that gives less than its stated size is not taken for whole', async () => {
  readPart.mockReturnValue(new Uint8Array(100));
  await expect((await pickFile()).read()).rejects.toThrow('Only part of the file');
});
