-- True for a restaurant that was removed while pending. It was never public, so only its author may read it.
ALTER TABLE restaurants ADD is_rejected boolean NOT NULL DEFAULT false;

-- A member's addition and a suspected chain start as pending, and the console logs each approval.
UPDATE restaurants SET is_rejected = true
WHERE status = 'removed' AND (external_place_id IS NULL OR is_suspected_chain)
  AND id NOT IN (SELECT restaurant_id FROM team_actions WHERE type = 'restaurant_approved' AND restaurant_id IS NOT NULL);

-- A trigger covers every writer of status: a review, a merge and an import.
CREATE FUNCTION record_restaurant_rejection() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_rejected := OLD.status = 'pending' AND NEW.status = 'removed';
  RETURN NEW;
END $$;
CREATE TRIGGER record_rejection BEFORE UPDATE OF status ON restaurants FOR EACH ROW
  WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_restaurant_rejection();
