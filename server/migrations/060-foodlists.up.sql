CREATE TABLE foodlists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  city_id text NOT NULL REFERENCES cities,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  official boolean NOT NULL DEFAULT false,
  from_thread boolean NOT NULL DEFAULT false,
  published_at timestamptz,
  updated_at timestamptz NOT NULL
);
CREATE INDEX foodlists_city ON foodlists (city_id);

CREATE TABLE list_items (
  list_id uuid REFERENCES foodlists ON DELETE CASCADE,
  restaurant_id uuid REFERENCES restaurants,
  position integer NOT NULL,
  thread_price numeric,
  PRIMARY KEY (list_id, restaurant_id)
);

-- A vote with no list is a recommendation.
CREATE TABLE votes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  list_id uuid REFERENCES foodlists ON DELETE CASCADE,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  value smallint NOT NULL CHECK (value IN (-1, 1)),
  created_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (restaurant_id, user_id, list_id)
);
CREATE INDEX votes_user ON votes (user_id);
