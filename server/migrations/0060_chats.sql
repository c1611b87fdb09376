-- A conversation outlives either account. No row here keeps the id of an erased member.
CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  last_sequence integer NOT NULL,
  last_at timestamptz NOT NULL
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A time-ordered id that each message renews. The list sorts and pages on it.
  activity_id uuid NOT NULL,
  last_read_sequence integer NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON conversation_members (user_id, activity_id);

CREATE TABLE direct_messages (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('text', 'photo', 'voice')),
  sender_key_id text NOT NULL,
  recipient_key_id text NOT NULL,
  nonce text,
  ciphertext text,
  media_id uuid REFERENCES media ON DELETE SET NULL,
  sent_at timestamptz NOT NULL,
  deleted_at timestamptz,
  deleted boolean NOT NULL GENERATED ALWAYS AS (deleted_at IS NOT NULL) STORED,
  PRIMARY KEY (conversation_id, id),
  UNIQUE (conversation_id, sequence),
  CHECK (deleted_at IS NULL OR (nonce IS NULL AND ciphertext IS NULL AND media_id IS NULL))
);
CREATE INDEX ON direct_messages (sender_id);
CREATE INDEX ON direct_messages (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX ON direct_messages (conversation_id, deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE backups (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  version smallint NOT NULL,
  ops_limit integer NOT NULL,
  memory_limit_bytes integer NOT NULL,
  salt text NOT NULL,
  nonce text NOT NULL,
  blob text NOT NULL,
  key_ids text[] NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON backups (user_id);
