DROP TABLE console_submissions;
