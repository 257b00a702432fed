import { normalizeSearchText } from '../../domain/search-text.js';

/** Parts of a stadium, campus or mall that mappers tag as restaurants, whatever words precede them. */
const FACILITY_NAME =
  /(?:^| )(?:concessions?(?: (?:stands?|counters?|area))?|vending(?: (?:area|machines?))?|(?:dining|seating|eating|picnic) area|food ?court|break ?room|(?:staff|employee|hostel|school|hospital)(?: \d+)? (?:canteen|cafeteria|mess)|(?:praca de alimentacao|patio de comidas|aire de restauration|betriebskantine|snackautomat))(?: \w| \d+)?$/;

/** These are facilities only as the whole name: "The Canteen" and "Kismet Dining Room" are restaurants. */
const WHOLE_FACILITY_NAME =
  /^(?:canteen|cafeteria|kantine|cantine|mess|dining (?:hall|room)|lunch ?room|seating|servery|kitchen|counter|snack (?:stand|counter)|food (?:stand|stall|counter|area))(?: \w| \d+)?$/;

/** Whether `name` describes a facility, such as "Dining Area", instead of naming a restaurant. */
export function isFacilityName(name: string): boolean {
  const text = normalizeSearchText(name);
  return FACILITY_NAME.test(text) || WHOLE_FACILITY_NAME.test(text);
}
