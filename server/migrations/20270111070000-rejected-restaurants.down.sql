DROP TRIGGER record_rejection ON restaurants;
DROP FUNCTION record_restaurant_rejection;
ALTER TABLE restaurants DROP is_rejected;
