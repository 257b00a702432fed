CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  restaurant_id uuid REFERENCES restaurants,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  meal_id uuid REFERENCES meals ON DELETE SET NULL,
  category text NOT NULL CHECK (category IN ('front', 'inside', 'menu', 'food', 'profile')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  created_at timestamptz NOT NULL,
  CHECK ((category = 'profile') = (restaurant_id IS NULL))
);
CREATE INDEX photos_restaurant ON photos (restaurant_id);
CREATE INDEX photos_user ON photos (user_id);
CREATE INDEX photos_meal ON photos (meal_id) WHERE meal_id IS NOT NULL;
CREATE INDEX photos_pending ON photos (created_at) WHERE status = 'pending';

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX users_photo ON users (photo_id) WHERE photo_id IS NOT NULL;
