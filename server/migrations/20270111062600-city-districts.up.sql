ALTER TABLE cities
  -- The city that a local would name, for a borough or inner suburb.
  ADD parent_id text,
  -- Set when the extract no longer has the city. Its row stays, since users and restaurants may refer to it.
  ADD is_retired boolean NOT NULL DEFAULT false;

-- The neighbourhoods of large cities. Rewritten with city_names, so it has no foreign key either.
CREATE TABLE city_districts (
  city_id text NOT NULL,
  position cube NOT NULL
);
CREATE INDEX city_districts_position ON city_districts USING gist (position);

-- The checksum of the loaded extract, in one row.
CREATE TABLE city_extract (
  checksum text PRIMARY KEY
);
