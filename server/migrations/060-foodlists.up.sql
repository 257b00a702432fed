CREATE TABLE foodlists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  city_id text NOT NULL REFERENCES cities,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  official boolean NOT NULL DEFAULT false,
  from_thread boolean NOT NULL DEFAULT false,
  follower_count integer NOT NULL DEFAULT 0,
  published_at timestamptz,
  updated_at timestamptz NOT NULL
);
CREATE INDEX foodlists_city ON foodlists (city_id, published_at, id);

CREATE TABLE list_items (
  list_id uuid REFERENCES foodlists ON DELETE CASCADE,
  restaurant_id uuid REFERENCES restaurants,
  position integer NOT NULL,
  -- The dish that the thread priced, or the meal to show in place of the cheapest.
  dish_name text,
  dish_search_text text COLLATE "C",
  thread_price numeric CHECK (thread_price > 0),
  upvote_count integer NOT NULL DEFAULT 0,
  downvote_count integer NOT NULL DEFAULT 0,
  -- Set when down-votes remove the restaurant from this list.
  removed_at timestamptz,
  -- Only later down-votes count toward another removal.
  restored_at timestamptz,
  PRIMARY KEY (list_id, restaurant_id)
);
CREATE INDEX list_items_restaurant ON list_items (restaurant_id);

-- A vote with no list is a recommendation. Value 0 records that a vote was withdrawn, so that an older tap which
-- arrives later cannot bring it back.
CREATE TABLE votes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  list_id uuid REFERENCES foodlists ON DELETE CASCADE,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  value smallint NOT NULL CHECK (value IN (-1, 0, 1)),
  created_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (restaurant_id, user_id, list_id)
);
CREATE INDEX votes_user ON votes (user_id);
CREATE INDEX votes_downvotes ON votes (restaurant_id, list_id) WHERE value = -1;
CREATE INDEX votes_recommendations ON votes (restaurant_id) WHERE list_id IS NULL;
