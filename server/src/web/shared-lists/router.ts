import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';

export function createSharedListRouter(_dependencies: Dependencies): Router {
  return Router();
}
