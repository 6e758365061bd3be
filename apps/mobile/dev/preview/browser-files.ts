import type { FileService, PickedFile, SharedFile } from '../../src/services/files';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  return Promise.resolve();
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && createPickedFile(file));
    };
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Downloads stand in for the share sheet, and the print dialog for the phone's PDF renderer. */
export function createBrowserFileService(): FileService {
  return {
    pickFile,
    shareFile: downloadFile,
    sharePdf: (_name, html) => printHtml(html),
    deleteCachedFiles: () => Promise.resolve(),
  };
}
