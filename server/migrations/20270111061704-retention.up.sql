-- Existing rows start their retention period now.
ALTER TABLE client_mutations ADD created_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX client_mutations_created ON client_mutations (created_at);

ALTER TABLE photos ADD reviewed_at timestamptz;
UPDATE photos SET reviewed_at = now() WHERE status = 'rejected';
CREATE INDEX photos_rejected ON photos (reviewed_at) WHERE status = 'rejected';
