import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { useConsoleApp } from '../../test/console-app.js';
import { createConsoleRows } from '../../test/console-rows.js';
import { countAllRowsRead } from '../../test/rows-read.js';
import { consoleRoutes } from './router.js';

const { dependencies, signInAsTeam } = useConsoleApp();

const ROW_COUNT = 20_000;
/** Under a third of any one table. */
const MAX_ROWS_READ = 6_000;
const SETUP_TIMEOUT_MS = 180_000;

const ID_KINDS: Record<string, string> = {
  restaurants: 'restaurant',
  meals: 'meal',
  members: 'user',
  foodlists: 'list',
  menus: 'draft',
};

const QUERY_PATHS = [
  ...['taco', 'zzyzx', 'zq', 'main+street', 'taco+zzyzx'].map(
    query => `/restaurants?query=${query}`,
  ),
  ...['taco', 'zzyzx', 'zq', '%2B15125550123'].map(
    query => `/members?query=${query}`,
  ),
  ...['taco', 'zzyzx'].map(query => `/foodlists?query=${query}`),
  ...['members', 'imports', 'changes'].map(
    origin => `/pending-restaurants?origin=${origin}`,
  ),
  ...['suggestions', 'held_back', 'needs_check', 'newest', 'oldest'].map(
    group => `/prices?group=${group}`,
  ),
  ...['banned', 'team'].map(group => `/members?group=${group}`),
  ...['approved', 'rejected'].map(status => `/photos?status=${status}`),
  '/restaurants?status=removed',
  '/restaurants?needsMenu=true',
  '/restaurants?page=2',
];

/** The id of the first row of the table that `path` is about. */
function getFirstId(path: string): string {
  const hash = createHash('md5')
    .update(`${ID_KINDS[path.split('/')[1]!]}1`)
    .digest('hex');
  return hash.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

test(
  'no page or search reads a whole table or queue',
  { timeout: SETUP_TIMEOUT_MS },
  async () => {
    const city = await createConsoleRows(ROW_COUNT);
    const browser = await signInAsTeam();
    const pagePaths = consoleRoutes
      .filter(
        ({ method, path }) => method === 'get' && !/:size|:index/.test(path),
      )
      .map(({ path }) =>
        path.replace(':id', getFirstId(path)).replace(':cityId', city.id),
      );

    const excessiveCounts: Record<string, number> = {};
    for (const path of [
      ...pagePaths,
      ...QUERY_PATHS,
      `/restaurants?cityId=${city.id}`,
    ]) {
      const rowCount = await countAllRowsRead(
        dependencies.config.databaseUrl,
        () => browser.get(path).expect(200),
      );
      if (rowCount > MAX_ROWS_READ) excessiveCounts[path] = rowCount;
    }

    expect(excessiveCounts).toEqual({});
  },
);
