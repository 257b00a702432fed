-- Orders the dishes of one restaurant. Null for a dish that no menu has listed.
ALTER TABLE meals ADD menu_position int;
