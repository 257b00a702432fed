ALTER TABLE restaurants DROP cuisines, DROP other_categories, DROP diets, DROP is_wholly_vegetarian, DROP other_names;
