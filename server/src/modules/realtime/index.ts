import type { Server } from 'node:http';
import type { Dependencies } from '../../dependencies.js';

export async function startRealtime(
  _httpServer: Server,
  _dependencies: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  return { stop: async () => {} };
}
