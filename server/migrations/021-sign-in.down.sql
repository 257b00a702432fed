DROP TABLE one_time_tokens, verification_codes, identities;
