import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useProfile, useSetFollowing, type Profile } from '../../api/users';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { useLightStatusBar } from '../../components/useLightStatusBar';
import { useSession } from '../../context/SessionContext';
import { useRequireUser } from '../../context/useRequireUser';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { ContributionsSection } from './ContributionsSection';
import { ProfileDetails } from './ProfileDetails';
import { RecommendationsSection } from './RecommendationsSection';

export function UserProfileScreen({
  route,
}: StaticScreenProps<{ userId: string }>) {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const {
    data: profile,
    error,
    isFetching,
    refetch,
  } = useProfile(route.params.userId);
  const goBack = () => navigation.goBack();
  const isMissing = hasErrorCode(error, 'user_not_found');
  useLightStatusBar(Boolean(profile) && !isMissing);

  if (isMissing) {
    return (
      <FormScreen
        footer={
          // The profile is also missing for a user whom its owner blocked.
          user && (
            <Button
              title={t('other.menu')}
              variant="textMuted"
              onPress={() => navigation.navigate('Safety', route.params)}
            />
          )
        }
      >
        <EmptyState
          illustration="magnifier"
          title={t('other.notFoundTitle')}
          message={t('other.notFoundMessage')}
          action={{ title: t('other.goBack'), onPress: goBack }}
        />
      </FormScreen>
    );
  }
  if (!profile) {
    return (
      <FormScreen>
        {error ? (
          <ErrorState
            message={getErrorMessage(error)}
            isRetrying={isFetching}
            onRetry={() => void refetch()}
          />
        ) : (
          <ProfileSkeleton />
        )}
      </FormScreen>
    );
  }

  const isOwnProfile = profile.id === user?.id;
  return (
    <ProfileDetails
      profile={profile}
      topBar={
        <View style={styles.topBar}>
          <IconButton
            icon="chevron-back"
            label={t('common:back')}
            color="textInverse"
            size={26}
            onPress={goBack}
          />
          {!isOwnProfile && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('other.menu')}
              color="textInverse"
              onPress={() =>
                navigation.navigate('Safety', {
                  userId: profile.id,
                  username: profile.username,
                  hasPhoto: profile.photoUrl !== null,
                })
              }
            />
          )}
        </View>
      }
      highlights={
        <>
          {isOwnProfile ? (
            <Button
              title={t('edit.title')}
              variant="secondary"
              icon="create-outline"
              onPress={() => navigation.navigate('EditProfile')}
            />
          ) : (
            <FollowButton profile={profile} />
          )}
          <ContributionsSection contributions={profile.contributions} />
        </>
      }
    >
      <RecommendationsSection profile={profile} />
    </ProfileDetails>
  );
}

function FollowButton({ profile: { id, isFollowing } }: { profile: Profile }) {
  const { t } = useTranslation('profile');
  const requireUser = useRequireUser();
  const setFollowing = useSetFollowing(id);

  function toggleFollowing() {
    setFollowing.mutate(!isFollowing, {
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <Button
      title={isFollowing ? t('other.following') : t('other.follow')}
      icon={isFollowing ? 'checkmark' : 'person-add-outline'}
      variant={isFollowing ? 'secondary' : 'primary'}
      onPress={() => requireUser(toggleFollowing, 'follow')}
    />
  );
}

function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.skeletonHeader}>
        <Skeleton width={78} height={78} radius={radii.pill} />
        <Skeleton width="45%" height={24} />
      </View>
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={CONTROL_HEIGHT} radius={radii.control} />
      <Skeleton height={104} radius={radii.card} />
      <Skeleton height={104} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  skeleton: { gap: spacing.lg },
  skeletonHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
