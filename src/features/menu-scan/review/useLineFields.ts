import { useController, useWatch, type Control } from 'react-hook-form';
import type { PriceRules } from '../../../domain';
import { validatePrice } from '../../prices/validatePrice';
import {
  isFieldFlagged,
  isIncluded,
  validateLineName,
  type ReviewValues,
} from './reviewLines';

/** Connects the fields of the line at `index` to the form. Only a line that will be saved is validated. */
export function useLineFields(
  control: Control<ReviewValues>,
  index: number,
  rules: PriceRules,
) {
  const path = `lines.${index}` as const;
  const line = useWatch({ control, name: path });
  const dishName = useController({
    control,
    name: `${path}.dishName`,
    rules: {
      validate: (_, { lines }) => {
        const current = lines[index];
        return current && isIncluded(current)
          ? validateLineName(current, lines.slice(0, index))
          : undefined;
      },
    },
  });
  const price = useController({
    control,
    name: `${path}.price`,
    rules: {
      validate: (text, { lines }) => {
        const current = lines[index];
        return current && isIncluded(current)
          ? validatePrice(text, rules)
          : undefined;
      },
    },
  });
  const isTicked = useController({
    control,
    name: `${path}.isTicked`,
    // Unticking one of two lines with the same name clears the error on the other.
    rules: { deps: 'lines' },
  });
  const choices = useController({ control, name: `${path}.choices` });
  const scannedName = useController({ control, name: `${path}.scannedName` });
  const flag = useController({ control, name: `${path}.flag` });

  /** Editing the flagged field clears the flag, so the line needs no further tap. */
  function resolveFlag(correctedField: 'dishName' | 'price') {
    if (isFieldFlagged(line, correctedField)) {
      flag.field.onChange(null);
      isTicked.field.onChange(true);
    }
  }

  return {
    line,
    dishNameRef: dishName.field.ref,
    priceRef: price.field.ref,
    dishNameError: line.isTicked
      ? dishName.fieldState.error?.message
      : undefined,
    priceError: line.isTicked ? price.fieldState.error?.message : undefined,
    setIsTicked: isTicked.field.onChange,
    setChoices: choices.field.onChange,
    setDishName: (text: string) => {
      dishName.field.onChange(text);
      scannedName.field.onChange(null);
      resolveFlag('dishName');
    },
    setPrice: (text: string) => {
      price.field.onChange(text);
      resolveFlag('price');
    },
  };
}
