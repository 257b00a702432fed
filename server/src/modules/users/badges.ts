import type { Contributions } from './queries.js';

export const BADGE_IDS = [
  'first_spot',
  'price_checker',
  'menu_reader',
  'local_legend',
] as const;
type BadgeId = (typeof BADGE_IDS)[number];

const BADGE_RULES: Record<
  BadgeId,
  { measure: keyof Contributions; goal: number }
> = {
  first_spot: { measure: 'priceCount', goal: 1 },
  price_checker: { measure: 'confirmationCount', goal: 10 },
  menu_reader: { measure: 'menuLineCount', goal: 1 },
  local_legend: { measure: 'heat', goal: 250 },
};

export function listBadges(contributions: Contributions) {
  return BADGE_IDS.map(id => {
    const { measure, goal } = BADGE_RULES[id];
    const progress = Math.min(contributions[measure], goal);
    return { id, progress, goal, isEarned: progress === goal };
  });
}
