-- A row disappears in the transaction that erases its account, so an interrupted erasure is repeated.
CREATE TABLE pending_erasures (
  user_id uuid PRIMARY KEY REFERENCES private_profiles ON DELETE CASCADE,
  erases_messages boolean NOT NULL,
  requested_at timestamptz NOT NULL
);

CREATE TABLE deleted_addresses (
  email_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
