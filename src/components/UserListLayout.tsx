import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../api/errors';
import type { UserSummary, useUserList } from '../api/users';
import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListRow } from './ListRow';
import { loadNextPage, PagingFooter } from './PagingFooter';
import { ScreenHeader } from './ScreenHeader';
import { ListSkeleton } from './Skeleton';
import { useIsLargeText } from './useIsLargeText';
import { VirtualList } from './VirtualList';

const AVATAR_SIZE = 44;

interface UserListProps {
  users: ReturnType<typeof useUserList>;
  emptyState: EmptyStateProps;
  renderUser: (user: UserSummary) => ReactElement;
}

/** A screen that pages through users, with its loading, error and empty states. */
export function UserListLayout({
  title,
  ...listProps
}: UserListProps & { title: string }) {
  return (
    <>
      <ScreenHeader title={title} />
      <UserList {...listProps} />
    </>
  );
}

function UserList({ users, emptyState, renderUser }: UserListProps) {
  const insets = useSafeAreaInsets();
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

  return (
    <VirtualList
      data={users.data}
      keyExtractor={user => user.id}
      renderItem={({ item }) => renderUser(item)}
      onEndReached={() => loadNextPage(users)}
      ListFooterComponent={<PagingFooter query={users} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

interface UserRowProps {
  user: UserSummary;
  /** Beside the name, or below it at large text sizes. */
  action?: ReactNode;
  onPress?: () => void;
}

export function UserRow({ user, action, onPress }: UserRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <ListRow
        title={user.username}
        leading={<Avatar user={user} size={AVATAR_SIZE} />}
        trailing={isLargeText ? undefined : action}
        onPress={onPress}
        style={styles.row}
      />
      {isLargeText && action ? (
        <View style={styles.action}>{action}</View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  card: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  action: { padding: spacing.md, paddingTop: 0 },
  row: { paddingVertical: spacing.md },
});
