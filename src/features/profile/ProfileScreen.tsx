import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { profilePhotoQueryKey, useProfilePhoto } from '../../api/photos';
import { currentUserQueryKey } from '../../api/session';
import type { CurrentUser } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../prices/useSignOut';
import { GuestProfile } from './GuestProfile';
import { ProfileDetails } from './ProfileDetails';
import { Section } from './Section';
import { useSignOutEverywhere } from './useSignOutEverywhere';

export function ProfileScreen() {
  const { user } = useSession();
  const { requestSignOut, signOutDialog } = useSignOut();
  const { requestSignOutEverywhere, signOutEverywhereDialog } =
    useSignOutEverywhere();
  return (
    <>
      {user ? (
        <OwnProfile
          user={user}
          onSignOut={requestSignOut}
          onSignOutEverywhere={requestSignOutEverywhere}
        />
      ) : (
        <GuestProfile />
      )}
      {signOutDialog}
      {signOutEverywhereDialog}
    </>
  );
}

function OwnProfile({
  user,
  onSignOut,
  onSignOutEverywhere,
}: {
  user: CurrentUser;
  onSignOut: () => void;
  onSignOutEverywhere: () => void;
}) {
  const { t } = useTranslation(['profile', 'moderation']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  // Others change Heat, followers and the photo's status, and the tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
      void queryClient.invalidateQueries({ queryKey: profilePhotoQueryKey });
    }, [queryClient]),
  );

  return (
    <ProfileDetails profile={user} highlights={<PhotoReviewNotice />}>
      <Section title={t('menu.title')}>
        <ListRow
          icon="pricetags-outline"
          title={t('menu.myPrices')}
          onPress={() => navigation.navigate('MyPrices')}
        />
        <ListRow
          icon="heart-outline"
          title={t('menu.myRecommendations')}
          onPress={() => navigation.navigate('MyRecommendations')}
        />
        <ListRow
          icon="create-outline"
          title={t('edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('menu.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title={t('moderation:blockedUsers.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('menu.signOut')}
          onPress={onSignOut}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('signOutEverywhere.title')}
          onPress={onSignOutEverywhere}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </ProfileDetails>
  );
}

function PhotoReviewNotice() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const status = useProfilePhoto().data?.status;
  if (status === 'pending') {
    return <Notice icon="time" message={t('photoReview.pending')} />;
  }
  return (
    status === 'rejected' && (
      <Notice
        tone="warning"
        message={t('photoReview.rejected')}
        action={{
          title: t('photoReview.change'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    )
  );
}
