DROP TABLE osm_imports;
