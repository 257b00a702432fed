DROP TABLE job_runners;
