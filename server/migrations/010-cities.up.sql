CREATE TABLE cities (
  id text PRIMARY KEY,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  region text,
  country_code text NOT NULL,
  country_name text NOT NULL,
  currency text NOT NULL,
  currency_digits smallint NOT NULL,
  max_price numeric NOT NULL,
  time_zone text NOT NULL,
  population integer NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
CREATE INDEX cities_position ON cities USING gist (to_cartesian(lat, lng));
