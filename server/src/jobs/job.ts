import type { Dependencies } from '../dependencies.js';

export interface Job {
  /** The name that `enqueueJob` takes. */
  name: string;
  /** A cron expression in UTC. A run that was missed during downtime happens at the next start. */
  schedule?: string;
  run: (payload: unknown, dependencies: Dependencies) => Promise<unknown>;
}
