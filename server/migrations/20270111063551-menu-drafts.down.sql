DROP TABLE website_readings, menu_draft_images, menu_drafts;
