import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentCity } from '../context/LocationContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme';
import { GradientHeader } from './GradientHeader';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tab's header with its title, the city switch, and `children` below them. */
export function CityHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCurrentCity();
  return (
    <GradientHeader>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          color="textInverse"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Touchable
          aria-label={t('changeCity', { city: city.name })}
          onPress={() => navigation.navigate('CityPicker')}
          style={styles.cityButton}
        >
          <Text
            variant="bodyStrong"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.cityName}
          >
            {city.name}
          </Text>
          <Icon name="chevron-down" size={16} color="textInverse" />
        </Touchable>
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  cityButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  cityName: { flexShrink: 1 },
});
