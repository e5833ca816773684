import { useShallow } from 'zustand/react/shallow';

import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { getCardsOverview, type CardsOverview } from '../logic/overview';

export function useCardsOverview(): CardsOverview {
  const today = useToday();
  return useAppData(useShallow((data) => getCardsOverview(data, today)));
}
