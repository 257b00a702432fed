-- The data migration that derives every menu again fills all of these columns.
ALTER TABLE meals ADD illustration text;
CREATE INDEX meals_unverified ON meals (restaurant_id, current_price)
  WHERE label IN ('spotted', 'needs_check') AND NOT is_hidden AND NOT is_side_or_drink;

ALTER TABLE restaurant_summaries
  ADD other_categories text[] NOT NULL DEFAULT '{}',
  -- The minutes of the week in which it is not known whether the restaurant is open.
  ADD unknown_minutes int4multirange,
  ADD has_unverified_meals boolean NOT NULL DEFAULT false,
  -- One reporter of each meal. A viewer who has blocked none of them sees every meal.
  ADD reporter_ids uuid[],
  ADD vegetarian_meal_id uuid,
  ADD vegetarian_price numeric,
  ADD vegetarian_reporter_id uuid,
  ADD verified_vegetarian_meal_id uuid,
  ADD verified_vegetarian_price numeric,
  ADD verified_vegetarian_reporter_id uuid,
  -- The prices of all the ranking meals of each kind, ascending.
  ADD cheapest_prices numeric[],
  ADD verified_prices numeric[],
  ADD vegetarian_prices numeric[],
  ADD verified_vegetarian_prices numeric[];

CREATE INDEX summaries_cell_vegetarian ON restaurant_summaries (grid_cell, vegetarian_price, restaurant_id)
  WHERE is_listed AND vegetarian_price IS NOT NULL;
CREATE INDEX summaries_city_vegetarian ON restaurant_summaries (city_id, vegetarian_price, restaurant_id)
  WHERE is_listed AND vegetarian_price IS NOT NULL;
CREATE INDEX summaries_vegetarian_reporter ON restaurant_summaries (vegetarian_reporter_id)
  WHERE vegetarian_reporter_id IS NOT NULL;
CREATE INDEX summaries_cell_verified_vegetarian ON restaurant_summaries (grid_cell, verified_vegetarian_price, restaurant_id)
  WHERE is_listed AND verified_vegetarian_price IS NOT NULL;
CREATE INDEX summaries_city_verified_vegetarian ON restaurant_summaries (city_id, verified_vegetarian_price, restaurant_id)
  WHERE is_listed AND verified_vegetarian_price IS NOT NULL;
CREATE INDEX summaries_verified_vegetarian_reporter ON restaurant_summaries (verified_vegetarian_reporter_id)
  WHERE verified_vegetarian_reporter_id IS NOT NULL;
CREATE INDEX summaries_cell_other_categories ON restaurant_summaries (grid_cell, cheapest_price, restaurant_id)
  WHERE is_listed AND cheapest_price IS NOT NULL AND other_categories <> '{}';
CREATE INDEX summaries_priced ON restaurant_summaries USING gist (position, city_id)
  WHERE is_listed AND cheapest_price IS NOT NULL;
CREATE INDEX summaries_unverified ON restaurant_summaries USING gist (position, city_id)
  WHERE is_listed AND has_unverified_meals;
CREATE INDEX summaries_category_sample ON restaurant_summaries (city_id, restaurant_id) INCLUDE (category, other_categories)
  WHERE is_listed;
