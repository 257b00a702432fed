import sql from 'sql-template-tag';
import { executeStatement } from '../database/query.js';
import type { Dependencies } from '../dependencies.js';
import { jobs } from '../jobs/index.js';

/** Runs the queued jobs that are due, concurrently. Unlike the real worker, it follows `setCurrentTime`. */
export async function runDueJobs(dependencies: Dependencies) {
  // PostgreSQL's clock stamps a job that has no runAt, so such a job is recognised by run_at = created_at.
  const dueJobs = await executeStatement<{
    name: string;
    payload: unknown;
  }>(sql`
    SELECT task_identifier AS name, (SELECT payload FROM graphile_worker.complete_jobs(ARRAY[jobs.id]))
    FROM graphile_worker.jobs
    WHERE jobs.run_at = jobs.created_at OR jobs.run_at <= ${new Date()}`);
  await Promise.all(
    dueJobs.map(({ name, payload }) =>
      jobs
        .find(job => job.name === name)!
        .run(payload, dependencies, new AbortController().signal),
    ),
  );
}
