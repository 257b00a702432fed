-- The default gives the existing sessions a whole lifetime from the upgrade.
ALTER TABLE sessions ADD expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days';

ALTER TABLE users
  -- Excludes banned followers.
  ADD follower_count integer NOT NULL DEFAULT 0,
  -- The last unequal quiet_start and quiet_end.
  ADD last_quiet_start text NOT NULL DEFAULT '22:00',
  ADD last_quiet_end text NOT NULL DEFAULT '08:00';

UPDATE users SET last_quiet_start = quiet_start, last_quiet_end = quiet_end
WHERE quiet_start <> quiet_end AND (quiet_start, quiet_end) <> (last_quiet_start, last_quiet_end);

UPDATE users SET follower_count = counts.follower_count
FROM (
  SELECT target_id, count(*) AS follower_count FROM follows JOIN users ON users.id = follower_id
  WHERE target_type = 'user' AND banned_at IS NULL GROUP BY target_id
) counts
WHERE users.id = counts.target_id;

DROP INDEX follows_target;
CREATE INDEX follows_target ON follows (target_type, target_id, created_at, follower_id);

CREATE INDEX notifications_queued ON notifications (queued_until) WHERE queued_until IS NOT NULL;
