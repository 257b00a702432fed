import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { SheetScreen } from '../../components/SheetScreen';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';

const OPTIONS = [
  {
    route: 'AddMeal',
    illustration: 'plate',
    tint: 'peach',
    requiresNetwork: false,
  },
  {
    route: 'MenuScan',
    illustration: 'camera',
    tint: 'blue',
    requiresNetwork: true,
  },
  {
    route: 'RecommendRestaurant',
    illustration: 'heart',
    tint: 'pink',
    requiresNetwork: false,
  },
] as const;

export function AddSheetScreen() {
  const styles = useStyles();
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <SheetScreen title={t('addSheet.title')}>
      <View style={styles.options}>
        {OPTIONS.map(({ route, illustration, tint, requiresNetwork }) => {
          const isUnavailable = requiresNetwork && isOffline;
          return (
            <ListRow
              key={route}
              title={t(`addSheet.${route}.title`)}
              subtitle={
                isUnavailable
                  ? t('addSheet.needsConnection')
                  : t(`addSheet.${route}.subtitle`)
              }
              leading={
                <Illustration
                  name={illustration}
                  tint={tint}
                  shape="square"
                  size={56}
                />
              }
              disabled={isUnavailable}
              onPress={() =>
                navigation.dispatch(StackActions.replace(route, {}))
              }
              style={styles.option}
            />
          );
        })}
      </View>
    </SheetScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: spacing.sm },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
