-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

-- Only an address's newest code can be used. Its older rows count toward the rate limits.
CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  is_consumed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sign_in_codes (email_hash);
CREATE INDEX ON sign_in_codes (created_at);

CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  reference text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  environment text NOT NULL CHECK (environment IN ('production', 'sandbox')),
  replaced_reference text,
  is_retired boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('none', 'trialing', 'active', 'expired', 'canceled')),
  plan text CHECK (plan IN ('monthly', 'yearly')),
  trial_ends_at timestamptz,
  current_period_end timestamptz,
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (store, reference)
);
CREATE INDEX ON purchases (account_id);
CREATE INDEX ON purchases (store, replaced_reference) WHERE replaced_reference IS NOT NULL;

-- Down Migration

DROP TABLE purchases, sign_in_codes, sessions, accounts;
