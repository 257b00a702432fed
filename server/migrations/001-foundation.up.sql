CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Metres from the Earth's centre. Distances between such points need no special case at the poles or the antimeridian.
CREATE FUNCTION to_cartesian(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN cube(ARRAY[
  6371008.8 * cos(radians(lat)) * cos(radians(lng)),
  6371008.8 * cos(radians(lat)) * sin(radians(lng)),
  6371008.8 * sin(radians(lat))
]);

-- The table layout that rate-limiter-flexible requires. Counters need not survive a crash, so writes skip the WAL.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
