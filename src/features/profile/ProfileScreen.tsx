import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { currentUserQueryKey } from '../../api/session';
import type { CurrentUser } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../prices/useSignOut';
import { GuestProfile } from './GuestProfile';
import { ProfileDetails } from './ProfileDetails';
import { Section } from './Section';

export function ProfileScreen() {
  const { user } = useSession();
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <>
      {user ? (
        <OwnProfile user={user} onSignOut={requestSignOut} />
      ) : (
        <GuestProfile />
      )}
      {signOutDialog}
    </>
  );
}

function OwnProfile({
  user,
  onSignOut,
}: {
  user: CurrentUser;
  onSignOut: () => void;
}) {
  const { t } = useTranslation(['profile', 'moderation']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  // Other users change Heat and followers, and the tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
    }, [queryClient]),
  );

  return (
    <ProfileDetails profile={user}>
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
          isDestructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </ProfileDetails>
  );
}
