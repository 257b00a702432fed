-- One derived row per restaurant, holding everything that Near me ranks and filters by.
CREATE TABLE restaurant_summaries (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  city_id text COLLATE "C" NOT NULL,
  currency text COLLATE "C" NOT NULL,
  time_zone text COLLATE "C" NOT NULL,
  category text COLLATE "C" NOT NULL,
  is_listed boolean NOT NULL,
  pending_author_id uuid,
  position cube,
  grid_cell integer,
  open_minutes int4multirange,
  meal_count integer NOT NULL,
  cheapest_meal_id uuid,
  cheapest_price numeric,
  cheapest_spotted_by uuid,
  verified_meal_id uuid,
  verified_price numeric,
  net_votes integer NOT NULL,
  cover_photo_id uuid,
  cover_photo_user_id uuid
);

CREATE INDEX summaries_cell_cheapest ON restaurant_summaries (grid_cell, cheapest_price, restaurant_id)
  WHERE is_listed AND cheapest_price IS NOT NULL;
CREATE INDEX summaries_cell_verified ON restaurant_summaries (grid_cell, verified_price, restaurant_id)
  WHERE is_listed AND verified_price IS NOT NULL;
CREATE INDEX summaries_cell_votes ON restaurant_summaries (grid_cell, (-net_votes), restaurant_id)
  WHERE is_listed AND net_votes > 0;
CREATE INDEX summaries_city_cheapest ON restaurant_summaries (city_id, cheapest_price, restaurant_id)
  WHERE is_listed AND cheapest_price IS NOT NULL;
CREATE INDEX summaries_city_verified ON restaurant_summaries (city_id, verified_price, restaurant_id)
  WHERE is_listed AND verified_price IS NOT NULL;
CREATE INDEX summaries_city_votes ON restaurant_summaries (city_id, (-net_votes), restaurant_id)
  WHERE is_listed AND net_votes > 0;
CREATE INDEX summaries_price_sample ON restaurant_summaries (city_id, restaurant_id) INCLUDE (cheapest_price)
  WHERE is_listed AND cheapest_price IS NOT NULL;
CREATE INDEX summaries_position ON restaurant_summaries USING gist (position) WHERE is_listed;
CREATE INDEX summaries_unpriced ON restaurant_summaries USING gist (position, city_id)
  WHERE is_listed AND cheapest_price IS NULL;
CREATE INDEX summaries_spotted_by ON restaurant_summaries (cheapest_spotted_by) WHERE cheapest_spotted_by IS NOT NULL;
CREATE INDEX summaries_pending_author ON restaurant_summaries (pending_author_id) WHERE pending_author_id IS NOT NULL;
