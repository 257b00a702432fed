import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';

export function createLegalRouter(_dependencies: Dependencies): Router {
  return Router();
}
