CREATE TABLE events (
  id uuid PRIMARY KEY,
  creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  place_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  background text NOT NULL,
  attendee_count integer NOT NULL DEFAULT 0 CHECK (attendee_count >= 0),
  is_cancelled boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  unit_vector cube NOT NULL GENERATED ALWAYS AS (compute_unit_vector(lat, lng)) STORED
);
CREATE INDEX ON events USING gist (unit_vector);
CREATE INDEX ON events (starts_at, id);
CREATE INDEX ON events (creator_id);

CREATE TABLE event_attendees (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON event_attendees (user_id);

-- A trigger keeps the count exact under cascades too.
CREATE FUNCTION update_attendee_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events
  SET attendee_count = attendee_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.event_id, OLD.event_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_attendee_count AFTER INSERT OR DELETE ON event_attendees
  FOR EACH ROW EXECUTE FUNCTION update_attendee_count();
