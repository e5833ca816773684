import { useState } from 'react';

import { createRandomSource, shuffleItems } from '@/lib/random';

/** Shuffles `items` once for the life of the component. */
export function useShuffled<Item>(items: readonly Item[], seed: number): Item[] {
  const [shuffledItems] = useState(() => shuffleItems(items, createRandomSource(seed)));
  return shuffledItems;
}
