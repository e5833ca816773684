import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** Returns true on short phones, where decoration gives way to content. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
