import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';

const HEAT_PER_APPROVED_PHOTO = 2;
const HEAT_PER_APPROVED_RESTAURANT = 5;

export interface Contributions {
  heat: number;
  priceCount: number;
  confirmationCount: number;
  menuLineCount: number;
}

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

/** Heat is derived on each read, so that undoing a price or removing a photo needs no second write. */
export async function countContributions(
  userId: string,
): Promise<Contributions> {
  const [contributions] = await selectRows<Contributions>(sql`
    SELECT
      (coalesce(sum(heat), 0)
        + ${HEAT_PER_APPROVED_PHOTO} * (
          SELECT count(*) FROM photos WHERE user_id = ${userId} AND status = 'approved' AND restaurant_id IS NOT NULL)
        + ${HEAT_PER_APPROVED_RESTAURANT} * (
          SELECT count(*) FROM restaurants WHERE created_by = ${userId} AND status = 'active')
      )::integer AS heat,
      count(*)::integer AS "priceCount",
      count(*) FILTER (WHERE is_confirmation)::integer AS "confirmationCount",
      count(*) FILTER (WHERE source = 'menu_scan')::integer AS "menuLineCount"
    FROM price_reports WHERE user_id = ${userId}`);
  // An aggregate without GROUP BY returns exactly one row.
  return contributions!;
}

export function listBadges(contributions: Contributions) {
  return BADGE_IDS.map(id => {
    const { measure, goal } = BADGE_RULES[id];
    const progress = Math.min(contributions[measure], goal);
    return { id, progress, goal, isEarned: progress === goal };
  });
}
