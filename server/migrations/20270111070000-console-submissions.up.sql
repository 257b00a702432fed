-- One row for each recent submission of a console form, so that a repeat gets the first one's outcome.
CREATE TABLE console_submissions (
  key text PRIMARY KEY,
  -- Null while the first request runs.
  outcome jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX console_submissions_created ON console_submissions (created_at);
