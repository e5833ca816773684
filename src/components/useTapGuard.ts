import { useEffect, useState } from 'react';

export const TAP_GUARD_MS = 250;

/**
 * Returns true for 250 ms after mounting. A control that appears where another was just tapped
 * stays disabled that long, so that the second tap of a double tap does not press it.
 */
export function useTapGuard(isEnabled = true): boolean {
  const [isGuarding, setIsGuarding] = useState(isEnabled);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return isGuarding;
}
