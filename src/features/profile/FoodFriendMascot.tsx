import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { foodFriendArtwork, type FoodFriend } from '../../theme';

interface FoodFriendMascotProps {
  foodFriend: FoodFriend;
  /** Draws it small, on the avatar's corner, where the header has no room beside the name. */
  isOnAvatar?: boolean;
}

export function FoodFriendMascot({
  foodFriend,
  isOnAvatar,
}: FoodFriendMascotProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { illustration, tint } = foodFriendArtwork[foodFriend];
  return (
    <View
      accessible
      role="img"
      aria-label={t('foodFriendLabel', {
        name: t(`common:foodFriends.${foodFriend}`),
      })}
      style={isOnAvatar ? styles.onAvatar : styles.besideName}
    >
      {isOnAvatar ? (
        <Illustration name={illustration} tint={tint} size={32} />
      ) : (
        <>
          <Illustration name={illustration} size={44} />
          <Text variant="captionStrong" color="textInverse">
            {t('foodFriend')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  besideName: { alignItems: 'center', gap: 2 },
  onAvatar: { position: 'absolute', right: -4, bottom: -4 },
});
