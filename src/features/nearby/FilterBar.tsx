import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useCurrentCity } from '../../context/LocationContext';
import { formatShortPrice } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing } from '../../theme';
import type { FiltersProps } from './filters';

const TOGGLES = [
  { name: 'verifiedOnly', icon: 'checkmark-circle-outline' },
  { name: 'openNow', icon: 'time-outline' },
] as const;

interface FilterBarProps extends FiltersProps {
  priceSteps: string[];
}

export function FilterBar({ filters, priceSteps, onChange }: FilterBarProps) {
  const { t } = useTranslation('nearby');
  const city = useCurrentCity();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getPriceLabel(price: string) {
    return t('filters.upTo', { price: formatShortPrice(price, city) });
  }

  function selectMaxPrice(maxPrice: string | undefined) {
    setIsSheetVisible(false);
    onChange({ ...filters, maxPrice });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {TOGGLES.map(({ name, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            icon={icon}
            label={t(`filters.${name}`)}
            isSelected={filters[name] !== undefined}
            disabled={isOffline && !filters[name]}
            onPress={() =>
              onChange({ ...filters, [name]: filters[name] ? undefined : true })
            }
          />
        ))}
        {filters.maxPrice ? (
          <Chip
            isSelected
            label={getPriceLabel(filters.maxPrice)}
            trailingIcon="close"
            accessibilityHint={t('filters.clearHint')}
            onPress={() => selectMaxPrice(undefined)}
          />
        ) : (
          <Chip
            label={t('filters.maxPrice')}
            trailingIcon="chevron-down"
            disabled={isOffline || priceSteps.length === 0}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ScrollView>
      <Sheet
        title={t('filters.maxPrice')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.steps}>
          {priceSteps.map(price => (
            <Button
              key={price}
              variant="secondary"
              title={getPriceLabel(price)}
              onPress={() => selectMaxPrice(price)}
              style={isLargeText ? styles.wideStep : styles.step}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.screen },
  // The vertical padding holds the chips' hit slop, which a scroll view would clip.
  chips: {
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  step: { flexGrow: 1, flexBasis: '45%' },
  wideStep: { flexBasis: '100%' },
});
