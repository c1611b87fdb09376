-- A trusted extension that ships with PostgreSQL. Its GiST index returns points nearest first.
CREATE EXTENSION IF NOT EXISTS cube;

-- A point on the unit sphere. The straight distance between two of them grows with the great-circle
-- distance, so the antimeridian and the poles need no special case.
CREATE FUNCTION compute_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- A member is visible while their row exists. `lat` and `lng` are the centre of `geohash`.
CREATE TABLE locations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  geohash text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON locations USING gist (compute_unit_vector(lat, lng));
CREATE INDEX ON locations (updated_at);

-- Outlives the location, so that an upload from before hiding is recognized. No row means 0.
CREATE TABLE location_versions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL
);
