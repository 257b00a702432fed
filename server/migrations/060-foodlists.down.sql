DROP TABLE votes, list_items, foodlists;
