DROP TABLE reports, follows, blocks, sessions, users;
