import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileService } from '../../src/adapters/file-service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'journal.csv', mimeType: 'text/csv', content: 'date,situation' };
const files = createFileService();

function createFile(content, ...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function selectDocument(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = createFile('abc', Paths.document, 'My diary.csv');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'My diary.csv' }] });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
  it('shares the content from the cache directory', async () => {
    await files.shareFile(CSV_FILE);

    expect(getSharedFile().uri.startsWith(Paths.cache.uri)).toBe(true);
    expect(await getSharedFile().text()).toBe(CSV_FILE.content);
  });

  it('leaves an earlier file of the same name intact', async () => {
    await files.shareFile(CSV_FILE);
    const earlierFile = getSharedFile();

    await files.shareFile({ ...CSV_FILE, content: 'other' });

    expect(await earlierFile.text()).toBe(CSV_FILE.content);
  });

  it('shares the printer’s PDF under the given name', async () => {
    printToFileAsync.mockResolvedValue(createFile('%PDF', Paths.cache, 'Print', '1.pdf'));

    await files.sharePdf('report.pdf', '<p>Report</p>');

    expect(getSharedFile().name).toBe('report.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });
});

describe('pickFile', () => {
  it.each(['ios', 'android'])('returns a readable file on %s', async (platform) => {
    selectDocument(platform);

    const pickedFile = await files.pickFile();

    expect(pickedFile).toMatchObject({ name: 'My diary.csv', sizeBytes: 3 });
    expect(new TextDecoder().decode(await pickedFile.readBytes())).toBe('abc');
  });

  it('returns undefined when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeUndefined();
  });
});

describe('deleteCachedFiles', () => {
  it('deletes shared files and a PDF that a crash left behind', async () => {
    await files.shareFile(CSV_FILE);
    createFile('%PDF', Paths.cache, 'Print', '2.pdf');

    await files.deleteCachedFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('deletes the copy that the iOS picker made', async () => {
    const pickerCopy = selectDocument('ios');
    await files.pickFile();

    await files.deleteCachedFiles();

    expect(pickerCopy.exists).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps the original that the Android picker returned', async () => {
    const original = selectDocument('android');
    await files.pickFile();

    await files.deleteCachedFiles();

    expect(original.exists).toBe(true);
  });
});
