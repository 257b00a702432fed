import sql from 'sql-template-tag';
import { executeStatement } from '../database/query.js';

export async function recordHeartbeat(runnerId: string): Promise<void> {
  await executeStatement(sql`INSERT INTO job_runners VALUES (${runnerId}, now())
    ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`);
}

/** Unlocks the jobs of runners that have had no heartbeat for `timeoutSeconds`. The queue alone would wait four hours. */
export async function unlockAbandonedJobs(
  timeoutSeconds: number,
): Promise<void> {
  const deadline = sql`now() - make_interval(secs => ${timeoutSeconds})`;
  await executeStatement(sql`
    WITH deleted_runners AS (DELETE FROM job_runners WHERE heartbeat_at < ${deadline})
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
    WHERE locked_at < ${deadline}
      AND locked_by NOT IN (SELECT id FROM job_runners WHERE heartbeat_at >= ${deadline})
    HAVING count(*) > 0`);
}
