-- The job queue's running worker pools. A pool whose heartbeat stops has its jobs unlocked.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
