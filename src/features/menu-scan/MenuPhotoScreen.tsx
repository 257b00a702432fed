import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, spacing } from '../../theme';
import { ZoomableView } from '../photos/ZoomableView';

/** The photo that was read, for checking a line against it. */
export function MenuPhotoScreen({ route }: StaticScreenProps<{ uri: string }>) {
  const styles = useStyles();
  const { t } = useTranslation(['menuScan', 'common']);
  const navigation = useNavigation();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label={t('common:close')}
          color="textInverse"
          size={26}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <Image
          source={route.params}
          accessibilityLabel={t('photo')}
          resizeMode="contain"
          style={styles.photo}
        />
      </ZoomableView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: { alignItems: 'flex-start', padding: spacing.xs },
  photo: { flex: 1 },
}));
