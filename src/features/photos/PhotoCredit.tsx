import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantPhoto } from '../../api/photos';
import type { City } from '../../api/types';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge, formatDayAge, joinDetails } from '../../format';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { PhotoStatusTag } from './PhotoStatusTag';

interface PhotoCreditProps {
  photo: RestaurantPhoto;
  isOwn: boolean;
  city: City;
}

/** Who added the photo and when, or its review status. Another user's name opens their profile. */
export function PhotoCredit({ photo, isOwn, city }: PhotoCreditProps) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const Container = isOwn ? View : Touchable;
  const openProfile = () =>
    navigation.navigate('UserProfile', { userId: photo.author.id });

  return (
    <Container onPress={isOwn ? undefined : openProfile} style={styles.credit}>
      <View>
        <PhotoStatusTag photo={photo} />
      </View>
      <Text variant="secondary" color="textInverse" align="center">
        {photo.status === 'approved'
          ? joinDetails(
              isOwn ? t('viewer.ownAuthor') : t('viewer.author', photo.author),
              isOwn
                ? formatAge(photo.createdAt)
                : formatDayAge(
                    photo.createdAt.slice(0, 'YYYY-MM-DD'.length),
                    city,
                  ),
            )
          : t(`statusDetails.${photo.status}`)}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  credit: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
