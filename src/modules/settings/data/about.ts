import type { IconName } from '@/components/Icon';

import appConfig from '../../../../app.json';

export const APP_VERSION = appConfig.expo.version;

export interface AboutItem {
  icon: IconName;
  title: string;
  text: string;
}

export const PRIVACY_ITEMS: AboutItem[] = [
  {
    icon: 'eye-off',
    title: 'No ads, no tracking',
    text: 'Adım has no analytics. Without a profile, it sends nothing over the internet.',
  },
  {
    icon: 'phone-portrait',
    title: 'Saved on your phone',
    text: 'Your progress is kept here, in your phone’s own backups and in any file that you export.',
  },
  {
    icon: 'cloud',
    title: 'A profile is optional',
    text: 'If you create one, our server keeps your email address, a scrambled form of your password, your settings and your progress, only to sync them. Deleting the profile erases them.',
  },
];

export const CREDIT_ITEMS: AboutItem[] = [
  {
    icon: 'sparkles',
    title: 'Course content',
    text: 'Written by an AI language model and not reviewed by a native speaker, so it may contain mistakes.',
  },
  {
    icon: 'stats-chart',
    title: 'Word ranks',
    text: 'Adapted from Hermit Dave’s FrequencyWords, based on OpenSubtitles 2018. Licensed under CC BY-SA 4.0.',
  },
  { icon: 'volume-high', title: 'Listening clips', text: 'Synthesised with eSpeak NG.' },
  { icon: 'text', title: 'Typeface', text: 'Nunito, under the SIL Open Font License (OFL).' },
  { icon: 'shapes', title: 'Icons', text: 'Ionicons, under the MIT License.' },
];
