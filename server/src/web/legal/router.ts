import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { renderPage } from '../render.js';

export function createLegalRouter({ config }: Dependencies): Router {
  const { operatorName, contactEmail } = config;
  return Router()
    .get('/terms', (_request, response) => {
      renderPage(response, 'legal/terms', { operatorName, contactEmail });
    })
    .get('/privacy', (_request, response) => {
      renderPage(response, 'legal/privacy', { operatorName, contactEmail });
    });
}
