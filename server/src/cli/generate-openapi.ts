import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openapi.js';
import { routes } from '../routes.js';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
