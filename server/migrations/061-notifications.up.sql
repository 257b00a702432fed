-- A row with neither sent_at nor dropped_at is waiting for delivery.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('list_changed', 'upvote')),
  -- The list that changed, or the restaurant that was up-voted.
  ref_id uuid NOT NULL,
  voter_id uuid REFERENCES users ON DELETE CASCADE,
  queued_until timestamptz,
  sent_at timestamptz,
  -- Set when a phone acknowledges it.
  received_at timestamptz,
  dropped_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((type = 'upvote') = (voter_id IS NOT NULL))
);
CREATE INDEX notifications_user ON notifications (user_id, ref_id, created_at);
CREATE INDEX notifications_not_dropped ON notifications (user_id, sent_at) WHERE dropped_at IS NULL;
CREATE UNIQUE INDEX notifications_once_per_voter ON notifications (voter_id, ref_id, user_id) WHERE voter_id IS NOT NULL;
