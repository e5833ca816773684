/** Renders the app icons into assets/. Run from the project root: `npx tsx scripts/icons/generate.ts`. */
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { createStarPath } from '@/lib/starPath';

import { findChromium } from '../chromium';

const OUTPUT_DIRECTORY = 'assets';
const FONT_PATH = require.resolve('@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf');

interface IconSpec {
  fileName: string;
  /** The width and height in pixels. */
  size: number;
  /** The star's diameter as a fraction of `size`. */
  logoScale: number;
  isOpaque: boolean;
}

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.76, isOpaque: true },
  // Android's safe zone is a circle of 66 dp on a 108 dp layer, so logoScale must be below 0.61.
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.52, isOpaque: false },
  // Android 12+ masks the splash icon to a circle of 192 dp, which holds the 160 dp of app.json.
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.96, isOpaque: false },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.92, isOpaque: false },
];

/** Returns a page with the white star, whose letter is masked out to show the background. */
function createIconHtml({ size, logoScale, isOpaque }: IconSpec, fontBase64: string): string {
  const background = isOpaque ? 'linear-gradient(160deg, #065F46, #047857 55%, #059669)' : 'none';
  return `
    <style>
      @font-face { font-family: Logo; src: url(data:font/ttf;base64,${fontBase64}); }
      body { margin: 0; }
      svg { display: block; background: ${background}; }
    </style>
    <svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <mask id="logo">
        <g transform="scale(${logoScale})">
          <path d="${createStarPath(0, 0, 46)}" fill="white" stroke="white" stroke-width="8" stroke-linejoin="round" />
          <text y="17" font-family="Logo" font-size="69" text-anchor="middle" text-rendering="geometricPrecision">a</text>
        </g>
      </mask>
      <rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#logo)" />
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const fontBase64 = readFileSync(FONT_PATH, 'base64');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const spec of ICON_SPECS) {
      const page = await browser.newPage({ viewport: { width: spec.size, height: spec.size } });
      await page.setContent(createIconHtml(spec, fontBase64));
      await page.evaluate('document.fonts.ready');
      const outputPath = join(OUTPUT_DIRECTORY, spec.fileName);
      await page.screenshot({ path: outputPath, omitBackground: !spec.isOpaque });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
