DROP INDEX meals_unverified, summaries_priced;
ALTER TABLE meals DROP illustration;
ALTER TABLE restaurant_summaries
  DROP other_categories,
  DROP unknown_minutes,
  DROP has_unverified_meals,
  DROP reporter_ids,
  DROP vegetarian_meal_id,
  DROP vegetarian_price,
  DROP vegetarian_reporter_id,
  DROP verified_vegetarian_meal_id,
  DROP verified_vegetarian_price,
  DROP verified_vegetarian_reporter_id,
  DROP cheapest_prices,
  DROP verified_prices,
  DROP vegetarian_prices,
  DROP verified_vegetarian_prices;
