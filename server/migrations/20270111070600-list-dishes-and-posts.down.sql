ALTER TABLE foodlists DROP thread_url, DROP thread_posted_on, DROP thread_lines;

ALTER TABLE list_items ADD dish_search_text text COLLATE "C";
UPDATE list_items SET dish_name = COALESCE(list_items.dish_name, meals.dish_name), dish_search_text = meals.search_text
FROM meals WHERE meals.id = meal_id;
ALTER TABLE list_items DROP meal_id;
