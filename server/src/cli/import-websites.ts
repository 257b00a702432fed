import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runInTransaction } from '../database/connection.js';
import { READING_STATUSES } from '../models/website-reading.js';
import { getCity } from '../modules/cities/get-city.js';
import { countWebsitesByCity } from '../modules/menu-drafts/queries.js';
import { READING_STATUS_TEXTS } from '../modules/menu-drafts/reading-texts.js';
import { requestCityReadings } from '../modules/menu-drafts/request-readings.js';
import { runDatabaseCommand } from './run-command.js';

const USAGE =
  'Usage: npm run import:websites --prefix server -- --city <cityId>';
const POLL_INTERVAL_MS = 1000;

/** Prints the progress until no reading of the city is queued, and returns the counts by status. */
async function waitForReadings(cityId: string) {
  let printedProgress = '';
  for (;;) {
    const [websites] = await countWebsitesByCity(cityId);
    const { websiteCount = 0, statusCounts = {} } = websites ?? {};
    const progress = `Read ${websiteCount - (statusCounts.queued ?? 0)} of ${websiteCount}`;
    if (progress !== printedProgress) console.error(progress);
    if (!statusCounts.queued) return statusCounts;
    printedProgress = progress;
    await sleep(POLL_INTERVAL_MS);
  }
}

await runDatabaseCommand(async () => {
  const { values } = parseArgs({ options: { city: { type: 'string' } } });
  if (!values.city) throw new Error(USAGE);
  const city = await getCity(values.city);
  const count = await runInTransaction(transaction =>
    requestCityReadings(city.id, transaction),
  );
  if (count === 0)
    throw new Error(
      `No listed restaurant in ${city.name} has a website. Run import:osm first.`,
    );
  console.error(
    `Queued ${count} websites in ${city.name}. The server reads them, so it must be running; it continues if this command is stopped.`,
  );
  const statusCounts = await waitForReadings(city.id);
  for (const status of READING_STATUSES.filter(each => statusCounts[each])) {
    console.log(
      `${String(statusCounts[status]).padStart(6)}  ${READING_STATUS_TEXTS[status]}`,
    );
  }
  console.log('Review the drafts in the console, at /admin/menus.');
});
