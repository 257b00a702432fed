import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurrentUser } from '../../api/types';
import type { Profile } from '../../api/users';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOffline } from '../../offline/useIsOffline';
import { BadgesSection } from './BadgesSection';
import { ProfileLayout } from './ProfileLayout';
import { ProfileStats } from './ProfileStats';

interface ProfileDetailsProps {
  profile: Profile | CurrentUser;
  topBar?: ReactNode;
  /** Shown between the statistics and the badges. */
  highlights?: ReactNode;
  children: ReactNode;
}

/** What a user's own profile and another's have in common. */
export function ProfileDetails({
  profile,
  topBar,
  highlights,
  children,
}: ProfileDetailsProps) {
  const { t } = useTranslation('profile');
  const isOffline = useIsOffline();
  const { username, cityName } = profile;
  return (
    <ProfileLayout
      user={profile}
      title={username}
      subtitle={
        cityName ? t('explorerInCity', { city: cityName }) : t('explorer')
      }
      topBar={topBar}
    >
      <ProfileStats profile={profile} />
      {isOffline && <OfflineBanner message={t('offline')} />}
      {highlights}
      <BadgesSection badges={profile.badges} />
      {children}
    </ProfileLayout>
  );
}
