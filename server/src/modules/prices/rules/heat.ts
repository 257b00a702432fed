import type { Reward } from '../../../models/price-report.js';
import { countWholeDays } from '../../../time.js';
import type { ReportRecord } from './records.js';

/** A user earns each reward once per dish in this many days. */
const REWARD_INTERVAL_DAYS = 60;
export const MAX_REWARDED_NEW_PRICES_PER_MENU = 10;

const HEAT_BY_REWARD: Record<Reward, number> = {
  new_price: 1,
  confirmation: 2,
  verified: 3,
};

/** The most reports of one dish that can earn a user something within the interval. */
export const REWARD_COUNT = Object.keys(HEAT_BY_REWARD).length;

/** Adds `reward` to `report`, unless one of `authorReports`, its author's reports of the dish, earned it recently. */
export function grantReward(
  report: ReportRecord,
  reward: Reward,
  authorReports: ReportRecord[],
): void {
  const isEarnedRecently = authorReports.some(
    earlier =>
      earlier.rewards.includes(reward) &&
      countWholeDays(earlier.observedAt, report.observedAt) <
        REWARD_INTERVAL_DAYS,
  );
  if (!isEarnedRecently) {
    report.rewards = [...report.rewards, reward];
    report.heat += HEAT_BY_REWARD[reward];
  }
}
