import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { UserSummary, useUserList } from '../../api/users';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';

const AVATAR_SIZE = 44;

interface UserListProps {
  users: ReturnType<typeof useUserList>;
  emptyState: EmptyStateProps;
  renderUser: (user: UserSummary) => ReactElement;
}

/** A screen that pages through members, with its loading, error and empty states. */
export function UserListLayout({
  title,
  ...listProps
}: UserListProps & { title: string }) {
  return (
    <FormScreen title={title} isScrollable={false}>
      <UserList {...listProps} />
    </FormScreen>
  );
}

function UserList({ users, emptyState, renderUser }: UserListProps) {
  const { t } = useTranslation();
  if (users.isPending) {
    return <ListSkeleton imageSize={AVATAR_SIZE} />;
  }
  if (!users.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        {users.isError ? (
          <ErrorState
            message={getErrorMessage(users.error)}
            isRetrying={users.isFetching}
            onRetry={() => void users.refetch()}
          />
        ) : (
          <EmptyState {...emptyState} />
        )}
      </ScrollView>
    );
  }
  const loadNextPage = () => void users.fetchNextPage({ cancelRefetch: false });
  return (
    <FlashList
      data={users.data}
      keyExtractor={user => user.id}
      renderItem={({ item }) => renderUser(item)}
      onEndReached={users.hasNextPage ? loadNextPage : undefined}
      ListFooterComponent={
        users.isFetchNextPageError ? (
          <Button title={t('retry')} variant="text" onPress={loadNextPage} />
        ) : users.hasNextPage ? (
          <ListSkeleton imageSize={AVATAR_SIZE} rowCount={1} />
        ) : null
      }
    />
  );
}

export function UserRow({
  user,
  ...rowProps
}: {
  user: UserSummary;
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  return (
    <ListRow
      title={user.username}
      leading={<Avatar user={user} size={AVATAR_SIZE} />}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.screen },
});
