import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True from the font scale at which labels that share a row at 320 dp must be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
