import { useCardsOverview } from './useCardsOverview';

/** Returns the line on Home's Cards tile. It does not load words.json. */
export function useCardsDetail(): string {
  const { dueCount, newCount } = useCardsOverview();
  if (dueCount > 0) return `${dueCount} due`;
  return newCount > 0 ? `${newCount} new` : 'All done';
}
