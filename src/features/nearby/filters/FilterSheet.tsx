import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearbyStatistics, type NearbyFilters } from '../../../api/nearby';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../../context/LocationContext';
import { NEARBY_RADIUS_METERS, parsePrice } from '../../../domain';
import { formatRadius, WALKING_METERS_PER_MINUTE } from '../../../format';
import { spacing } from '../../../theme';
import { validatePrice } from '../../prices/validatePrice';
import { BudgetPicker, convertPriceToText } from './BudgetPicker';
import { TOGGLE_NAMES, type FiltersProps } from './filters';

const WALKING_MINUTES = [10, 20];

interface FilterSheetProps extends FiltersProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Edits a draft of the filters, and counts its results before it is applied. */
export function FilterSheet({
  filters,
  onChange,
  isVisible,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation(['nearby', 'common']);
  const city = useCurrentCity();
  const { position } = useSelectedLocation();
  const [draft, setDraft] = useState(filters);
  const [budgetText, setBudgetText] = useState(
    convertPriceToText(filters.maxPrice),
  );
  const [budgetError, setBudgetError] = useState<string>();
  const maxPrice = parsePrice(budgetText, city).price;
  const countedMaxPrice = useDebouncedValue(maxPrice);
  const { data: statistics, isPlaceholderData } = useNearbyStatistics(
    {
      cityId: city.id,
      ...position,
      ...draft,
      maxPrice: countedMaxPrice,
      sort: undefined,
    },
    isVisible,
  );
  const isCountCurrent = !isPlaceholderData && countedMaxPrice === maxPrice;

  function update(changes: NearbyFilters) {
    setDraft({ ...draft, ...changes });
  }

  function changeBudget(text: string) {
    setBudgetText(text);
    setBudgetError(undefined);
  }

  function clearAll() {
    setDraft({ category: draft.category });
    changeBudget('');
  }

  function apply() {
    if (budgetText.trim() && !maxPrice) {
      setBudgetError(validatePrice(budgetText, city));
      return;
    }
    onChange({ ...draft, maxPrice });
    onClose();
  }

  function getCountValues(count: number) {
    const isCapped = count === statistics?.maxCount;
    return { count, total: isCapped ? t('sheet.atLeast', { count }) : count };
  }

  function getNote(name: (typeof TOGGLE_NAMES)[number]) {
    return name === 'openNow' && statistics?.unknownHoursCount
      ? t('sheet.unknownHours', getCountValues(statistics.unknownHoursCount))
      : t(`sheet.${name}Note`);
  }

  return (
    <Sheet
      title={t('filters.title')}
      titleAction={
        <Button
          variant="text"
          size="small"
          title={t('sheet.clearAll')}
          onPress={clearAll}
        />
      }
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          title={
            statistics && isCountCurrent
              ? t('sheet.showCount', getCountValues(statistics.restaurantCount))
              : t('sheet.show')
          }
          onPress={apply}
        />
      }
    >
      <View style={styles.group}>
        <SectionLabel>{t('sheet.budget')}</SectionLabel>
        <BudgetPicker
          spread={statistics?.spread}
          text={budgetText}
          maxPrice={maxPrice}
          error={budgetError}
          onChangeText={changeBudget}
        />
      </View>
      {position && (
        <>
          <View style={styles.group}>
            <SectionLabel>{t('sheet.distance')}</SectionLabel>
            <SegmentedControl
              label={t('sheet.distance')}
              value={draft.radiusMeters}
              onChange={radiusMeters => update({ radiusMeters })}
              options={[
                ...WALKING_MINUTES.map(minutes => ({
                  value: minutes * WALKING_METERS_PER_MINUTE,
                  label: t('common:distance.walk', { minutes }),
                })),
                {
                  value: undefined,
                  label: formatRadius(NEARBY_RADIUS_METERS, city.countryCode),
                },
              ]}
            />
          </View>
          <View style={styles.group}>
            <SectionLabel>{t('sheet.sort')}</SectionLabel>
            <SegmentedControl
              label={t('sheet.sort')}
              value={draft.sort}
              onChange={sort => update({ sort })}
              options={[
                { value: undefined, label: t('sorts.price') },
                { value: 'distance' as const, label: t('sorts.distance') },
              ]}
            />
          </View>
        </>
      )}
      <View>
        {TOGGLE_NAMES.map(name => (
          <SwitchRow
            key={name}
            title={t(`filters.${name}`)}
            subtitle={getNote(name)}
            value={draft[name] !== undefined}
            onValueChange={isOn => update({ [name]: isOn || undefined })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
});
