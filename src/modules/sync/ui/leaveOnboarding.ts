import { router } from 'expo-router';

/** Opens Home with no onboarding screen left behind it. */
export function leaveOnboarding(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
