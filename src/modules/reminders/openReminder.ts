import { router } from 'expo-router';

/** Opens Home, which shows the word of the day, or for a nudge the course at the next lesson. */
export function openReminder(tag: string): void {
  const href = tag === 'nudge' ? '/course' : '/';
  // `navigate` from a screen above the tabs would push a second copy of them.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
