import type { PriceLine } from '../../offline/queueTypes';

/** What the user chose about a dish. Null leaves the decision to the server. */
export interface DishChoices {
  isSideOrDrink: boolean | null;
  isVegetarian: boolean | null;
}

export interface DishTraits {
  isSideOrDrink: boolean;
  isVegetarian: boolean;
}

export function readChoices(line?: PriceLine): DishChoices {
  return {
    isSideOrDrink: line?.isSideOrDrink ?? null,
    isVegetarian: line?.isVegetarian ?? null,
  };
}

/** The request fields of `choices`. A field that was not chosen is left undefined, so it is not sent. */
export function convertChoicesToFields({
  isSideOrDrink,
  isVegetarian,
}: DishChoices) {
  return {
    isSideOrDrink: isSideOrDrink ?? undefined,
    isVegetarian: isVegetarian ?? undefined,
  };
}

/** The values to render. `isSideOrDrink` is undefined for a new dish with no choice. */
export function resolveChoices(
  choices: DishChoices,
  traits: DishTraits | undefined,
) {
  return {
    isSideOrDrink: choices.isSideOrDrink ?? traits?.isSideOrDrink,
    isVegetarian: choices.isVegetarian ?? traits?.isVegetarian ?? false,
  };
}
