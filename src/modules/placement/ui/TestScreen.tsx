import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { darkTheme, ThemeOverrideContext } from '@/lib/theme';

/** A screen in test mode, which is dark whatever the system theme. */
export function TestScreen({ children }: { children: ReactNode }) {
  return (
    <ThemeOverrideContext value={darkTheme}>
      <Screen>{children}</Screen>
    </ThemeOverrideContext>
  );
}
