import { Op } from 'sequelize';
import { getDistanceMeters } from '../../domain/distance.js';
import { Restaurant } from '../../models/restaurant.js';
import type { Position } from '../geo/position.js';
import {
  listUnabbreviatedWords,
  parseStreetAddress,
} from './street-address.js';

/** Addresses further apart may be on two streets of one name, or around a bend. */
const MAX_SPREAD_METERS = 500;

/**
 * Locates `address` from the listed restaurants on its street: at one with the same house number, or else between the
 * nearest lower and higher numbers. Returns null rather than guess.
 */
export async function geocodeAddress(
  address: string,
  cityId: string,
): Promise<Position | null> {
  const target = parseStreetAddress(address);
  if (!target) {
    return null;
  }
  const rows = await Restaurant.scope('active').findAll({
    attributes: ['address', 'lat', 'lng'],
    where: {
      cityId,
      [Op.and]: listUnabbreviatedWords(target).map(word => ({
        addressSearchText: { [Op.substring]: word },
      })),
    },
    raw: true,
  });
  const neighbors = rows
    .flatMap(({ address, lat, lng }) => {
      const parsed = parseStreetAddress(address);
      return lat !== null &&
        lng !== null &&
        parsed?.streetWords.join() === target.streetWords.join()
        ? [{ houseNumber: parsed.houseNumber, lat, lng }]
        : [];
    })
    .sort((first, second) => first.houseNumber - second.houseNumber);

  // With several entries at the target's number, these are the last and the first of them.
  const lower = neighbors.findLast(
    ({ houseNumber }) => houseNumber <= target.houseNumber,
  );
  const higher = neighbors.find(
    ({ houseNumber }) => houseNumber >= target.houseNumber,
  );
  if (
    !lower ||
    !higher ||
    getDistanceMeters(lower, higher) > MAX_SPREAD_METERS
  ) {
    return null;
  }
  const fraction =
    (target.houseNumber - lower.houseNumber) /
    (higher.houseNumber - lower.houseNumber || 1);
  return {
    lat: lower.lat + (higher.lat - lower.lat) * fraction,
    lng: lower.lng + (higher.lng - lower.lng) * fraction,
  };
}
