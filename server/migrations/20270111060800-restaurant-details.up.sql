ALTER TABLE restaurants
  -- Every OpenStreetMap cuisine value, in snake case.
  ADD cuisines text[] NOT NULL DEFAULT '{}',
  -- The categories that a restaurant belongs to besides `category`.
  ADD other_categories text[] NOT NULL DEFAULT '{}',
  -- The diets that it caters for, wholly or in part.
  ADD diets text[] NOT NULL DEFAULT '{}',
  -- Whether every dish is vegetarian or vegan.
  ADD is_wholly_vegetarian boolean NOT NULL DEFAULT false,
  -- Translations, and alternative, short and former names.
  ADD other_names text[] NOT NULL DEFAULT '{}';
