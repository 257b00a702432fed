CREATE TABLE cities (
  id text PRIMARY KEY,
  name text NOT NULL,
  region text,
  country_code text NOT NULL,
  country_name text NOT NULL,
  -- The region and country as normalised words, which tell same-named cities apart in a search.
  area_search_text text NOT NULL DEFAULT '',
  currency text NOT NULL,
  currency_digits smallint NOT NULL,
  max_price numeric NOT NULL,
  time_zone text NOT NULL,
  population integer NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
CREATE INDEX cities_position ON cities USING gist (to_cartesian(lat, lng));

-- Every text by which a search finds a city. Written once, together with the cities, so it has no foreign key to slow that down.
CREATE TABLE city_names (
  search_text text COLLATE "C",
  city_id text COLLATE "C",
  weight integer NOT NULL,
  PRIMARY KEY (search_text, city_id) INCLUDE (weight)
);
