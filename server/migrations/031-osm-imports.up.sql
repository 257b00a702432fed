-- The values that the last import read for a restaurant. A column that differs from them was edited by the team.
CREATE TABLE osm_imports (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  fields jsonb NOT NULL
);
