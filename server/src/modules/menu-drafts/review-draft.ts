import type { Transaction } from 'sequelize';
import { sequelize } from '../../database/connection.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { MenuDraftImage } from '../../models/menu-draft-image.js';
import { MenuDraft, type Publication } from '../../models/menu-draft.js';
import { deletePriceReports, renewPriceReports } from '../prices/edit-meals.js';
import { recordPrices } from '../prices/record-prices.js';
import { refreshMenus } from '../prices/save-menus.js';
import { markMealsNotServed } from '../prices/team-corrections.js';
import { changeRestaurantAsTeam } from '../restaurant-changes/change-restaurants.js';
import type { LockedRestaurant } from '../restaurant-changes/queries.js';
import { compareDraft, type DraftComparison } from './compare-draft.js';
import { findCheapestMealId } from './queries.js';

/** What the reviewer selected and typed. */
export interface DraftDecision {
  /** `index` is that of the draft's line. */
  lines: {
    index: number;
    dish: string;
    price: string;
    isSideOrDrink: boolean;
  }[];
  goneMealIds: string[];
}

export async function getMenuDraft(
  draftId: string,
  transaction?: Transaction,
): Promise<MenuDraft> {
  const draft = await MenuDraft.findByPk(draftId, {
    include: 'restaurant',
    transaction,
  });
  if (!draft) throw createNotFoundError('menu_draft', draftId);
  return draft;
}

/** Runs `change` under the lock of the draft's restaurant, which serializes all changes to its drafts. */
async function changeDraft<Result>(
  draftId: string,
  expectedStatus: MenuDraft['status'],
  transaction: Transaction,
  change: (draft: MenuDraft, restaurant: LockedRestaurant) => Promise<Result>,
): Promise<Result> {
  const { restaurantId } = await getMenuDraft(draftId, transaction);
  return changeRestaurantAsTeam(restaurantId, transaction, async restaurant => {
    const draft = await getMenuDraft(draftId, transaction);
    if (draft.status !== expectedStatus) {
      throw new ApiError(
        409,
        'menu_draft_reviewed',
        `Menu draft "${draftId}" has status ${draft.status}, not ${expectedStatus}`,
      );
    }
    return change(draft, restaurant);
  });
}

/** Ends the review. The source's text and images served only the reviewer, so they are deleted. */
async function closeDraft(
  draft: MenuDraft,
  publication: Publication | null,
  transaction: Transaction,
) {
  await MenuDraftImage.destroy({ where: { draftId: draft.id }, transaction });
  return draft.update(
    {
      status: publication ? 'published' : 'discarded',
      publication,
      pages: draft.pages.map(page => ({ ...page, text: '', imageIndexes: [] })),
      reviewedAt: new Date(),
    },
    { transaction },
  );
}

function buildPriceLines(decision: DraftDecision, comparison: DraftComparison) {
  const decidedLines = new Map(decision.lines.map(line => [line.index, line]));
  return comparison.lines.flatMap(line => {
    const decided = decidedLines.get(line.index);
    if (!decided) return [];
    return {
      index: line.index,
      dishName: decided.dish,
      price: decided.price,
      section: line.section,
      sourceUrl: line.sourceUrl,
      // A choice overrides the users' and the classifier's, so only a changed checkbox and a menu's mark make one.
      isSideOrDrink:
        decided.isSideOrDrink === line.isSideOrDrink
          ? undefined
          : decided.isSideOrDrink,
      isVegetarian: line.isVegetarian || undefined,
    };
  });
}

async function applyDecision(
  draft: MenuDraft,
  restaurant: LockedRestaurant,
  decision: DraftDecision,
  transaction: Transaction,
): Promise<Publication> {
  const comparison = await compareDraft(draft, restaurant.city, transaction);
  const { unchangedReportIds, goneDishes } = comparison;
  const lines = buildPriceLines(decision, comparison);
  const origin = {
    source: draft.source,
    userId: null,
    observedAt: draft.readAt,
  };
  const recorded = await recordPrices(restaurant, lines, origin, transaction);
  const reportIds = new Map(
    lines.map(({ index }, position) => [index, recorded[position]?.report.id]),
  );
  // A new line may have been renamed to a dish that seemed gone.
  const hiddenMealIds = goneDishes
    .map(({ meal }) => meal.id)
    .filter(
      id =>
        decision.goneMealIds.includes(id) &&
        !recorded.some(({ meal }) => meal.id === id),
    );
  await markMealsNotServed(hiddenMealIds, transaction);
  await renewPriceReports(
    [...unchangedReportIds.values()].filter(id => id !== null),
    draft.readAt,
    transaction,
  );
  return {
    createdReportIds: recorded
      .filter(({ outcome }) => outcome !== 'repeat')
      .map(({ report }) => report.id),
    hiddenMealIds,
    lineReportIds: draft.lines.map(
      (_, index) =>
        reportIds.get(index) ?? unchangedReportIds.get(index) ?? null,
    ),
  };
}

/** Records the decided lines as prices from the draft's source, observed when the draft was read. */
export function publishMenuDraft(
  draftId: string,
  decision: DraftDecision,
  transaction: Transaction,
) {
  return changeDraft(
    draftId,
    'pending',
    transaction,
    async (draft, restaurant) =>
      closeDraft(
        draft,
        await applyDecision(draft, restaurant, decision, transaction),
        transaction,
      ),
  );
}

/** Returns the meal that Cheap eats would show after publishing. It publishes and rolls back, so no rule is repeated here. */
export async function previewCheapestMeal(
  draftId: string,
  decision: DraftDecision,
): Promise<Meal | null> {
  const transaction = await sequelize.transaction();
  try {
    const { restaurantId } = await changeDraft(
      draftId,
      'pending',
      transaction,
      async (draft, restaurant) => {
        await applyDecision(draft, restaurant, decision, transaction);
        return draft;
      },
    );
    const id = await findCheapestMealId(restaurantId, transaction);
    return await Meal.findByPk(id, { include: 'spotter', transaction });
  } finally {
    await transaction.rollback();
  }
}

export function discardMenuDraft(draftId: string, transaction: Transaction) {
  return changeDraft(draftId, 'pending', transaction, draft =>
    closeDraft(draft, null, transaction),
  );
}

/** Deletes the prices that publishing recorded, and shows the dishes that it hid. Others' reports stay. */
export function withdrawMenuDraft(draftId: string, transaction: Transaction) {
  return changeDraft(draftId, 'published', transaction, async draft => {
    const { createdReportIds = [], hiddenMealIds = [] } =
      draft.publication ?? {};
    await deletePriceReports(createdReportIds, transaction);
    await MealCorrection.destroy({
      where: { mealId: hiddenMealIds, type: 'not_served', isByTeam: true },
      transaction,
    });
    await refreshMenus([draft.restaurantId], transaction);
    return draft.update(
      { status: 'withdrawn', reviewedAt: new Date() },
      { transaction },
    );
  });
}
