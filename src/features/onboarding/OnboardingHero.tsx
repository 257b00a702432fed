import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { MealCard } from '../../components/MealCard';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';

const EXAMPLE_CURRENCY = { currency: 'USD', currencyDigits: 2 };
/** Below this, the whole scene would push the buttons off the screen. */
const FULL_SCENE_MIN_HEIGHT = 760;

export function OnboardingHero() {
  const { t } = useTranslation(['onboarding', 'common']);
  const isLargeText = useIsLargeText();
  const hasFullScene = useWindowDimensions().height >= FULL_SCENE_MIN_HEIGHT;

  return (
    <GradientHeader style={styles.hero}>
      <View style={styles.brand}>
        <Icon name="restaurant" size={26} color="textInverse" />
        <Text
          variant="display"
          weight="extraBold"
          color="textInverse"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('common:appName')}
        </Text>
      </View>
      <View aria-hidden style={styles.scene}>
        {(hasFullScene || isLargeText) && (
          <View style={styles.foodRow}>
            <Illustration name="sandwich" size={76} style={styles.tiltedLeft} />
            <Illustration
              name="flatbread"
              size={72}
              style={styles.tiltedRight}
            />
          </View>
        )}
        {!isLargeText && (
          <View style={styles.firstCard}>
            <MealCard
              city={EXAMPLE_CURRENCY}
              restaurant={{
                name: t('examples.verifiedNote'),
                category: 'mexican',
              }}
              meal={{
                dishName: t('examples.verifiedDish'),
                currentPrice: '4.50',
                label: 'verified',
                spottedBy: null,
              }}
            />
          </View>
        )}
        {hasFullScene && !isLargeText && (
          <View style={styles.secondCard}>
            <MealCard
              city={EXAMPLE_CURRENCY}
              restaurant={{
                name: t('examples.spottedNote'),
                category: 'indian',
              }}
              meal={{
                dishName: t('examples.spottedDish'),
                currentPrice: '8.50',
                label: 'spotted',
                spottedBy: { username: t('examples.username') },
              }}
            />
            <Illustration name="dumpling" size={68} style={styles.dumpling} />
          </View>
        )}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingHorizontal: spacing.xl },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  scene: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  foodRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  tiltedLeft: { transform: [{ rotate: '-8deg' }] },
  tiltedRight: { transform: [{ rotate: '10deg' }] },
  firstCard: { transform: [{ rotate: '-2deg' }] },
  secondCard: {
    marginRight: 28,
    marginBottom: spacing.xl,
    transform: [{ rotate: '2deg' }],
  },
  dumpling: { position: 'absolute', right: -38, bottom: -32 },
});
