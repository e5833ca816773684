import type { Page } from '@playwright/test';

/** Headless Chromium has no voices, and without a Turkish one the listen buttons are hidden. */
export async function stubTurkishVoice(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const voice = {
      lang: 'tr-TR',
      name: 'Turkish',
      voiceURI: 'tr',
      localService: true,
      default: true,
    };
    speechSynthesis.getVoices = () => [voice];
  });
}
