ALTER TABLE meals DROP menu_position;
