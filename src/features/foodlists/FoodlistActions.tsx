import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Foodlist } from '../../api/foodlists';
import { Button } from '../../components/Button';
import { useOpenLink } from '../../components/useOpenLink';
import { spacing } from '../../theme';
import { FoodlistFacts } from './FoodlistFacts';
import { useToggleFollow } from './useToggleFollow';

export function FoodlistActions({ list }: { list: Foodlist }) {
  const { t } = useTranslation('foodlists');
  const openLink = useOpenLink();
  const toggleFollow = useToggleFollow();

  function shareList() {
    const message = `${list.title}\n${list.shareUrl}`;
    openLink(
      `https://wa.me/?text=${encodeURIComponent(message)}`,
      t('shareFailed'),
    );
  }

  return (
    <View style={styles.container}>
      <FoodlistFacts list={list} />
      <View style={styles.buttons}>
        <Button
          title={t(list.isFollowing ? 'following' : 'follow')}
          icon={list.isFollowing ? 'bookmark' : 'bookmark-outline'}
          variant={list.isFollowing ? 'tinted' : 'primary'}
          size="small"
          onPress={() => toggleFollow(list)}
          style={styles.button}
        />
        <Button
          title={t('share')}
          icon="logo-whatsapp"
          variant="secondary"
          size="small"
          onPress={shareList}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
