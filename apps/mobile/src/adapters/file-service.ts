import { generateId } from '@cbt/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile, SharedFile } from '../services/files';

const TRANSFER_DIRECTORY_NAME = 'Transfers';
const EXPO_PRINT_DIRECTORY_NAME = 'Print';

// A4 in points. `margins` applies on iOS; Android reads them from the HTML's @page rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 48, bottom: 48, left: 48 },
};

/** Each file gets its own directory, because another app may still be reading an earlier one. */
function allocateCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, generateId());
  directory.create({ intermediates: true });
  return new File(directory, name);
}

async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = allocateCacheFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
  const file = allocateCacheFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  // Android returns the original. iOS returns a copy in a directory that nothing would empty.
  if (Platform.OS === 'ios') await file.move(allocateCacheFile('picked'));
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    readBytes: () => file.bytes(),
  };
}

function deleteCacheDirectories(): void {
  for (const name of [TRANSFER_DIRECTORY_NAME, EXPO_PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function createFileService(): FileService {
  return {
    shareFile,
    sharePdf,
    pickFile,
    deleteCachedFiles: () => Promise.resolve().then(deleteCacheDirectories),
  };
}
