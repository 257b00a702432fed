import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../../context/LocationContext';
import { formatShortPrice, getWalkingMinutes } from '../../../format';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../theme';
import { countActiveFilters, TOGGLE_NAMES, type FiltersProps } from './filters';
import { FilterSheet } from './FilterSheet';

export function FilterBar({ filters, onChange }: FiltersProps) {
  const { t } = useTranslation('nearby');
  const city = useCurrentCity();
  const { position } = useSelectedLocation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Each opening mounts a new sheet, whose draft starts from `filters`.
  const [openingCount, setOpeningCount] = useState(0);
  const count = countActiveFilters({ ...filters, category: undefined });
  const { maxPrice, radiusMeters } = filters;

  function openSheet() {
    setOpeningCount(openingCount + 1);
    setIsSheetVisible(true);
  }

  /** For a filter that is set in the sheet. Offline it can only be cleared. */
  function getValueChipProps(name: 'maxPrice' | 'radiusMeters') {
    const isSelected = filters[name] !== undefined;
    if (isOffline && isSelected) {
      return {
        isSelected,
        trailingIcon: 'close',
        accessibilityHint: t('filters.clearHint'),
        onPress: () => onChange({ ...filters, [name]: undefined }),
      } as const;
    }
    return {
      isSelected,
      trailingIcon: isSelected ? undefined : 'chevron-down',
      disabled: isOffline,
      onPress: openSheet,
    } as const;
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        // Offline, every chip can be disabled, which would leave a keyboard no way to scroll.
        tabIndex={isOffline ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={count > 0 ? String(count) : t('filters.title')}
          aria-label={t(
            count > 0 ? 'filters.titleWithCount' : 'filters.title',
            { count },
          )}
          isSelected={count > 0}
          disabled={isOffline}
          onPress={openSheet}
        />
        <Chip
          label={
            maxPrice
              ? t('filters.under', { price: formatShortPrice(maxPrice, city) })
              : t('filters.budget')
          }
          {...getValueChipProps('maxPrice')}
        />
        {position && radiusMeters ? (
          <Chip
            icon="walk"
            label={t('filters.minutes', {
              minutes: getWalkingMinutes(radiusMeters),
            })}
            {...getValueChipProps('radiusMeters')}
          />
        ) : null}
        {TOGGLE_NAMES.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`filters.${name}`)}
            isSelected={filters[name] !== undefined}
            disabled={isOffline && !filters[name]}
            onPress={() =>
              onChange({ ...filters, [name]: filters[name] ? undefined : true })
            }
          />
        ))}
      </ScrollView>
      {openingCount > 0 && (
        <FilterSheet
          key={openingCount}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          filters={filters}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.screen },
  // The vertical padding holds the chips' hit slop, which a scroll view would clip.
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
});
