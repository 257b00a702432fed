-- Separate from the app's sessions, so that neither kind of token works in the other's place.
CREATE TABLE console_sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- People appear here by id only, so deleting an account leaves no name or address behind.
CREATE TABLE team_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL,
  member_id uuid REFERENCES users ON DELETE SET NULL,
  restaurant_id uuid REFERENCES restaurants,
  list_id uuid REFERENCES foodlists ON DELETE SET NULL,
  detail text,
  created_at timestamptz NOT NULL
);
CREATE INDEX team_actions_actor ON team_actions (actor_id);
CREATE INDEX team_actions_member ON team_actions (member_id) WHERE member_id IS NOT NULL;
