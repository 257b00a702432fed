import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import {
  createThemedStyles,
  FOOD_FRIENDS,
  foodFriendArtwork,
  radii,
  spacing,
  type FoodFriend,
} from '../../theme';

/** The `foodFriend` field of the surrounding FormProvider. */
export function FoodFriendField() {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const isLargeText = useIsLargeText();
  const {
    field: { value, onChange },
  } = useController<{ foodFriend: FoodFriend | null }>({ name: 'foodFriend' });

  return (
    <Field label={t('foodFriend.label')} hint={t('foodFriend.hint')} isOptional>
      <View
        role="radiogroup"
        aria-label={t('foodFriend.label')}
        style={styles.grid}
      >
        {FOOD_FRIENDS.map(foodFriend => {
          const { illustration, tint } = foodFriendArtwork[foodFriend];
          const isSelected = foodFriend === value;
          return (
            <Touchable
              key={foodFriend}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : foodFriend)}
              style={[styles.option, isLargeText && styles.wideOption]}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <Illustration name={illustration} tint={tint} size={56} />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              >
                {t(`common:foodFriends.${foodFriend}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  option: { width: '25%', alignItems: 'center', gap: 2 },
  wideOption: { width: '50%' },
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primaryText },
}));
