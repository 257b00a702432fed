import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { PhotoImage } from './PhotoImage';
import { PhotoStatusTag } from './PhotoStatusTag';
import { describePhoto } from './photoText';
import { QueuedPhoto, useQueuedPhotos } from './QueuedPhoto';

const TILE_HEIGHT = 120;

interface PhotoStripProps {
  restaurant: RestaurantDetail;
  onAddPress: () => void;
}

/** The restaurant's thumbnails, including the user's own unsent and unapproved photos. */
export function PhotoStrip({
  restaurant: { id: restaurantId, photos },
  onAddPress,
}: PhotoStripProps) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const queuedPhotos = useQueuedPhotos(restaurantId);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" style={styles.heading}>
        {t('section.title')}
      </Text>
      {photos.length + queuedPhotos.length === 0 ? (
        <ListRow
          leading={
            <Illustration name="camera" tint="blue" shape="square" size={56} />
          }
          title={t('section.emptyTitle')}
          subtitle={t('section.emptyMessage')}
          onPress={onAddPress}
          style={styles.invitation}
        />
      ) : (
        <FlatList
          horizontal
          data={photos}
          initialNumToRender={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
          ListHeaderComponent={
            <View style={styles.leadingTiles}>
              <Touchable onPress={onAddPress} style={styles.addTile}>
                <Icon name="camera-outline" size={26} color="primaryText" />
                <Text
                  variant="captionStrong"
                  color="primaryText"
                  align="center"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {t('section.add')}
                </Text>
              </Touchable>
              {queuedPhotos.map(queuedPhoto => (
                <Touchable
                  key={queuedPhoto.clientId}
                  aria-label={t(
                    `queued.${queuedPhoto.hasFailed ? 'failedLabel' : 'waitingLabel'}`,
                  )}
                  onPress={() => navigation.navigate('OfflineQueue')}
                  style={styles.photoTile}
                >
                  <QueuedPhoto {...queuedPhoto} />
                </Touchable>
              ))}
            </View>
          }
          renderItem={({ item: photo }) => (
            <Touchable
              aria-label={describePhoto(photo, photos)}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  restaurantId,
                  photoId: photo.id,
                })
              }
              style={styles.photoTile}
            >
              <PhotoImage photo={photo} />
              <PhotoStatusTag photo={photo} />
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.md },
  heading: { paddingHorizontal: spacing.screen },
  invitation: {
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  leadingTiles: { flexDirection: 'row', gap: spacing.sm },
  addTile: {
    width: 88,
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.image,
    backgroundColor: colors.primaryTint,
  },
  photoTile: {
    minWidth: TILE_HEIGHT,
    height: TILE_HEIGHT,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.image,
    backgroundColor: colors.skeleton,
  },
}));
