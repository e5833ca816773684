import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { darkTheme, ThemeContext } from '@/lib/theme';

/** A screen in test mode, which is dark whatever the system theme. */
export function TestScreen({ children }: { children: ReactNode }) {
  return (
    <ThemeContext value={darkTheme}>
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
