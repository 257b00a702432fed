DROP TABLE rate_limits;
DROP FUNCTION to_cartesian;
DROP EXTENSION pg_trgm, cube, btree_gist, btree_gin;
