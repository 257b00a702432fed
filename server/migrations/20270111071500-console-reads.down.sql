DROP TABLE city_statistics;
DROP INDEX reports_open, restaurants_pending, restaurants_pending_added, restaurants_review, restaurants_pending_group,
  restaurants_unlisted, photos_of_restaurants, photos_of_profiles, meals_needs_check, meals_newest_spotted,
  menu_drafts_reviewed, website_readings_status, website_readings_read, foodlists_updated, users_team, users_banned_name,
  identities_phone, team_actions_list, restaurants_text, users_text, foodlists_text;
CREATE INDEX reports_open ON reports (created_at) WHERE status = 'open';
CREATE INDEX restaurants_pending ON restaurants (created_at) WHERE status = 'pending';
CREATE INDEX restaurants_review ON restaurants (created_at) WHERE review_reason IS NOT NULL;
CREATE INDEX photos_pending ON photos (created_at) WHERE status = 'pending';
CREATE INDEX meals_needs_check ON meals (verified_at) WHERE label = 'needs_check';
