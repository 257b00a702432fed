import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';

export function createMediaRouter(_dependencies: Dependencies): Router {
  return Router();
}
