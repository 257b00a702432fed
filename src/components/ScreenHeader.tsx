import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTROL_HEIGHT,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={t(leading)}
        size={26}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
