import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meal } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** The reason that a dish does not rank in Cheap eats. Renders nothing if it ranks. */
export function ExclusionNote({ reason }: { reason: Meal['exclusionReason'] }) {
  const { t } = useTranslation('prices');
  if (!reason) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Icon name="information-circle-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t(`exclusionReasons.${reason}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
