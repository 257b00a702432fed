import type {
  CorrectionType,
  MealCorrection,
} from '../../models/meal-correction.js';
import type { ExclusionReason, Meal } from '../../models/meal.js';
import type { PriceSource } from '../../models/price-report.js';
import type {
  RemovalReason,
  RestaurantStatus,
} from '../../models/restaurant.js';
import type { TeamActionType } from '../../models/team-action.js';

/** Each is both the notice after an action and its line in the activity log. */
export const ACTION_TEXTS: Record<TeamActionType, string> = {
  role_granted: 'Team role granted',
  role_revoked: 'Team role revoked',
  member_banned: 'Member banned',
  member_unbanned: 'Ban lifted',
  member_deleted: 'Account deleted',
  member_renamed: 'Username reset',
  photo_added: 'Photo added',
  photo_approved: 'Photo approved',
  photo_rejected: 'Photo rejected',
  restaurant_added: 'Restaurant added',
  restaurant_approved: 'Restaurant approved',
  restaurant_edited: 'Restaurant saved',
  restaurant_removed: 'Restaurant removed',
  restaurant_moved: 'Restaurant moved',
  restaurant_merged: 'Duplicate merged',
  price_verified: 'Price verified',
  price_recorded: 'Price recorded',
  price_deleted: 'Price report deleted',
  meal_corrected: 'Dish saved',
  meal_hidden: 'Dish marked as no longer served',
  correction_applied: 'Suggestion applied',
  correction_dismissed: 'Suggestion dismissed',
  meal_deleted: 'Dish deleted',
  list_created: 'List created',
  list_edited: 'List saved',
  list_published: 'List published',
  list_unpublished: 'List unpublished',
  list_deleted: 'List deleted',
  list_item_added: 'Added to the list',
  list_item_edited: 'List entry saved',
  list_item_moved: 'List reordered',
  list_item_deleted: 'Taken off the list',
  list_item_restored: 'Restored to the list',
  menu_published: 'Menu published',
  menu_discarded: 'Menu discarded',
  menu_withdrawn: 'Menu withdrawn',
  websites_queued: 'Reading started',
  reports_closed: 'Report closed',
};

export const STATUS_TEXTS: Record<RestaurantStatus, string> = {
  active: 'Listed',
  pending: 'Pending',
  removed: 'Removed',
};

export const REMOVAL_TEXTS: Record<RemovalReason, string> = {
  chain: 'Part of a chain',
  closed: 'Closed for good',
  duplicate: 'Duplicate',
  other: 'Another reason',
};

export const SOURCE_TEXTS: Record<PriceSource, string> = {
  team: 'Checked by the team',
  website: 'The restaurant’s website',
  owner: 'The owner',
  user: 'Added by hand',
  menu_scan: 'Menu scan',
};

const EXCLUSION_TEXTS: Record<ExclusionReason, string> = {
  not_served: 'No longer served',
  not_a_meal: 'Not a meal',
  low_price: 'Held back as too cheap',
  stale: 'No report for a year',
};

/** Why `meal` does not rank, or null if it does. */
export function describeExclusion(meal: Meal): string | null {
  return meal.reporterIds?.length === 0
    ? 'Withdrawn by a ban'
    : meal.exclusionReason && EXCLUSION_TEXTS[meal.exclusionReason];
}

const CORRECTION_TEXTS: Record<CorrectionType, string> = {
  meal: 'It’s a meal',
  not_meal: 'It isn’t a meal',
  vegetarian: 'It’s vegetarian',
  not_vegetarian: 'It isn’t vegetarian',
  not_served: 'It’s no longer served',
  wrong_name: 'Rename it to',
};

export function describeCorrection({
  type,
  suggestedName,
}: MealCorrection): string {
  return suggestedName
    ? `${CORRECTION_TEXTS[type]} “${suggestedName}”`
    : CORRECTION_TEXTS[type];
}
