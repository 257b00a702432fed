DROP INDEX summaries_city_category;
-- CASCADE drops the triggers that call these.
DROP FUNCTION index_inserted_rows, reindex_changed_row, reindex_restaurant_meals CASCADE;
DROP TABLE search_words, search_entries;
DROP FUNCTION reindex_search_documents, list_search_words, list_typo_variants;
DROP VIEW search_documents;
