import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsLargeText } from '../../../components/useIsLargeText';
import {
  useOfflineQueue,
  useQueueEntries,
} from '../../../offline/OfflineQueueContext';
import {
  isRetrying,
  isReversal,
  isSendable,
} from '../../../offline/queueEntries';
import type { QueuedMutation } from '../../../offline/queueTypes';
import { useIsOffline } from '../../../offline/useIsOffline';
import { createThemedStyles, spacing } from '../../../theme';
import { describeEntry, summarizeEntry } from './describeEntry';
import { QueuedEntryCard } from './QueuedEntryCard';

/** Returns the navigation action that opens the entry's form, or null if its kind has none. */
function getEditAction({ clientId: editedClientId, payload }: QueuedMutation) {
  switch (payload.kind) {
    case 'priceReport':
      return StackActions.push('AddMeal', { editedClientId });
    case 'menuLines':
      return StackActions.push('MenuScan', { editedClientId });
    case 'mealCorrection':
    case 'report':
      return StackActions.push('CorrectionForm', {
        editedClientId,
        draft: payload,
      });
    case 'recommendation':
      return StackActions.push('RecommendRestaurant', { editedClientId });
    default:
      return null;
  }
}

interface EntryActionsProps {
  entry: QueuedMutation;
  onDiscard: () => void;
}

function EntryActions({ entry, onDiscard }: EntryActionsProps) {
  const styles = useStyles();
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { clientId, status } = entry;
  const editAction = isReversal(entry) ? null : getEditAction(entry);
  const { title } = describeEntry(entry);
  const canRetry = isSendable(entry)
    ? isRetrying(entry) && !isOffline
    : status !== 'rejected';
  // A reversal that is being sent cannot be stopped, because its request may have left.
  const canDiscard = !(isReversal(entry) && isSendable(entry));
  const getButtonProps = (action: 'retry' | 'edit' | 'discard') =>
    ({
      title: t(`common:${action}`),
      'aria-label': `${t(`common:${action}`)} ${title}`,
      size: 'small',
      style: !isLargeText && styles.action,
    }) as const;

  if (!canRetry && !canDiscard) {
    return null;
  }
  return (
    <View style={[styles.actions, !isLargeText && styles.actionRow]}>
      {canRetry && (
        <Button
          {...getButtonProps('retry')}
          onPress={() => void queue.retry(clientId)}
        />
      )}
      {editAction && (
        <Button
          {...getButtonProps('edit')}
          variant={status === 'rejected' ? 'primary' : 'secondary'}
          onPress={() => navigation.dispatch(editAction)}
        />
      )}
      {canDiscard && (
        <Button
          {...getButtonProps('discard')}
          variant="secondary"
          onPress={onDiscard}
        />
      )}
    </View>
  );
}

export function OfflineQueueScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const queue = useOfflineQueue();
  const entries = useQueueEntries();
  const isOffline = useIsOffline();
  const [selectedEntry, setSelectedEntry] = useState<QueuedMutation>();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardEntry({ clientId, payload }: QueuedMutation) {
    setIsConfirming(false);
    // Prices may have been sent while the dialog was open. A photo's price must stay.
    void (payload.kind === 'mealPhoto'
      ? queue.discard(clientId)
      : queue.undo(clientId));
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('queue.title')} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {entries.length === 0 && (
          <EmptyState
            illustration="check"
            tint="green"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
            action={{
              title: t('common:done'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
        {entries.length > 0 && isOffline && (
          <OfflineBanner message={t('queue.offline')} />
        )}
        {entries.map(entry => (
          <QueuedEntryCard
            key={entry.clientId}
            entry={entry}
            actions={
              <EntryActions
                entry={entry}
                onDiscard={() => {
                  setSelectedEntry(entry);
                  setIsConfirming(true);
                }}
              />
            }
          />
        ))}
      </ScrollView>
      {selectedEntry && (
        <ConfirmDialog
          isVisible={isConfirming}
          isDestructive
          title={t('queue.discardTitle')}
          message={t('queue.discardMessage', {
            summary: summarizeEntry(selectedEntry),
          })}
          confirmLabel={t('common:discard')}
          cancelLabel={t('queue.keep')}
          onConfirm={() => discardEntry(selectedEntry)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
}));
