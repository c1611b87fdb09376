ALTER TABLE users ADD COLUMN post_count integer NOT NULL DEFAULT 0 CHECK (post_count >= 0);

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
-- Includes `hidden`, so that the feed finds each author's newest post in the index alone.
CREATE INDEX ON posts (author_id, id) INCLUDE (hidden);

CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position smallint NOT NULL,
  media_id uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (post_id, position)
);

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, id),
  UNIQUE (user_id, post_id)
);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (post_id, id);
CREATE INDEX ON comments (author_id);

-- Triggers keep the counts exact under cascades too. A hidden row is not counted.
-- OLD is null for an INSERT, and NEW for a DELETE.
CREATE FUNCTION update_post_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users
  SET post_count = post_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.author_id, OLD.author_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_post_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON posts
  FOR EACH ROW EXECUTE FUNCTION update_post_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION update_comment_count();

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();
