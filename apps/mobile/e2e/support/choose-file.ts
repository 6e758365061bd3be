import type { Page } from '@playwright/test';

import { pressButton } from './open-app';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string | Buffer,
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
