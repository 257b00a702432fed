import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';

/** Whether the system text size is so large that side-by-side text should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
