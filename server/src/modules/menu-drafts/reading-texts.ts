import type { ReadingStatus } from '../../models/website-reading.js';

/** How the console and `import:websites` name each status. */
export const READING_STATUS_TEXTS: Record<ReadingStatus, string> = {
  queued: 'Waiting',
  drafted: 'Menu found',
  unchanged: 'Unchanged',
  no_prices: 'No prices found',
  robots: 'Forbidden by robots.txt',
  platform: 'Social or delivery site',
  private_address: 'Private address',
  unreachable: 'Unreachable',
  unreadable: 'Unreadable file',
};
