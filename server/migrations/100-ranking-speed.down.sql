DROP INDEX summaries_cell_category;

CREATE OR REPLACE FUNCTION to_cartesian(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN cube(ARRAY[
  6371008.8 * cos(radians(lat)) * cos(radians(lng)),
  6371008.8 * cos(radians(lat)) * sin(radians(lng)),
  6371008.8 * sin(radians(lat))
]);
