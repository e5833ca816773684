import { useState } from 'react';

import type { ExerciseProps } from './types';
import { useShuffled } from './useShuffled';
import { findTileIds } from '../logic/tiles';

interface TileSelection {
  bank: string[];
  /** Indexes into `bank`, in the order shown. */
  placedIds: number[];
  placedTexts: string[];
  changePlacedIds: (placedIds: number[]) => void;
}

/** Tracks which of the shuffled `texts` are placed, and reports them as a sequence response. */
export function useTileSelection(
  texts: string[],
  { seed, response, onChange }: Pick<ExerciseProps, 'seed' | 'response' | 'onChange'>
): TileSelection {
  const bank = useShuffled(texts, seed);
  const [placedIds, setPlacedIds] = useState(() =>
    findTileIds(bank, response?.kind === 'sequence' ? response.items : [])
  );
  const getTexts = (tileIds: number[]) => tileIds.map((tileId) => bank[tileId] ?? '');
  return {
    bank,
    placedIds,
    placedTexts: getTexts(placedIds),
    changePlacedIds: (nextIds) => {
      setPlacedIds(nextIds);
      onChange({ kind: 'sequence', items: getTexts(nextIds) });
    },
  };
}
