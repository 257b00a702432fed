import type { Dependencies } from '../dependencies.js';

export interface Job {
  /** The name that `enqueueJob` takes. */
  name: string;
  /** A cron expression in UTC. A run that was missed during downtime happens at the next start. */
  schedule?: string;
  /** Long or numerous jobs have workers of their own, so that the other jobs never wait behind them. */
  isBatch?: boolean;
  /** `signal` aborts at shutdown. A job that throws is retried, so it must be safe to run again. */
  run: (
    payload: unknown,
    dependencies: Dependencies,
    signal: AbortSignal,
  ) => Promise<unknown>;
}
