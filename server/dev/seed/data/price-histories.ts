export interface DemoReport {
  source: 'user' | 'menu_scan' | 'website' | 'owner' | 'team';
  daysAgo: number;
  /** The number of price steps below the current price. */
  stepsLower?: number;
}

/** The reports behind a demo price, oldest first. Each report by a user is by a different one. */
export const PRICE_HISTORIES = {
  spottedToday: [{ source: 'user', daysAgo: 0 }],
  spotted: [{ source: 'user', daysAgo: 1 }],
  scanned: [{ source: 'menu_scan', daysAgo: 9 }],
  spottedAfterRise: [
    { source: 'user', daysAgo: 130, stepsLower: 1 },
    { source: 'user', daysAgo: 112, stepsLower: 1 },
    { source: 'user', daysAgo: 5 },
  ],
  verified: [
    { source: 'user', daysAgo: 20 },
    { source: 'user', daysAgo: 6 },
  ],
  verifiedLastMonth: [
    { source: 'user', daysAgo: 58 },
    { source: 'user', daysAgo: 37 },
  ],
  verifiedAfterRise: [
    { source: 'website', daysAgo: 290, stepsLower: 1 },
    { source: 'user', daysAgo: 15 },
    { source: 'user', daysAgo: 3 },
  ],
  teamChecked: [{ source: 'team', daysAgo: 11 }],
  website: [{ source: 'website', daysAgo: 16 }],
  owner: [{ source: 'owner', daysAgo: 24 }],
  needsCheck: [
    { source: 'user', daysAgo: 236 },
    { source: 'user', daysAgo: 218 },
  ],
} satisfies Record<string, DemoReport[]>;

export type PriceHistoryName = keyof typeof PRICE_HISTORIES;
