import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodlistItem } from '../../api/foodlists';
import type { VoteValue } from '../../api/votes';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useQueuedVote } from '../../offline/OfflineQueueContext';

interface VoteControlProps {
  listId: string;
  item: FoodlistItem;
  onVote: (item: FoodlistItem, value: VoteValue) => void;
}

/** Shows an unsent vote as if it were saved. Tapping the current vote removes it. */
export function VoteControl({ listId, item, onVote }: VoteControlProps) {
  const { t } = useTranslation('foodlists');
  const { id, name } = item.restaurant;
  const myVote = useQueuedVote(listId, id) ?? item.myVote;
  const netVotes = item.netVotes - item.myVote + myVote;
  return (
    <View style={styles.control}>
      <IconButton
        icon={myVote === 1 ? 'arrow-up-circle' : 'arrow-up-circle-outline'}
        color={myVote === 1 ? 'primaryText' : 'textSecondary'}
        size={28}
        label={t('upvote', { name })}
        role="checkbox"
        aria-checked={myVote === 1}
        onPress={() => onVote(item, myVote === 1 ? 0 : 1)}
      />
      <Text
        variant="secondary"
        weight="bold"
        align="center"
        accessibilityLabel={t('netVotes', { count: netVotes })}
        testID="net-votes"
        style={styles.count}
      >
        {netVotes}
      </Text>
      <IconButton
        icon={myVote === -1 ? 'arrow-down-circle' : 'arrow-down-circle-outline'}
        color={myVote === -1 ? 'text' : 'textSecondary'}
        size={28}
        label={t('downvote', { name })}
        role="checkbox"
        aria-checked={myVote === -1}
        onPress={() => onVote(item, myVote === -1 ? 0 : -1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 24, marginHorizontal: -4, fontVariant: ['tabular-nums'] },
});
