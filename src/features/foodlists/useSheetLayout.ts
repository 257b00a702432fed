import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { SheetOffsets } from './sheetPositions';

const HALF_HEIGHT_RATIO = 0.55;
/** The handle, the title and the list's counts. */
const COLLAPSED_HEIGHT = 88;

/** Divides the screen between the map and the sheet. The expanded sheet stays below the map's buttons. */
export function useSheetLayout() {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const top = insets.top + MIN_TOUCH_SIZE + 2 * spacing.sm;
  const sheetHeight = height - top;
  const offsets: SheetOffsets = {
    expanded: 0,
    half: sheetHeight - Math.round(height * HALF_HEIGHT_RATIO),
    collapsed: sheetHeight - COLLAPSED_HEIGHT - insets.bottom,
  };
  return { top, sheetHeight, offsets };
}
