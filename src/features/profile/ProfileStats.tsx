import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FollowListKind, Profile } from '../../api/users';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { HeatSheet } from './HeatSheet';

export function ProfileStats({
  profile,
}: {
  profile: Pick<Profile, 'id' | 'heat' | 'followerCount' | 'followingCount'>;
}) {
  const navigation = useNavigation();
  const [isHeatExplained, setIsHeatExplained] = useState(false);

  function openFollowList(kind: FollowListKind) {
    navigation.dispatch(
      StackActions.push('FollowList', { userId: profile.id, kind }),
    );
  }

  return (
    <Card style={styles.card}>
      <Stat
        kind="heat"
        value={profile.heat}
        icon={<Illustration name="fire" size={20} />}
        onPress={() => setIsHeatExplained(true)}
      />
      <Stat
        kind="followers"
        value={profile.followerCount}
        onPress={() => openFollowList('followers')}
      />
      <Stat
        kind="following"
        value={profile.followingCount}
        onPress={() => openFollowList('following')}
      />
      <HeatSheet
        isVisible={isHeatExplained}
        onClose={() => setIsHeatExplained(false)}
      />
    </Card>
  );
}

interface StatProps {
  kind: 'heat' | FollowListKind;
  value: number;
  icon?: ReactNode;
  onPress: () => void;
}

function Stat({ kind, value, icon, onPress }: StatProps) {
  const { t } = useTranslation('profile');
  const name = t(`stats.${kind}`, { count: value });
  return (
    <Touchable
      aria-label={t('stats.label', { name, value })}
      onPress={onPress}
      style={styles.stat}
    >
      <View style={styles.value}>
        {icon}
        <Text variant="section" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {value.toLocaleString()}
        </Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
