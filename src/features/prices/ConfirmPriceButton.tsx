import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing } from '../../theme';
import { useIsPriceQueued } from './useConfirmPrice';

interface ConfirmPriceButtonProps {
  restaurantId: string;
  meal: { dishName: string; canConfirm: boolean };
  onPress: () => void;
}

function ignorePress(): void {}

/** A menu row's Confirm, or the state of the user's queued price for the dish. */
export function ConfirmPriceButton({
  restaurantId,
  meal: { dishName, canConfirm },
  onPress,
}: ConfirmPriceButtonProps) {
  const { t } = useTranslation('restaurants');
  const isQueued = useIsPriceQueued(restaurantId, dishName);
  const isOffline = useIsOffline();
  if (isQueued) {
    // Consumes the second press of a double tap, which would otherwise reach the row.
    return (
      <Pressable tabIndex={-1} hitSlop={spacing.md} onPress={ignorePress}>
        <Text variant="secondary" color="textSecondary">
          {t(isOffline ? 'prices.waiting' : 'prices.sending')}
        </Text>
      </Pressable>
    );
  }
  return (
    canConfirm && (
      <Touchable
        aria-label={t('prices.confirmLabel', { dishName })}
        hitSlop={spacing.md}
        onPress={onPress}
      >
        <Text variant="secondaryStrong" color="primaryText">
          {t('prices.confirm')}
        </Text>
      </Touchable>
    )
  );
}
