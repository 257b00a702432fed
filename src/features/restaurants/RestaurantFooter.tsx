import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestaurantDetail } from '../../api/restaurants';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../components/useOpenLink';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { PhotoStrip } from '../photos/PhotoStrip';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

interface RestaurantFooterProps {
  restaurant: RestaurantDetail;
  onAddPhotoPress: () => void;
}

/** Everything below the menu. */
export function RestaurantFooter({
  restaurant,
  onAddPhotoPress,
}: RestaurantFooterProps) {
  const { t } = useTranslation('restaurants');
  const { bottom } = useSafeAreaInsets();
  const openLink = useOpenLink();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
      <PhotoStrip restaurant={restaurant} onAddPress={onAddPhotoPress} />
      {restaurant.isFromOpenStreetMap && (
        <Touchable
          role="link"
          onPress={() => openLink(OPENSTREETMAP_COPYRIGHT_URL)}
          style={styles.attribution}
        >
          <Text variant="caption" color="textMuted" align="center">
            {t('attribution')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.xl },
  attribution: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
});
