ALTER TABLE restaurants
  -- The same for the sites of one suspected chain in a city, which the team decides on together.
  ADD chain_key text COLLATE "C",
  ADD chain_evidence text CHECK (chain_evidence IN ('brand', 'sites', 'website', 'operator', 'branch', 'other_cities')),
  -- Why an import asks the team to review the restaurant. A decision clears it.
  ADD review_reason text CHECK (review_reason IN ('closed', 'missing', 'facility'));
CREATE INDEX restaurants_chain ON restaurants (city_id, chain_key) WHERE chain_key IS NOT NULL;
CREATE INDEX restaurants_review ON restaurants (created_at) WHERE review_reason IS NOT NULL;

ALTER TABLE osm_imports
  -- The amenity tag, so that a file of cafes alone does not report the restaurants as missing.
  ADD amenity text,
  -- The last review_reason raised, so that a repeated import does not raise one that the team dismissed.
  ADD raised_review_reason text;
