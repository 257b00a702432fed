-- The figures of the console's Overview, which a job refreshes.
CREATE TABLE city_statistics (
  city_id text PRIMARY KEY REFERENCES cities ON DELETE CASCADE,
  restaurant_count integer NOT NULL,
  priced_restaurant_count integer NOT NULL,
  meal_count integer NOT NULL,
  verified_meal_count integer NOT NULL,
  week_price_count integer NOT NULL,
  week_contributor_count integer NOT NULL,
  website_count integer NOT NULL,
  reading_counts jsonb NOT NULL,
  computed_at timestamptz NOT NULL
);

-- Each list of the console reads one page of an index in its order.
DROP INDEX reports_open, restaurants_pending, restaurants_review, photos_pending, meals_needs_check;
CREATE INDEX reports_open ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX restaurants_pending ON restaurants (created_at, search_text, id) WHERE status = 'pending' OR review_reason IS NOT NULL;
CREATE INDEX restaurants_pending_added ON restaurants (created_at, search_text, id) WHERE status = 'pending' AND external_place_id IS NULL;
CREATE INDEX restaurants_review ON restaurants (created_at, search_text, id) WHERE review_reason IS NOT NULL;
CREATE INDEX restaurants_pending_group ON restaurants (city_id, COALESCE(chain_key, search_text)) WHERE status = 'pending';
CREATE INDEX restaurants_unlisted ON restaurants (status, search_text) WHERE status <> 'active';
CREATE INDEX photos_of_restaurants ON photos (status, created_at) WHERE category <> 'profile';
CREATE INDEX photos_of_profiles ON photos (status, created_at) WHERE category = 'profile';
CREATE INDEX meals_needs_check ON meals (observed_at) WHERE label = 'needs_check';
CREATE INDEX meals_newest_spotted ON meals (observed_at) WHERE spotted_by IS NOT NULL;
CREATE INDEX menu_drafts_reviewed ON menu_drafts (status, reviewed_at);
CREATE INDEX website_readings_status ON website_readings (status);
CREATE INDEX website_readings_read ON website_readings (read_at);
CREATE INDEX foodlists_updated ON foodlists (updated_at);
CREATE INDEX users_team ON users (lower(username)) WHERE role = 'team';
CREATE INDEX users_banned_name ON users (lower(username)) WHERE banned_at IS NOT NULL;
CREATE INDEX identities_phone ON identities (phone) WHERE phone IS NOT NULL;
CREATE INDEX team_actions_list ON team_actions (list_id) WHERE list_id IS NOT NULL;

-- The console's searches match any part of a name. A pending list would be scanned by every search until a vacuum.
CREATE INDEX restaurants_text ON restaurants USING gin (search_text gin_trgm_ops, address_search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX users_text ON users USING gin (username gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX foodlists_text ON foodlists USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
