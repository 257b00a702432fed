DROP FUNCTION reindex_updated_meals CASCADE;
CREATE TRIGGER search_update AFTER UPDATE ON meals FOR EACH ROW
  WHEN (
    (OLD.search_text, OLD.restaurant_id, OLD.current_price, OLD.is_side_or_drink, OLD.spotted_by)
      IS DISTINCT FROM (NEW.search_text, NEW.restaurant_id, NEW.current_price, NEW.is_side_or_drink, NEW.spotted_by)
  )
  EXECUTE FUNCTION reindex_changed_row();

CREATE OR REPLACE VIEW search_documents AS
SELECT 'restaurant' AS kind, id AS target_id, city_id, search_text, length(search_text)::float8 AS rank,
  CASE WHEN status = 'pending' THEN created_by END AS pending_author_id, NULL::uuid AS contributor_id
FROM restaurants
WHERE status = 'active' OR (status = 'pending' AND created_by IS NOT NULL)
UNION ALL
SELECT 'dish', meals.id, city_id, meals.search_text,
  current_price::float8 + CASE WHEN is_side_or_drink THEN 1e9 ELSE 0 END,
  CASE WHEN status = 'pending' THEN created_by END, CASE WHEN label = 'spotted' THEN spotted_by END
FROM meals JOIN restaurants ON restaurants.id = meals.restaurant_id
WHERE status = 'active' OR (status = 'pending' AND created_by IS NOT NULL)
UNION ALL
SELECT 'list', id, city_id, search_text, length(search_text)::float8, NULL, owner_id
FROM foodlists
WHERE published_at IS NOT NULL;

DELETE FROM reports duplicate USING reports kept
WHERE (duplicate.reporter_id, duplicate.target_type, duplicate.target_id, duplicate.reason, duplicate.status)
  = (kept.reporter_id, kept.target_type, kept.target_id, kept.reason, 'open') AND kept.status = 'open' AND duplicate.id > kept.id;
ALTER TABLE reports DROP COLUMN note, DROP COLUMN snapshot, DROP COLUMN author_id;
CREATE UNIQUE INDEX reports_open_once ON reports (reporter_id, target_type, target_id, reason) WHERE status = 'open';

DROP INDEX users_banned;
ALTER TABLE restaurant_summaries DROP COLUMN verified_reporter_id;
ALTER INDEX summaries_cheapest_reporter RENAME TO summaries_spotted_by;
ALTER TABLE restaurant_summaries RENAME COLUMN cheapest_reporter_id TO cheapest_spotted_by;
DROP TABLE city_reference_prices, currency_reference_prices;

DROP INDEX meals_observed;
ALTER TABLE meals
  ADD COLUMN is_edited_by_team boolean NOT NULL DEFAULT false,
  DROP COLUMN section,
  DROP COLUMN is_vegetarian,
  DROP COLUMN exclusion_reason,
  DROP COLUMN is_hidden,
  DROP COLUMN observed_on,
  DROP COLUMN reporter_ids,
  DROP COLUMN first_report_id,
  DROP COLUMN spotter_report_id,
  DROP COLUMN trusted_at;
UPDATE meals SET is_edited_by_team = true
WHERE id IN (SELECT meal_id FROM meal_corrections WHERE is_by_team AND type IN ('meal', 'not_meal'));
DROP TABLE meal_corrections;

DROP INDEX price_reports_meal_price, price_reports_meal_user;
CREATE INDEX price_reports_meal ON price_reports (meal_id);
ALTER TABLE price_reports
  DROP COLUMN section, DROP COLUMN source_url, DROP COLUMN repeats_blocked_user, DROP COLUMN rewards;
