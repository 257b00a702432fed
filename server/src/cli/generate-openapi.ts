import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openapi.js';
import {
  clientMessageSchema,
  serverMessageSchema,
} from '../modules/realtime/schemas.js';
import { routes } from '../routes.js';

const document = createOpenApiDocument(routes, [
  clientMessageSchema,
  serverMessageSchema,
]);

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
