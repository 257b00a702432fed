import { normalizeSearchText } from '../../domain/search-text.js';
import type { Viewer } from '../../http/authentication.js';
import { Restaurant } from '../../models/restaurant.js';
import { findChainByName } from '../chains/suspected-chains.js';
import { resolveCityArea } from '../cities/city-area.js';
import { getCity } from '../cities/get-city.js';
import { readPosition, type Position } from '../geo/position.js';
import { isOffensiveText } from '../text/offensive-text.js';
import { geocodeAddress } from './geocode-address.js';
import { presentListItem } from './list-item.js';
import { findDuplicate, type LocatedDraft } from './queries.js';
import { resolveRestaurantCity } from './restaurant-city.js';

interface RestaurantDraft extends Partial<Position> {
  cityId: string;
  name: string;
  address?: string;
}

export interface InspectedDraft extends LocatedDraft {
  chainAttributes: Pick<Restaurant, 'chainKey' | 'chainEvidence'> & {
    isSuspectedChain: boolean;
  };
  /** Whether this user added the name in this city before, and the team rejected it as a chain. */
  isRejectedChain: boolean;
}

async function locateDraft(draft: RestaurantDraft): Promise<LocatedDraft> {
  const { name, address = '' } = draft;
  const { cityId } = await resolveCityArea(draft.cityId);
  const chosenCity = await getCity(cityId);
  const position =
    readPosition(draft) ?? (await geocodeAddress(address, cityId));
  const city = position
    ? await resolveRestaurantCity(position, chosenCity)
    : chosenCity;
  return { name, address, city, position };
}

/** Resolves the draft's position and city, and matches its name against the known chains. */
export async function inspectDraft(
  draft: RestaurantDraft,
  viewer: Pick<Viewer, 'id'>,
): Promise<InspectedDraft> {
  const locatedDraft = await locateDraft(draft);
  const { name, city } = locatedDraft;
  const chain = await findChainByName(name, city);
  const rejectedSites = await Restaurant.findAll({
    attributes: ['createdBy'],
    where: {
      cityId: city.id,
      searchText: normalizeSearchText(name),
      removalReason: 'chain',
    },
  });
  return {
    ...locatedDraft,
    chainAttributes: {
      isSuspectedChain: chain !== undefined || rejectedSites.length > 0,
      chainKey: chain?.chainKey ?? null,
      chainEvidence: chain?.chainEvidence ?? null,
    },
    isRejectedChain: rejectedSites.some(site => site.createdBy === viewer.id),
  };
}

function getNameErrorCode({ name, isRejectedChain }: InspectedDraft) {
  if (isOffensiveText(name)) {
    return 'offensive_text' as const;
  }
  return isRejectedChain ? ('chain_rejected' as const) : null;
}

/** The warnings and the error that the form shows before saving. */
export async function checkRestaurantDraft(
  input: RestaurantDraft,
  viewer: Viewer,
) {
  const draft = await inspectDraft(input, viewer);
  const duplicate = await findDuplicate(draft, viewer);
  return {
    duplicate: duplicate ? presentListItem(duplicate) : null,
    isSuspectedChain: draft.chainAttributes.isSuspectedChain,
    nameErrorCode: getNameErrorCode(draft),
  };
}
