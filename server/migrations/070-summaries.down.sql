DROP TABLE restaurant_summaries;
