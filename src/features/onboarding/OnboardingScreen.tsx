import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { OnboardingHero } from './OnboardingHero';
import { useSelectPosition } from './useSelectPosition';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { selectPosition, isLocating } = useSelectPosition();

  function handleUseLocation() {
    selectPosition(status => {
      if (status !== 'granted') {
        navigation.navigate('CityPicker', { failure: status });
      }
    });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <OnboardingHero />
      <View
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Text role="heading" variant="display" align="center">
          {t('title')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {t('message')}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('locationPurpose')}
        </Text>
        {/* App Review guideline 5.1.1(iv): a button that opens a permission prompt has a neutral title. */}
        <Button
          title={t('continue')}
          isLoading={isLocating}
          onPress={handleUseLocation}
        />
        <Button
          title={t('pickCity')}
          variant="secondary"
          disabled={isLocating}
          onPress={() => navigation.navigate('CityPicker')}
        />
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.footnote}
        >
          {t('noAccount')}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  message: { marginBottom: spacing.md },
  footnote: { marginTop: spacing.xs },
});
