-- A member's best score of a UTC month.
CREATE TABLE snake_scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month text NOT NULL,
  score integer NOT NULL CHECK (score > 0),
  PRIMARY KEY (user_id, month)
);
CREATE INDEX ON snake_scores (month, score DESC, user_id);

-- Arenas live in memory, so each API node reports how many players it has.
CREATE TABLE snake_player_counts (
  node_id uuid PRIMARY KEY,
  player_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
