import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantPhoto } from '../../api/photos';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge, joinDetails } from '../../format';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { PhotoStatusTag } from './PhotoStatusTag';

interface PhotoCreditProps {
  photo: RestaurantPhoto;
  isOwn: boolean;
}

/** Who added the photo and when, or its review status. Another user's name opens their profile. */
export function PhotoCredit({ photo, isOwn }: PhotoCreditProps) {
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
              formatAge(photo.createdAt),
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
