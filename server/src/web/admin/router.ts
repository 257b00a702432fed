import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';

export function createAdminRouter(_dependencies: Dependencies): Router {
  return Router();
}
