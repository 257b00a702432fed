import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useQueueEntries } from '../../offline/OfflineQueueContext';
import { isRetrying, isReversal, isSendable } from '../../offline/queueEntries';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing } from '../../theme';
import { summarizeEntry } from './queue/describeEntry';

/** Summarizes the offline queue. Renders nothing if it is empty. */
export function PendingQueueCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const entries = useQueueEntries();
  // A first attempt online is too brief to justify a layout shift.
  const isDelayed = isOffline || entries.some(isRetrying);
  const failedEntries = entries.filter(entry => !isSendable(entry));
  const hasFailed = failedEntries.length > 0;
  const shownEntries = hasFailed ? failedEntries : entries;
  const newestEntry = shownEntries[shownEntries.length - 1];
  if (!newestEntry || !(isDelayed || hasFailed)) {
    return null;
  }

  const noun = shownEntries.every(
    entry => entry.payload.kind === 'priceReport' && !isReversal(entry),
  )
    ? 'meals'
    : 'items';
  return (
    <Card
      onPress={() => navigation.navigate('OfflineQueue')}
      style={[styles.card, style]}
    >
      <Icon
        name={hasFailed ? 'alert-circle' : 'cloud-upload-outline'}
        color={hasFailed ? 'danger' : 'primaryText'}
        size={24}
      />
      <View style={styles.text}>
        <Text variant="secondaryStrong">
          {t(`queue.card.${hasFailed ? 'failed' : 'waiting'}.${noun}`, {
            count: shownEntries.length,
          })}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {summarizeEntry(newestEntry)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
