import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns CHROMIUM_PATH, else `chromium` on PATH, else undefined for Playwright's own build. */
export function findChromium(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .map((directory) => join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
}
