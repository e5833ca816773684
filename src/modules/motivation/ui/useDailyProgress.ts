import { useShallow } from 'zustand/react/shallow';

import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { getDayTotals, type DayLog } from '../logic/days';
import { getStreak } from '../logic/streak';

export function useDailyProgress(): { totals: DayLog; streak: number } {
  const today = useToday();
  return {
    totals: useAppData(useShallow((data) => getDayTotals(data, today, today))),
    streak: useAppData((data) => getStreak(data, today)),
  };
}
