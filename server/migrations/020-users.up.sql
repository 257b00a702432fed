CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL,
  -- The approved profile photo. Its foreign key is added with the photos table.
  photo_id uuid,
  city_id text REFERENCES cities,
  food_friend text,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'team')),
  maps_app text CHECK (maps_app IN ('apple', 'google')),
  time_zone text NOT NULL DEFAULT 'UTC',
  quiet_start text NOT NULL DEFAULT '22:00',
  quiet_end text NOT NULL DEFAULT '08:00',
  notify_list_changes boolean NOT NULL DEFAULT true,
  notify_upvotes boolean NOT NULL DEFAULT true,
  banned_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_username ON users (lower(username));

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE follows (
  follower_id uuid REFERENCES users ON DELETE CASCADE,
  target_type text CHECK (target_type IN ('user', 'list')),
  target_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, target_type, target_id)
);
CREATE INDEX follows_target ON follows (target_type, target_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL
    CHECK (target_type IN ('photo', 'profile_photo', 'profile', 'list', 'restaurant', 'meal')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX reports_open ON reports (created_at) WHERE status = 'open';
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_target ON reports (target_id);
CREATE UNIQUE INDEX reports_open_once ON reports (reporter_id, target_type, target_id, reason) WHERE status = 'open';
