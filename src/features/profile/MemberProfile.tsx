import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api/users';
import { Illustration } from '../../components/Illustration';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../offline/useIsOffline';
import { foodFriendArtwork, type FoodFriend } from '../../theme';
import { BadgesSection } from './BadgesSection';
import { ProfileLayout } from './ProfileLayout';
import { ProfileStats } from './ProfileStats';

interface MemberProfileProps {
  profile: Omit<Profile, 'isFollowing'>;
  topBar?: ReactNode;
  /** Shown between the statistics and the badges. */
  action?: ReactNode;
  children: ReactNode;
}

/** What a member's own profile and another's have in common. */
export function MemberProfile({
  profile,
  topBar,
  action,
  children,
}: MemberProfileProps) {
  const { t } = useTranslation('profile');
  const isOffline = useIsOffline();
  const { username, cityName, foodFriend, photoUrl } = profile;
  return (
    <ProfileLayout
      user={profile}
      title={username}
      subtitle={
        cityName ? t('explorerInCity', { city: cityName }) : t('explorer')
      }
      topBar={topBar}
      // Without a photo, the avatar already shows the food friend.
      trailing={
        foodFriend && photoUrl ? (
          <FoodFriendMascot foodFriend={foodFriend} />
        ) : null
      }
    >
      <ProfileStats profile={profile} />
      {isOffline && <OfflineBanner message={t('offline')} />}
      {action}
      <BadgesSection badges={profile.badges} />
      {children}
    </ProfileLayout>
  );
}

function FoodFriendMascot({ foodFriend }: { foodFriend: FoodFriend }) {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <View
      accessible
      role="img"
      aria-label={t('foodFriendLabel', {
        name: t(`common:foodFriends.${foodFriend}`),
      })}
      style={styles.mascot}
    >
      <Illustration
        name={foodFriendArtwork[foodFriend].illustration}
        size={44}
      />
      <Text variant="captionStrong" color="textInverse">
        {t('foodFriend')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: { alignItems: 'center', gap: 2 },
});
