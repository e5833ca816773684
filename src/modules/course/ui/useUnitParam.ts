import { useLocalSearchParams } from 'expo-router';

import { findUnit, type UnitOutline } from '../data/outline';

/** Returns the unit that the route's `id` names, if there is one. */
export function useUnitParam(): UnitOutline | undefined {
  return findUnit(Number(useLocalSearchParams<{ id: string }>().id));
}
