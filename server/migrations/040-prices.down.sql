DROP TABLE client_mutations, price_reports, meals;
