import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { importRestaurants } from '../modules/osm-import/import-restaurants.js';
import { parseOsmFile } from '../modules/osm-import/osm-file.js';
import { formatOutcomeCounts } from '../modules/osm-import/outcomes.js';
import { runDatabaseCommand } from './run-command.js';

const USAGE =
  'Usage: npm run import:osm --prefix server -- --city <cityId> <Overpass JSON or GeoJSON file>';

await runDatabaseCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { city: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!values.city || !filePath || positionals.length > 1) {
    throw new Error(USAGE);
  }
  // npm runs the command in server/, and sets INIT_CWD to the directory in which it was typed.
  const contents = await readFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  const counts = await importRestaurants(
    values.city,
    parseOsmFile(contents),
    console.error,
  );
  console.log(formatOutcomeCounts(counts));
});
