-- The same points as before. With no ARRAY in its body, PostgreSQL inlines this STRICT function, instead of planning
-- the body again in every query that calls it.
CREATE OR REPLACE FUNCTION to_cartesian(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN cube(
  cube(cube(6371008.8 * cos(radians(lat)) * cos(radians(lng))), 6371008.8 * cos(radians(lat)) * sin(radians(lng))),
  6371008.8 * sin(radians(lat))
);

CREATE INDEX summaries_cell_category ON restaurant_summaries (grid_cell, category, cheapest_price, restaurant_id)
  WHERE is_listed AND cheapest_price IS NOT NULL;
