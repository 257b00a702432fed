import path from 'node:path';
import { Eta } from 'eta';
import type { Response } from 'express';

const eta = new Eta({
  views: path.join(import.meta.dirname, '../../views'),
  cache: true,
});

/** Sends `views/<viewName>.eta`. `<%= %>` escapes its value; `<%~ %>` is only for markup from other templates. */
export function renderPage(
  response: Response,
  viewName: string,
  data: object,
): void {
  response
    .type('html')
    .send(eta.render(viewName, { ...response.locals, ...data }));
}
