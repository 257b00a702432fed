-- The word index behind Search: one row per word of a dish or restaurant. Triggers keep it current, so no other module
-- calls into it. Who may see a row is decided when it is read.

DROP INDEX IF EXISTS summaries_city_category;
-- CASCADE drops the triggers that call these.
DROP FUNCTION index_inserted_rows, reindex_changed_row, reindex_restaurant_meals, reindex_updated_meals CASCADE;
DROP TABLE search_words, search_entries;
DROP FUNCTION reindex_search_documents, list_search_words, list_typo_variants;
DROP VIEW search_documents;

-- Stands for the city in the index, in half the bytes of its id.
ALTER TABLE cities ADD search_key integer GENERATED ALWAYS AS IDENTITY;
ALTER TABLE restaurants ADD other_names_search_text text COLLATE "C" NOT NULL DEFAULT '';

CREATE TABLE search_dish_entries (
  meal_id uuid NOT NULL,
  city_key integer NOT NULL,
  price real NOT NULL,
  is_excluded boolean NOT NULL,
  word text COLLATE "C" NOT NULL
);

CREATE TYPE search_field AS ENUM ('name', 'cuisine', 'street');

CREATE TABLE search_restaurant_entries (
  restaurant_id uuid NOT NULL,
  city_key integer NOT NULL,
  lat real,
  lng real,
  field search_field NOT NULL,
  word text COLLATE "C" NOT NULL
);

-- The words of a normalised text. domain/search-terms.ts splits a query to match, with the same ranges and lengths.
--   * Single letters are also joined, with and without the next word: "a js" adds "ajs", "b l t wrap" "blt" and "bltwrap".
--   * Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean give each pair of neighboring characters.
CREATE FUNCTION list_search_words(search_text text) RETURNS SETOF text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT ROWS 3 AS $$
DECLARE
  unspaced_run CONSTANT text := '[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+';
  spaced_text text;
BEGIN
  -- Most names need neither rule, and the rules' expressions would be most of the cost of a write.
  IF search_text ~ '^[a-z0-9]{2,}(?: [a-z0-9]{2,}| [0-9])*$' THEN
    RETURN QUERY SELECT DISTINCT left(word, 40) FROM string_to_table(search_text, ' ') AS word;
    RETURN;
  END IF;
  spaced_text := regexp_replace(search_text, unspaced_run, ' ', 'g');
  RETURN QUERY
    SELECT left(word, 40)
    FROM string_to_table(concat_ws(' ',
      spaced_text,
      regexp_replace(spaced_text, '(?<![^ ])([a-z]) (?=[a-z])', '\1', 'g'),
      regexp_replace(spaced_text, '(?<![^ ])([a-z]) (?=[a-z](?![^ ]))', '\1', 'g')
    ), ' ') AS word
    WHERE word <> ''
    UNION
    SELECT substr(run[1], start, 2)
    FROM regexp_matches(search_text, unspaced_run, 'g') AS run, generate_series(1, length(run[1])) AS start;
END $$;

CREATE FUNCTION list_dish_entries(meal meals, city_id text) RETURNS SETOF search_dish_entries
LANGUAGE sql STABLE AS $$
  SELECT meal.id, (SELECT search_key FROM cities WHERE id = city_id), meal.current_price::real,
    meal.exclusion_reason IS NOT NULL, word
  FROM list_search_words(meal.search_text) AS word
$$;

CREATE FUNCTION list_restaurant_entries(restaurant restaurants) RETURNS SETOF search_restaurant_entries
LANGUAGE sql STABLE AS $$
  SELECT restaurant.id, (SELECT search_key FROM cities WHERE id = restaurant.city_id), restaurant.lat::real,
    restaurant.lng::real, min(field), word
  FROM (VALUES
    ('name'::search_field, restaurant.search_text),
    ('name', restaurant.other_names_search_text),
    ('cuisine', translate(array_to_string(
      array_remove(restaurant.category || restaurant.other_categories || restaurant.cuisines || restaurant.diets, 'other'),
      ' '), '_', ' ')),
    ('street', regexp_replace(restaurant.address_search_text, '(?<![^ ])[0-9]+(?![^ ])', '', 'g'))
  ) AS texts (field, search_text), list_search_words(search_text) AS word
  WHERE restaurant.status <> 'removed' AND search_text <> ''
  GROUP BY word
$$;

INSERT INTO search_dish_entries
SELECT entries.* FROM meals JOIN restaurants ON restaurants.id = restaurant_id, list_dish_entries(meals, city_id) AS entries;
INSERT INTO search_restaurant_entries SELECT entries.* FROM restaurants, list_restaurant_entries(restaurants) AS entries;

