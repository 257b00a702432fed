import type { CorrectionType } from '../../../models/meal-correction.js';
import { getEstablishedAt } from '../../../domain/account-age.js';
import type { PriceState } from './label.js';
import { compareObservations, type CorrectionRecord } from './records.js';

const MIN_NOT_SERVED_USER_COUNT = 2;

/** The correction types that set each of a meal's flags to true and to false. */
export const CHOICE_TYPES = {
  isSideOrDrink: { true: 'not_meal', false: 'meal' },
  isVegetarian: { true: 'vegetarian', false: 'not_vegetarian' },
} as const satisfies Record<string, Record<`${boolean}`, CorrectionType>>;

export type ChoiceName = keyof typeof CHOICE_TYPES;
export type Choices = Record<ChoiceName, boolean>;

export interface ResolvedCorrections extends Choices {
  isNotServed: boolean;
  /** The corrections that would change the meal but do not apply, which the team can apply or dismiss. */
  waitingCorrections: CorrectionRecord[];
}

/** A correction with no author is the team's, or is kept from a deleted account that was established. */
function isByEstablishedAuthor(
  { authorCreatedAt }: CorrectionRecord,
  now: Date,
): boolean {
  return authorCreatedAt === null || getEstablishedAt(authorCreatedAt) <= now;
}

export function isSoleReporter(
  { reporterIds }: Pick<PriceState, 'reporterIds'>,
  userId: string | null,
): boolean {
  return reporterIds?.length === 1 && reporterIds[0] === userId;
}

/** Keeps each user's newest correction, and all that have no user. */
function keepNewestPerUser(corrections: CorrectionRecord[]) {
  const newestByUserId = new Map(
    corrections.map(correction => [correction.userId, correction]),
  );
  return corrections.filter(
    correction =>
      correction.userId === null ||
      correction === newestByUserId.get(correction.userId),
  );
}

/** The team's newest choice, else the newest user's choice that applies, else `defaultValue`. */
function resolveChoice(
  name: ChoiceName,
  defaultValue: boolean,
  corrections: CorrectionRecord[],
  state: PriceState,
  now: Date,
) {
  const types = CHOICE_TYPES[name];
  const choices = keepNewestPerUser(
    corrections.filter(
      ({ type }) => type === types.true || type === types.false,
    ),
  );
  const appliedChoice =
    choices.findLast(choice => choice.isByTeam) ??
    choices.findLast(
      choice =>
        isByEstablishedAuthor(choice, now) ||
        isSoleReporter(state, choice.userId),
    );
  const value = appliedChoice
    ? appliedChoice.type === types.true
    : defaultValue;
  const laterChoices = choices.slice(
    appliedChoice ? choices.indexOf(appliedChoice) + 1 : 0,
  );
  return {
    value,
    waiting: laterChoices.filter(({ type }) => type !== types[`${value}`]),
  };
}

/** A report cancels every earlier claim that the dish is not served. */
function resolveNotServed(
  corrections: CorrectionRecord[],
  state: PriceState,
  now: Date,
) {
  const claims = keepNewestPerUser(
    corrections.filter(
      ({ type, observedAt }) =>
        type === 'not_served' && observedAt >= state.observedAt,
    ),
  );
  const value =
    claims.some(claim => claim.isByTeam) ||
    claims.filter(claim => isByEstablishedAuthor(claim, now)).length >=
      MIN_NOT_SERVED_USER_COUNT;
  return { value, waiting: value ? [] : claims };
}

/** What a meal's corrections, given in any order, make of the `defaults` that the classifier and the menu give. */
export function resolveCorrections(
  allCorrections: CorrectionRecord[],
  state: PriceState,
  defaults: Choices,
  now: Date,
): ResolvedCorrections {
  const corrections = allCorrections
    .filter(correction => !correction.isWithdrawn)
    .sort(compareObservations);
  const resolve = (name: ChoiceName) =>
    resolveChoice(name, defaults[name], corrections, state, now);
  const sideOrDrink = resolve('isSideOrDrink');
  const vegetarian = resolve('isVegetarian');
  const notServed = resolveNotServed(corrections, state, now);
  return {
    isSideOrDrink: sideOrDrink.value,
    isVegetarian: vegetarian.value,
    isNotServed: notServed.value,
    waitingCorrections: [
      ...sideOrDrink.waiting,
      ...vegetarian.waiting,
      ...notServed.waiting,
      ...corrections.filter(
        ({ type, isByTeam }) => type === 'wrong_name' && !isByTeam,
      ),
    ],
  };
}
