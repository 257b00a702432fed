ALTER TABLE osm_imports DROP amenity, DROP raised_review_reason;
ALTER TABLE restaurants DROP chain_key, DROP chain_evidence, DROP review_reason;
