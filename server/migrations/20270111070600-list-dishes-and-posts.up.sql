-- The meal to show in place of the cheapest. dish_name is now only the dish that a thread priced, or the name on an
-- older entry that matched no meal.
ALTER TABLE list_items ADD meal_id uuid REFERENCES meals ON DELETE SET NULL;
CREATE INDEX list_items_meal ON list_items (meal_id) WHERE meal_id IS NOT NULL;
UPDATE list_items SET meal_id = meals.id, dish_name = CASE WHEN thread_price IS NOT NULL THEN list_items.dish_name END
FROM meals WHERE meals.restaurant_id = list_items.restaurant_id AND meals.search_text = dish_search_text;
ALTER TABLE list_items DROP dish_search_text;

ALTER TABLE foodlists
  ADD thread_url text,
  ADD thread_posted_on date,
  -- The pasted post, kept for the reviewer until the list is published.
  ADD thread_lines jsonb;
