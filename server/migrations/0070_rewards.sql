CREATE TABLE point_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Zero records a game that ended above the daily cap, so that a replay awards nothing later.
  amount integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('snake', 'ludo', 'quiz', 'wheel', 'box', 'duplicate')),
  resource_id text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, reason, resource_id)
);
CREATE INDEX ON point_entries (user_id, id);
CREATE INDEX ON point_entries (user_id, created_at);

-- users.points is the sum of a member's entries. Its CHECK rejects an entry that would overdraw it.
CREATE FUNCTION apply_point_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET points = points + NEW.amount WHERE id = NEW.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_point_entry AFTER INSERT ON point_entries
  FOR EACH ROW EXECUTE FUNCTION apply_point_entry();

-- An entry leaves the ledger only together with its member.
CREATE FUNCTION reject_point_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM users WHERE id = OLD.user_id) THEN
    RAISE EXCEPTION 'point_entries is append-only';
  END IF;
  RETURN OLD;
END $$;
CREATE TRIGGER reject_point_entry_change BEFORE UPDATE OR DELETE ON point_entries
  FOR EACH ROW EXECUTE FUNCTION reject_point_entry_change();

CREATE TABLE inventory_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id text NOT NULL,
  acquired_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);

-- The outcome of a spin or a box, which a retried request receives again.
CREATE TABLE reward_draws (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  segment_index smallint,
  item_id text,
  is_duplicate boolean NOT NULL DEFAULT false
);
CREATE INDEX ON reward_draws (user_id);
