import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createSystemFiles } from '@/adapters/system-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Makes the picker return a copy of a document, as it does with `copyToCacheDirectory`. */
function mockPickedDocument(name: string, text: string) {
  const copy = new File(Paths.cache, 'picker-copy');
  copy.create();
  copy.write(text);
  const assets = [{ name, uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

test('resolves with null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createSystemFiles().pickFile()).toBeNull();
});

test('gives the original name and the size of the picked document', async () => {
  mockPickedDocument('history.csv', 'abc');

  expect(await createSystemFiles().pickFile()).toMatchObject({ name: 'history.csv', byteCount: 3 });
});

test('reads the latest of two picked documents', async () => {
  const files = createSystemFiles();
  mockPickedDocument('first.csv', 'first');
  await files.pickFile();
  mockPickedDocument('second.csv', 'second');

  const file = await files.pickFile();

  expect(new TextDecoder().decode(await file?.readBytes())).toBe('second');
});

test('replaces a temporary file of the same name', async () => {
  const files = createSystemFiles();
  await files.writeTemporaryFile('backup.json', 'the longer, older text');

  const uri = await files.writeTemporaryFile('backup.json', 'newer');

  expect(await new File(uri).text()).toBe('newer');
});

test('leaves no exported or picked file in the cache after removal', async () => {
  const files = createSystemFiles();
  await files.writeTemporaryFile('backup.json', '{}');
  mockPickedDocument('history.csv', 'abc');
  await files.pickFile();

  await files.removeTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});
