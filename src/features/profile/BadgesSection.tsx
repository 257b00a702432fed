import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Badge } from '../../api/users';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { i18n } from '../../i18n';
import {
  createThemedStyles,
  radii,
  spacing,
  type IllustrationName,
} from '../../theme';
import { Section } from './Section';

const BADGE_ILLUSTRATIONS: Record<Badge['id'], IllustrationName> = {
  first_spot: 'eyes',
  price_checker: 'check',
  menu_reader: 'camera',
  local_legend: 'trophy',
};

function formatStatus({ isEarned, progress, goal }: Badge): string {
  return isEarned
    ? i18n.t('profile:badges.earned')
    : i18n.t('profile:badges.progress', { progress, goal });
}

export function BadgesSection({ badges }: { badges: Badge[] }) {
  const styles = useStyles();
  const { t } = useTranslation(['profile', 'common']);
  const isLargeText = useIsLargeText();
  const [isExplained, setIsExplained] = useState(false);
  const closeSheet = () => setIsExplained(false);

  return (
    <Section title={t('badges.title')}>
      <View style={styles.grid}>
        {badges.map(badge => (
          <Touchable
            key={badge.id}
            aria-label={t('badges.label', {
              name: t(`badges.names.${badge.id}`),
              status: formatStatus(badge),
            })}
            onPress={() => setIsExplained(true)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            <BadgeMedal badge={badge} />
            <Text variant="caption" color="textSecondary" align="center">
              {t(`badges.names.${badge.id}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Sheet
        title={t('badges.title')}
        isVisible={isExplained}
        onClose={closeSheet}
        footer={<Button title={t('common:done')} onPress={closeSheet} />}
      >
        {badges.map(badge => (
          <BadgeRow key={badge.id} badge={badge} />
        ))}
      </Sheet>
    </Section>
  );
}

function BadgeMedal({ badge }: { badge: Badge }) {
  const styles = useStyles();
  const name = BADGE_ILLUSTRATIONS[badge.id];
  if (badge.isEarned) {
    return <Illustration name={name} tint="peach" size={56} />;
  }
  return (
    <View style={styles.lockedMedal}>
      <Illustration name={name} size={36} style={styles.faded} />
      <View style={styles.lock}>
        <Icon name="lock-closed" size={11} color="textSecondary" />
      </View>
    </View>
  );
}

function BadgeRow({ badge }: { badge: Badge }) {
  const styles = useStyles();
  const { t } = useTranslation('profile');
  return (
    <View accessible style={styles.row}>
      <BadgeMedal badge={badge} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong">{t(`badges.names.${badge.id}`)}</Text>
          <Text
            variant="secondaryStrong"
            color={badge.isEarned ? 'success' : 'textSecondary'}
          >
            {formatStatus(badge)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {t(`badges.goals.${badge.id}`)}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              badge.isEarned && styles.completeBar,
              { width: `${(100 * badge.progress) / badge.goal}%` },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  wideTile: { width: '50%' },
  lockedMedal: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  faded: { opacity: 0.3 },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  details: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  bar: { height: 6, backgroundColor: colors.primary },
  completeBar: { backgroundColor: colors.success },
}));
