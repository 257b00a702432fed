import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createTextRecognizer } from '../integrations/ocr/index.js';
import { getCountry } from '../modules/cities/countries.js';
import { buildMenuLines } from '../modules/menu-reading/build-menu-lines.js';
import {
  createMenuFile,
  MenuFileError,
} from '../modules/menu-reading/menu-file.js';
import type { MenuItem } from '../modules/menu-reading/menu-item.js';
import { createMenuReader } from '../modules/menu-reading/menu-reader.js';
import { runCommand } from './run-command.js';

const USAGE =
  'Usage: npm run --silent read:menu --prefix server -- --country <ISO 3166 code> <file>...';

await runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: { country: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.country || filePaths.length === 0) throw new Error(USAGE);
  const countryCode = values.country.toUpperCase();
  const locale = { ...getCountry(countryCode), countryCode };
  const recognizer = createTextRecognizer();
  const reader = createMenuReader(recognizer);

  const items: MenuItem[] = [];
  for (const filePath of filePaths) {
    // npm runs the command in server/, and sets INIT_CWD to the directory in which it was typed.
    const content = await readFile(
      path.resolve(process.env.INIT_CWD ?? '', filePath),
    );
    try {
      const document = await reader.read(
        createMenuFile(filePath, content),
        locale,
      );
      document.warnings.forEach(warning =>
        console.error(`${filePath}: ${warning}`),
      );
      items.push(...document.items);
    } catch (error) {
      throw error instanceof MenuFileError
        ? new Error(`${filePath}: ${error.message}`)
        : error;
    }
  }
  if (new Set(items.map(item => item.restaurantName)).size > 1) {
    throw new Error(
      "The Restaurant column names several restaurants. Upload the file in the console's Menus to review.",
    );
  }
  console.log(
    JSON.stringify({ lines: buildMenuLines(items, locale) }, null, 2),
  );
  await Promise.all([reader.close(), recognizer.close()]);
});
