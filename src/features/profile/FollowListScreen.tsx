import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFollowList, type FollowListKind } from '../../api/users';
import { UserListLayout, UserRow } from '../../components/UserListLayout';

export function FollowListScreen({
  route,
}: StaticScreenProps<{ userId: string; kind: FollowListKind }>) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { userId, kind } = route.params;
  return (
    <UserListLayout
      title={t(`stats.${kind}`)}
      users={useFollowList(userId, kind)}
      emptyState={{
        illustration: 'wave',
        tint: 'yellow',
        title: t(`followLists.${kind}.title`),
        message: t(`followLists.${kind}.message`),
      }}
      renderUser={user => (
        <UserRow
          user={user}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('UserProfile', { userId: user.id }),
            )
          }
        />
      )}
    />
  );
}