-- A word's dishes are stored in the order of Search's results, so a page reads only the first of them.
ALTER TABLE search_dish_entries ADD PRIMARY KEY (city_key, word, is_excluded, price, meal_id);
ALTER TABLE search_restaurant_entries ADD PRIMARY KEY (city_key, word, restaurant_id) INCLUDE (lat, lng, field);
-- These find a compound by its ending, as "cheeseburger" by "burger". No shorter word can match that way.
CREATE INDEX search_dish_endings ON search_dish_entries (city_key, reverse(word)) WHERE length(word) >= 7;
CREATE INDEX search_restaurant_endings ON search_restaurant_entries (city_key, reverse(word)) WHERE length(word) >= 7;

-- Inserts are indexed per statement and in key order, so that an import costs one pass and fills its pages.
CREATE FUNCTION index_inserted_meals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_dish_entries
  SELECT entries.*
  FROM inserted_rows AS meal, list_dish_entries(meal, (SELECT city_id FROM restaurants WHERE id = meal.restaurant_id)) AS entries
  ORDER BY city_key, word, is_excluded, price, meal_id;
  RETURN NULL;
END $$;

CREATE FUNCTION index_inserted_restaurants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_restaurant_entries
  SELECT entries.* FROM inserted_rows AS restaurant, list_restaurant_entries(restaurant) AS entries
  ORDER BY city_key, word, restaurant_id;
  RETURN NULL;
END $$;

-- Old entries are found by computing their keys again, which saves an index by meal. A deletion has no `new_meal`.
CREATE FUNCTION replace_dish_entries(old_meal meals, old_city_id text, new_meal meals, new_city_id text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_dish_entries WHERE (city_key, word, is_excluded, price, meal_id) IN (
    SELECT city_key, word, is_excluded, price, meal_id FROM list_dish_entries(old_meal, old_city_id));
  INSERT INTO search_dish_entries SELECT * FROM list_dish_entries(new_meal, new_city_id);
END $$;

CREATE FUNCTION reindex_meal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM replace_dish_entries(
    OLD, (SELECT city_id FROM restaurants WHERE id = OLD.restaurant_id),
    NEW, (SELECT city_id FROM restaurants WHERE id = NEW.restaurant_id));
  RETURN NULL;
END $$;

CREATE FUNCTION reindex_restaurant() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_restaurant_entries WHERE (city_key, word, restaurant_id) IN (
    SELECT city_key, word, restaurant_id FROM list_restaurant_entries(OLD));
  INSERT INTO search_restaurant_entries SELECT * FROM list_restaurant_entries(NEW);
  IF OLD.city_id <> NEW.city_id THEN
    PERFORM replace_dish_entries(meals, OLD.city_id, meals, NEW.city_id) FROM meals WHERE restaurant_id = OLD.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER search_insert AFTER INSERT ON meals REFERENCING NEW TABLE AS inserted_rows
  EXECUTE FUNCTION index_inserted_meals();
CREATE TRIGGER search_update AFTER UPDATE ON meals FOR EACH ROW
  WHEN (
    (OLD.search_text, OLD.restaurant_id, OLD.current_price, OLD.exclusion_reason IS NULL)
      <> (NEW.search_text, NEW.restaurant_id, NEW.current_price, NEW.exclusion_reason IS NULL)
  )
  EXECUTE FUNCTION reindex_meal();
CREATE TRIGGER search_delete AFTER DELETE ON meals FOR EACH ROW EXECUTE FUNCTION reindex_meal();

CREATE TRIGGER search_insert AFTER INSERT ON restaurants REFERENCING NEW TABLE AS inserted_rows
  EXECUTE FUNCTION index_inserted_restaurants();
CREATE TRIGGER search_update AFTER UPDATE ON restaurants FOR EACH ROW
  WHEN (
    (OLD.city_id, OLD.status, OLD.lat, OLD.lng, OLD.search_text, OLD.other_names_search_text, OLD.address_search_text,
      OLD.category, OLD.other_categories, OLD.cuisines, OLD.diets)
    IS DISTINCT FROM
    (NEW.city_id, NEW.status, NEW.lat, NEW.lng, NEW.search_text, NEW.other_names_search_text, NEW.address_search_text,
      NEW.category, NEW.other_categories, NEW.cuisines, NEW.diets)
  )
  EXECUTE FUNCTION reindex_restaurant();
CREATE TRIGGER search_delete AFTER DELETE ON restaurants FOR EACH ROW EXECUTE FUNCTION reindex_restaurant();

ANALYZE search_dish_entries, search_restaurant_entries;
