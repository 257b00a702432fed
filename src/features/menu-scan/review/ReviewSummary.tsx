import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { spacing } from '../../../theme';

export function ReviewSummary({ title }: { title: string }) {
  const { t } = useTranslation('menuScan');
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <Illustration name="scroll" tint="peach" shape="square" size={64} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('review.instruction')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
