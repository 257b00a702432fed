import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodlistSummary } from '../../api/foodlists';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PressableArea } from '../../components/PressableArea';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FoodlistFacts } from './FoodlistFacts';
import { getCardPinProps } from './NumberedPin';

const MAP_HEIGHT = 132;

interface FoodlistCardProps {
  list: FoodlistSummary;
  onToggleFollow: (list: FoodlistSummary) => void;
}

export const FoodlistCard = memo(function FoodlistCard({
  list,
  onToggleFollow,
}: FoodlistCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('foodlists');
  const { Map } = useServices();
  const navigation = useNavigation();
  return (
    <Card testID="foodlist-card" style={styles.card}>
      <PressableArea
        onPress={() => navigation.navigate('Foodlist', { listId: list.id })}
      >
        <View aria-hidden style={styles.map}>
          <Map
            pins={list.pins.map(pin => ({ ...pin, accessibilityLabel: '' }))}
            {...getCardPinProps(list.pins.length)}
            isInteractive={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.footer}>
          <View accessible role="button" style={styles.details}>
            <Text variant="bodyStrong" numberOfLines={3}>
              {list.title}
            </Text>
            <FoodlistFacts list={list} />
          </View>
          <IconButton
            icon={list.isFollowing ? 'bookmark' : 'bookmark-outline'}
            color={list.isFollowing ? 'primaryText' : 'textSecondary'}
            label={t(list.isFollowing ? 'unfollowList' : 'followList', {
              title: list.title,
            })}
            onPress={() => onToggleFollow(list)}
          />
        </View>
      </PressableArea>
    </Card>
  );
});

export function FoodlistCardsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.card}>
          <View style={styles.map} />
          <View style={styles.footer}>
            <View style={styles.details}>
              <Skeleton width="60%" height={20} />
              <Skeleton width="45%" height={20} />
            </View>
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: spacing.md },
  details: { flex: 1, gap: spacing.xs },
}));
