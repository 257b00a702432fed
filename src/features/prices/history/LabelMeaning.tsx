import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import {
  labelStyles,
  radii,
  spacing,
  useTheme,
  type PriceLabel,
} from '../../../theme';

interface LabelMeaningProps {
  label: PriceLabel;
  username?: string;
  /** Replaces the label's general meaning with one that fits the reports. */
  variant?: 'verifiedByLocals' | 'verifiedByTeam' | 'spottedByViewer';
}

export function LabelMeaning({ label, username, variant }: LabelMeaningProps) {
  const { t } = useTranslation(['prices', 'common']);
  const { colors } = useTheme();
  const { icon, color, backgroundColor } = labelStyles[label];
  return (
    <View
      accessible
      style={[styles.box, { backgroundColor: colors[backgroundColor] }]}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} size={18} color={color} />
        <Text weight="bold" color={color} style={styles.title}>
          {t(`common:labels.${label}`, {
            username: username ?? t('common:anonymousUser'),
          })}
        </Text>
      </View>
      <Text variant="secondary" color={color}>
        {t(`history.meanings.${variant ?? label}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
