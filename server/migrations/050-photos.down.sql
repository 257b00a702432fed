DROP INDEX users_photo;
DROP TABLE photos CASCADE;
