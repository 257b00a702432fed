DROP TABLE city_extract, city_districts;
ALTER TABLE cities DROP parent_id, DROP is_retired;
