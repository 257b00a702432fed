import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from './query.js';

interface JobOptions {
  transaction?: Transaction;
  runAt?: Date;
  /** A queued job with the same key is replaced. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time, across all processes. */
  queueName?: string;
}

/** Adds a job for the task named `taskName`. Inside a transaction, the job exists only if that commits. */
export async function enqueueJob(
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await executeStatement(
    sql`SELECT 1 FROM graphile_worker.add_job(${taskName}::text, ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}::timestamptz, job_key => ${options.jobKey ?? null}::text,
      queue_name => ${options.queueName ?? null}::text)`,
    options.transaction,
  );
}
