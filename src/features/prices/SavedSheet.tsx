import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Illustration } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { SheetScreen } from '../../components/SheetScreen';
import { Text } from '../../components/Text';
import { showToast, useHideDuplicateToast } from '../../components/Toast';
import { useSession } from '../../context/SessionContext';
import {
  useOfflineQueue,
  useSendResult,
} from '../../offline/OfflineQueueContext';
import type { RestaurantChoice } from '../../offline/queueTypes';
import { spacing, type IllustrationName } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';

interface SavedSheetProps {
  /** The queue entry that was saved. */
  clientId: string;
  restaurant: RestaurantChoice;
  illustration: IllustrationName;
  title: string;
  message: string;
  isFailed: boolean;
  canUndo?: boolean;
  /** The form to open again for the same restaurant. */
  addMore: { title: string; route: 'AddMeal' | 'MenuScan' };
  undoneMessage: string;
  children?: ReactNode;
}

/** The sheet that follows a save of one price or a whole menu, with its Heat and Undo. */
export function SavedSheet({
  clientId,
  restaurant,
  illustration,
  title,
  message,
  isFailed,
  canUndo = true,
  addMore,
  undoneMessage,
  children,
}: SavedSheetProps) {
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const isSignedIn = useSession().user !== null;
  const heatEarned = useSendResult(clientId)?.heatEarned ?? 0;

  const undo = useMutation({
    mutationFn: () => queue.submitUndo(clientId),
    onSuccess: outcome => {
      showToast(
        outcome === 'reverted'
          ? undoneMessage
          : t(`removalOutcomes.${outcome}`),
        outcome === 'failed' ? 'error' : 'info',
      );
      // The user can close the sheet while the server is awaited.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const replaceRoute = (name: string, params?: object) =>
    navigation.dispatch(StackActions.replace(name, params));

  useHideDuplicateToast(isSignedIn ? undefined : t('common:sessionEnded'));

  // A 401 ended the session. The entry stays queued for this account.
  if (!isSignedIn) {
    return (
      <SheetScreen>
        <EmptyState
          isCompact
          illustration="wave"
          title={t('saved.signedOut.title')}
          message={t('saved.signedOut.message')}
          action={{
            title: t('saved.signIn'),
            onPress: () => replaceRoute('SignIn', { reason: 'addPrice' }),
          }}
        />
      </SheetScreen>
    );
  }

  const sheet = (
    <SheetScreen
      footer={
        <View style={styles.footer}>
          {isFailed ? (
            <Button
              title={t('saved.review')}
              onPress={() => replaceRoute('OfflineQueue')}
            />
          ) : (
            <Button
              title={t('common:done')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.links}>
            <Button
              title={addMore.title}
              variant="text"
              onPress={() => replaceRoute(addMore.route, { restaurant })}
            />
            {canUndo && (
              <Button
                title={t('saved.undo')}
                variant="textMuted"
                isLoading={undo.isPending}
                onPress={() => undo.mutate()}
              />
            )}
          </View>
        </View>
      }
    >
      <View aria-live="polite" style={styles.header}>
        <Illustration name={illustration} size={80} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
      {restaurant.type === 'new' && (
        <Notice
          icon="storefront"
          message={t('saved.restaurantPending', { name: restaurant.name })}
        />
      )}
      {heatEarned > 0 && (
        <View style={styles.heat}>
          <Illustration name="fire" size={22} />
          <Text weight="bold" color="primaryText">
            {t('heat', { heat: heatEarned })}
          </Text>
        </View>
      )}
    </SheetScreen>
  );
  return (
    <>
      {sheet}
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  heat: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  footer: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
