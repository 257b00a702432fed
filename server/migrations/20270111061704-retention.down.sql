ALTER TABLE photos DROP reviewed_at;
ALTER TABLE client_mutations DROP created_at;
