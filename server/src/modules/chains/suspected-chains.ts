import { Op } from 'sequelize';
import { Restaurant } from '../../models/restaurant.js';
import { findBrandByName, type CityLocation } from './brands.js';
import { getChainKey, isDistinctive, parseName } from './chain-keys.js';
import type { ChainMatch } from './detect-chains.js';

/** Matches the name of a restaurant that a user adds against the brands, and the chains already known in `city`. */
export async function findChainByName(
  name: string,
  city: CityLocation & { id: string },
): Promise<ChainMatch | undefined> {
  const parsedName = parseName(name);
  const brandKey = findBrandByName(parsedName, city);
  if (brandKey) {
    return { chainKey: brandKey, chainEvidence: 'brand' };
  }
  const { words, coreWords } = parsedName;
  const keys = isDistinctive(coreWords) ? [words, coreWords] : [words];
  const site = await Restaurant.findOne({
    attributes: ['chainKey'],
    where: {
      cityId: city.id,
      chainKey: keys.map(getChainKey),
      [Op.or]: [{ status: 'pending' }, { removalReason: 'chain' }],
    },
  });
  return site?.chainKey
    ? { chainKey: site.chainKey, chainEvidence: 'sites' }
    : undefined;
}
