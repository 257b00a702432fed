import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  findNearestPosition,
  type SheetOffsets,
  type SheetPosition,
} from './sheetPositions';

const SPRING = { duration: 300, dampingRatio: 1 };
/** A smaller movement stays a tap on the header's buttons. */
const DRAG_THRESHOLD = 8;

interface DraggableSheetProps {
  /** The distance from the top of the screen when expanded. */
  top: number;
  offsets: SheetOffsets;
  position: SheetPosition;
  onPositionChange: (position: SheetPosition) => void;
  /** Dragging it moves the sheet. */
  header: ReactNode;
  /** Extends `offsets[position]` points past the bottom of the screen. */
  children: ReactNode;
}

export function DraggableSheet({
  top,
  offsets,
  position,
  onPositionChange,
  header,
  children,
}: DraggableSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation('foodlists');
  const targetOffset = offsets[position];
  const offset = useSharedValue(targetOffset);
  const isExpanded = position === 'expanded';

  useEffect(() => {
    offset.set(withSpring(targetOffset, SPRING));
  }, [offset, targetOffset]);

  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeY }) => {
      offset.set(
        clamp(offset.get() + changeY, offsets.expanded, offsets.collapsed),
      );
    },
    onDeactivate: ({ velocityY }) => {
      const nextPosition = findNearestPosition(
        offsets,
        offset.get(),
        velocityY,
      );
      offset.set(withSpring(offsets[nextPosition], SPRING));
      scheduleOnRN(onPositionChange, nextPosition);
    },
  });
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Animated.View
      testID="foodlist-sheet"
      style={[styles.sheet, { top }, translation]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <Touchable
            aria-label={t(isExpanded ? 'collapseSheet' : 'expandSheet')}
            hitSlop={spacing.md}
            onPress={() =>
              onPositionChange(position === 'half' ? 'expanded' : 'half')
            }
            style={styles.handleButton}
          >
            <View style={styles.handle} />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  handleButton: {
    alignItems: 'center',
    justifyContent: 'center',
    height: spacing.xl,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
