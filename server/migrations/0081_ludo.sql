CREATE TABLE ludo_matches (
  id uuid PRIMARY KEY,
  state text NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'playing', 'finished')),
  -- Refers to players by seat only.
  board jsonb CHECK ((board IS NULL) = (state = 'waiting')),
  version integer NOT NULL DEFAULT 0,
  -- When the turn times out, or when a lobby or a finished match is deleted.
  deadline_at timestamptz NOT NULL,
  rematch_id uuid REFERENCES ludo_matches ON DELETE SET NULL
);
CREATE INDEX ON ludo_matches (deadline_at);
CREATE INDEX ON ludo_matches (rematch_id) WHERE rematch_id IS NOT NULL;

CREATE TABLE ludo_players (
  match_id uuid NOT NULL REFERENCES ludo_matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seat smallint NOT NULL CHECK (seat BETWEEN 0 AND 3),
  status text NOT NULL CHECK (status IN ('invited', 'joined', 'resigned')),
  -- Consecutive turns that the timer played.
  timeout_count integer NOT NULL DEFAULT 0,
  points integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, match_id),
  UNIQUE (match_id, seat)
);
