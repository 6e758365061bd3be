import type { FileService, PickedFile, SharedFile } from '../../src/services/files';

export interface FakeFileService extends FileService {
  /** What was shared and is still in the cache. A PDF's content is its HTML. */
  sharedFiles: SharedFile[];
  /** What the picker returns. `undefined` means that the user cancels. */
  pickedFile?: PickedFile;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
  };
}

export function createFakeFileService(): FakeFileService {
  const files: FakeFileService = {
    sharedFiles: [],
    shareFile(file) {
      files.sharedFiles.push(file);
      return Promise.resolve();
    },
    sharePdf: (name, html) => files.shareFile({ name, mimeType: 'application/pdf', content: html }),
    pickFile: () => Promise.resolve(files.pickedFile),
    deleteCachedFiles() {
      files.sharedFiles = [];
      return Promise.resolve();
    },
  };
  return files;
}
