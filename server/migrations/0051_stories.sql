CREATE TABLE stories (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_id uuid UNIQUE REFERENCES media ON DELETE CASCADE,
  text text,
  color_index smallint CHECK (color_index BETWEEN 0 AND 10),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((media_id IS NULL) <> (text IS NULL) AND (text IS NULL) = (color_index IS NULL))
);
CREATE INDEX ON stories (author_id, id) INCLUDE (expires_at, hidden);
CREATE INDEX ON stories (expires_at);
