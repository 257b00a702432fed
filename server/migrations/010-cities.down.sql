DROP TABLE city_names, cities;
