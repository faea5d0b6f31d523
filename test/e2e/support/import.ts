import type { Page } from '@playwright/test';

import { pressButton } from './app';

export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose (a|another) file$/),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
