import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import type { LocalPhoto } from '../../services';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

const SPINNER_BADGE_SIZE = 64;

interface ReadingStepProps {
  photo: LocalPhoto;
  onCancel: () => void;
}

export function ReadingStep({ photo, onCancel }: ReadingStepProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['menuScan', 'common']);
  return (
    <FormScreen
      title={t('title')}
      leading="close"
      contentStyle={styles.content}
      footer={
        <Button
          title={t('common:cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      }
    >
      <View style={styles.frame}>
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel={t('photo')}
          style={styles.photo}
        />
      </View>
      <View style={styles.badge}>
        <ActivityIndicator
          size="large"
          color={colors.primaryText}
          aria-label={t('reading.title')}
        />
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {t('reading.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('reading.message')}
        </Text>
      </View>
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    flexGrow: 1,
    width: '72%',
    minHeight: 140,
    maxHeight: 360,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  photo: { flex: 1, borderRadius: radii.card },
  badge: {
    width: SPINNER_BADGE_SIZE,
    height: SPINNER_BADGE_SIZE,
    marginTop: -SPINNER_BADGE_SIZE / 2 - spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  text: { gap: spacing.sm, maxWidth: 290 },
}));
