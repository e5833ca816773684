import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { toLocalDate, type LocalDate } from '@/lib/dates';

/** The device's local date. Screens read it here, so that they roll over together. */
export const useToday = create<LocalDate>(() => toLocalDate(new Date()));

/** Updates `useToday` at midnight and on each return to the foreground. */
export function startDateTracking(): () => void {
  let midnightTimer: ReturnType<typeof setTimeout>;
  function refreshDate(): void {
    useToday.setState(toLocalDate(new Date()), true);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
  }
  refreshDate();
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}
