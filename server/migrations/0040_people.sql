ALTER TABLE users
  ADD COLUMN follower_count integer NOT NULL DEFAULT 0,
  ADD COLUMN following_count integer NOT NULL DEFAULT 0;
CREATE INDEX ON users (follower_count DESC, id);

-- Orders the follower and following lists, newest first.
ALTER TABLE follows ADD COLUMN sequence_number bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON follows (followee_id, sequence_number);
CREATE INDEX ON follows (follower_id, sequence_number);

CREATE FUNCTION update_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  UPDATE users
  SET follower_count = follower_count + step * change.followers,
    following_count = following_count + step * change.followees
  FROM (
    SELECT id, sum(followers) AS followers, sum(followees) AS followees
    FROM changed_follows,
      LATERAL (VALUES (followee_id, 1, 0), (follower_id, 0, 1)) side (id, followers, followees)
    GROUP BY id
  ) change
  WHERE users.id = change.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER follows_inserted AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_follows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follow_counts();
CREATE TRIGGER follows_deleted AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_follows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follow_counts();

CREATE TABLE follow_requests (
  id uuid PRIMARY KEY,
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  UNIQUE (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follow_requests (followee_id, id);

-- Every substring of up to three characters. pg_trgm would skip Arabic script under the C locale.
-- The cost makes the planner apply every other condition first. Starting parallel workers would
-- take longer than the search.
CREATE FUNCTION list_ngrams(search_key text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL RESTRICTED COST 1000
RETURN ARRAY(
  SELECT substr(search_key, start_index, ngram_length)
  FROM generate_series(1, length(search_key)) start_index, generate_series(1, 3) ngram_length
);
CREATE INDEX users_search_index ON users USING gin ((list_ngrams(search_key) COLLATE "C"))
  WITH (fastupdate = off);
