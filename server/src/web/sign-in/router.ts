import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';

export function createSignInRouter(_dependencies: Dependencies): Router {
  return Router();
}
