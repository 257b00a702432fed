CREATE TABLE identities (
  provider text CHECK (provider IN ('apple', 'google', 'email', 'whatsapp')),
  subject text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Only a proven address is stored, because identities with equal emails share an account.
  email text,
  phone text,
  apple_grant jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user ON identities (user_id);
CREATE INDEX identities_email ON identities (email) WHERE email IS NOT NULL;

-- Rows outlive their codes by a day, because the limits per address are counted from them.
CREATE TABLE verification_codes (
  id uuid PRIMARY KEY,
  issue_order bigint GENERATED ALWAYS AS IDENTITY,
  address_hash text NOT NULL,
  code_hash text NOT NULL,
  status text NOT NULL CHECK (status IN ('sending', 'sent', 'used')),
  wrong_guess_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX verification_codes_address ON verification_codes (address_hash, created_at);

-- Carries a sign-in from one step to the next.
CREATE TABLE one_time_tokens (
  token_hash text PRIMARY KEY,
  purpose text NOT NULL,
  payload jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
