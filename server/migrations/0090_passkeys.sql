-- Holds no time of last use: the database should not record when a member was online.
CREATE TABLE passkeys (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES private_profiles ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON passkeys (user_id);

-- user_id is null for a sign-in, where the member is not known yet.
CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  user_id uuid REFERENCES private_profiles ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (user_id);
