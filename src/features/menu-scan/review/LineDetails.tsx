import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../theme';
import { DishChoiceControls } from '../../prices/DishChoiceControls';
import { resolveChoices, type DishChoices } from '../../prices/dishChoices';
import { getLineTraits, type DishFinder, type ReviewLine } from './reviewLines';

interface LineDetailsProps {
  line: ReviewLine;
  findDish: DishFinder;
  isActive: boolean;
  onChoicesChange: (choices: DishChoices) => void;
  onDishNameChange: (dishName: string) => void;
}

/** A line's near match and its choices: controls while it is being edited, otherwise tags. */
export function LineDetails({
  line,
  findDish,
  isActive,
  onChoicesChange,
  onDishNameChange,
}: LineDetailsProps) {
  const { t } = useTranslation(['prices', 'menuScan']);
  const { scannedName } = line;
  const match = findDish(line.dishName);
  const traits = getLineTraits(line, findDish);
  const { isSideOrDrink, isVegetarian } = resolveChoices(line.choices, traits);
  return (
    <>
      {scannedName ? (
        <Notice
          message={t('menuScan:line.matched', { scannedName })}
          action={{
            title: t('menuScan:line.keepScannedName'),
            onPress: () => onDishNameChange(scannedName),
          }}
          style={styles.block}
        />
      ) : null}
      {line.isTicked && match && !match.isExact && (
        <Notice
          message={t('nearMatch.message', { dishName: match.dish.dishName })}
          action={{
            title: t('nearMatch.accept'),
            onPress: () => onDishNameChange(match.dish.dishName),
          }}
          style={styles.block}
        />
      )}
      {isActive && (
        <View style={styles.block}>
          <DishChoiceControls
            choices={line.choices}
            traits={traits}
            onChange={onChoicesChange}
          />
        </View>
      )}
      {!isActive && (isSideOrDrink || isVegetarian) && (
        <View style={styles.tags}>
          {isSideOrDrink && (
            <Tag
              text={t('choices.sideOrDrink')}
              icon="ice-cream"
              color="neutral"
              backgroundColor="neutralTint"
            />
          )}
          {isVegetarian && (
            <Tag
              text={t('choices.vegetarian')}
              icon="leaf"
              color="success"
              backgroundColor="successTint"
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: spacing.sm, marginBottom: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
