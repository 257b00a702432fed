import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import type { HeadingRow } from './menuRows';

export const SECTION_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;
const MAX_CHIP_WIDTH = 240;
/** Leaves a part of the preceding chip in view. */
const SELECTED_CHIP_INSET = 48;

interface SectionBarProps {
  headings: HeadingRow[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
  onSearchPress: () => void;
}

/** The menu's search button, and a chip for each section. The selected chip stays in view. */
export function SectionBar({
  headings,
  selectedKey,
  onSelect,
  onSearchPress,
}: SectionBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<string | undefined, number>());

  function revealChip(key: string | undefined, animated: boolean) {
    const x = (chipOffsets.current.get(key) ?? 0) - SELECTED_CHIP_INSET;
    scrollRef.current?.scrollTo({ x: Math.max(x, 0), animated });
  }

  useEffect(() => revealChip(selectedKey, true), [selectedKey]);

  if (headings.length === 1) {
    return (
      <View style={styles.bar}>
        <Chip icon="search" label={t('menu.search')} onPress={onSearchPress} />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon="search"
        size={20}
        label={t('menu.search')}
        onPress={onSearchPress}
        style={styles.searchButton}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('menu.sections')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {headings.map(({ key, title }) => (
          <Chip
            key={key}
            role="radio"
            label={title}
            isSelected={key === selectedKey}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent }) => {
              chipOffsets.current.set(key, nativeEvent.layout.x);
              if (key === selectedKey) {
                revealChip(key, false);
              }
            }}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: SECTION_BAR_HEIGHT,
    paddingLeft: spacing.screen,
  },
  searchButton: { borderWidth: 1, borderColor: colors.border },
  chips: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.screen,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: spacing.lg,
  },
}));
