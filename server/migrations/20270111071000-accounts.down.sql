DROP INDEX notifications_queued;
DROP INDEX follows_target;
CREATE INDEX follows_target ON follows (target_type, target_id);
ALTER TABLE users DROP follower_count, DROP last_quiet_start, DROP last_quiet_end;
ALTER TABLE sessions DROP expires_at;
