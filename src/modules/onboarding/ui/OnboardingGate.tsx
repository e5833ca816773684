import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { leaveOnboarding } from '@/lib/navigation';
import { useAppData } from '@/state/store';

const ONBOARDING_ROUTES = ['welcome', 'setup', 'restore'];
/** Restoring by profile signs in before onboarding is complete. */
const SHARED_ROUTE = 'profile';

/** Keeps a route closed before onboarding or, if it is part of onboarding, after it. */
export function OnboardingGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}) {
  const hasOnboarded = useAppData((data) => data.device.hasOnboarded);
  const isOnboardingRoute = ONBOARDING_ROUTES.includes(routeName);
  // Checked on focus only: the screen that completes onboarding chooses where to go next.
  useFocusEffect(
    useCallback(() => {
      if (isOnboardingRoute && useAppData.getState().device.hasOnboarded) leaveOnboarding();
    }, [isOnboardingRoute])
  );
  const isOpen = hasOnboarded || isOnboardingRoute || routeName === SHARED_ROUTE;
  return isOpen ? children : <Redirect href="/welcome" />;
}
