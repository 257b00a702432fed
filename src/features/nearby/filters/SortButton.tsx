import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSelectedLocation } from '../../../context/LocationContext';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../theme';
import type { FiltersProps } from './filters';

/** Names the list's order, and switches it where the other one is available. */
export function SortButton({ filters, onChange }: FiltersProps) {
  const { t } = useTranslation('nearby');
  const { position } = useSelectedLocation();
  const isOffline = useIsOffline();
  const label = t(`sorts.${filters.sort ?? 'price'}`);

  if (!position || (isOffline && !filters.sort)) {
    return (
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('sortHint')}
      hitSlop={14}
      onPress={() =>
        onChange({ ...filters, sort: filters.sort ? undefined : 'distance' })
      }
      style={styles.button}
    >
      <Text variant="captionStrong" color="primaryText">
        {label}
      </Text>
      <Icon name="swap-vertical" size={14} color="primaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
