import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestaurantPhoto } from '../../api/photos';
import { useRestaurant } from '../../api/restaurants';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { DeletePhotoButton } from './DeletePhotoButton';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoCredit } from './PhotoCredit';
import { PhotoImage } from './PhotoImage';
import { describePhoto, formatPhotoCaption } from './photoText';
import { ZoomableView } from './ZoomableView';

type Props = StaticScreenProps<{ restaurantId: string; photoId: string }>;

export function PhotoViewerScreen({ route: { params } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const { data: restaurant, isPending } = useRestaurant(params.restaurantId);
  const [photoId, setPhotoId] = useState(params.photoId);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const photos = restaurant?.photos ?? [];
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const shouldClose = isFocused && !isPending && !photo;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  if (!restaurant || !photo) {
    return <View style={styles.screen} />;
  }
  const isOwn = photo.author.id === user?.id;
  const isZoomed = zoomedPhotoId === photo.id;

  function renderStepButton(step: -1 | 1, target: RestaurantPhoto | undefined) {
    return (
      <IconButton
        icon={step === 1 ? 'chevron-forward' : 'chevron-back'}
        label={t(step === 1 ? 'viewer.next' : 'viewer.previous')}
        color="textInverse"
        disabled={!target}
        onPress={() => target && setPhotoId(target.id)}
      />
    );
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label={t('common:close')}
          color="textInverse"
          size={26}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="heading"
          color="textInverse"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {formatPhotoCaption(photo, photos)}
        </Text>
        {isOwn ? (
          <DeletePhotoButton
            restaurantId={params.restaurantId}
            photoId={photo.id}
          />
        ) : (
          <IconButton
            icon="flag-outline"
            label={t('viewer.report')}
            color="textInverse"
            onPress={() =>
              navigation.navigate('Report', {
                targetType: 'photo',
                targetId: photo.id,
              })
            }
          />
        )}
      </View>
      <PhotoCarousel
        photos={photos}
        currentPhoto={photo}
        isSwipeEnabled={!isZoomed}
        onPhotoChange={({ id }) => setPhotoId(id)}
        renderPhoto={item => (
          <ZoomableView
            isZoomed={item.id === zoomedPhotoId}
            onZoomChange={isItemZoomed =>
              setZoomedPhotoId(isItemZoomed ? item.id : null)
            }
          >
            <View
              accessible
              role="img"
              aria-label={describePhoto(item, photos)}
              style={StyleSheet.absoluteFill}
            >
              <PhotoImage photo={item} size="full" resizeMode="contain" />
            </View>
          </ZoomableView>
        )}
      />
      <View style={styles.bar}>
        {photos.length > 1 &&
          !isZoomed &&
          renderStepButton(-1, photos[photos.indexOf(photo) - 1])}
        <PhotoCredit photo={photo} isOwn={isOwn} city={restaurant.city} />
        {photos.length > 1 &&
          !isZoomed &&
          renderStepButton(1, photos[photos.indexOf(photo) + 1])}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    padding: spacing.sm,
  },
  title: { flex: 1 },
}));
