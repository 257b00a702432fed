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
    DELETE FROM graphile_worker._private_jobs AS jobs USING graphile_worker._private_tasks AS tasks
    WHERE tasks.id = jobs.task_id AND (jobs.run_at = jobs.created_at OR jobs.run_at <= ${new Date()})
    RETURNING tasks.identifier AS name, jobs.payload`);
  await Promise.all(
    dueJobs.map(({ name, payload }) =>
      jobs
        .find(job => job.name === name)!
        .run(payload, dependencies, new AbortController().signal),
    ),
  );
}
