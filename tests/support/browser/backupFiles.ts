import type { Page } from '@playwright/test';

import { pressButton } from './test';

/** Presses `buttonName` and gives the file picker a path, or a file of unknown type that holds `text`. */
export async function chooseFile(
  page: Page,
  buttonName: RegExp,
  file: { path: string } | { text: string }
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(
    'path' in file
      ? file.path
      : { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(file.text) }
  );
}
