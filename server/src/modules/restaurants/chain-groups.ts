import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { Restaurant } from '../../models/restaurant.js';

/** `restaurant`, then the other restaurants of its city that pass `conditions`. */
async function listIds(
  restaurant: Restaurant,
  conditions: WhereOptions<Restaurant>[],
  transaction: Transaction,
): Promise<string[]> {
  const others = await Restaurant.findAll({
    attributes: ['id'],
    where: {
      id: { [Op.ne]: restaurant.id },
      cityId: restaurant.cityId,
      [Op.and]: conditions,
    },
    transaction,
  });
  return [restaurant, ...others].map(({ id }) => id);
}

function buildGroupCondition({
  chainKey,
  searchText,
}: Restaurant): WhereOptions<Restaurant> {
  return { [Op.or]: [{ searchText }, ...(chainKey ? [{ chainKey }] : [])] };
}

/** What rejecting `restaurant` as a chain removes: its whole group, except the listed sites that the team has reviewed. */
export function listIdsToRejectAsChain(
  restaurant: Restaurant,
  transaction: Transaction,
): Promise<string[]> {
  const isUndecided = {
    [Op.or]: [{ status: 'pending' }, { status: 'active', reviewedAt: null }],
  };
  return listIds(
    restaurant,
    [buildGroupCondition(restaurant), isUndecided],
    transaction,
  );
}

/**
 * What approving `restaurant` lists. Users' additions are reviewed one by one. Unless `isWholeGroup`, a brand's
 * lookalike, such as "Subway Deli", covers only its own name.
 */
export async function listIdsToApprove(
  restaurant: Restaurant,
  isWholeGroup: boolean,
  transaction: Transaction,
): Promise<string[]> {
  const { status, externalPlaceId, isSuspectedChain, searchText } = restaurant;
  if (status !== 'pending' || !externalPlaceId || !isSuspectedChain) {
    return [restaurant.id];
  }
  const isHeldImport = {
    status: 'pending',
    isSuspectedChain: true,
    externalPlaceId: { [Op.ne]: null },
    lat: { [Op.ne]: null },
    reviewReason: null,
  };
  const isInGroup =
    restaurant.chainEvidence === 'brand' && !isWholeGroup
      ? { searchText }
      : buildGroupCondition(restaurant);
  return listIds(restaurant, [isInGroup, isHeldImport], transaction);
}
