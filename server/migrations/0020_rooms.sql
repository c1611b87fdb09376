CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('regional', 'voice')),
  region text UNIQUE CHECK (region IN ('rojava', 'bakur', 'basur', 'rojhilat')),
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  search_key text NOT NULL DEFAULT '',
  background text NOT NULL DEFAULT 'hawraman',
  access text NOT NULL DEFAULT 'open' CHECK (access IN ('open', 'invite')),
  camera_allowed boolean NOT NULL DEFAULT false,
  audio_mode text NOT NULL DEFAULT 'speech' CHECK (audio_mode IN ('speech', 'music')),
  notice text,
  locked_seat_indexes smallint[] NOT NULL DEFAULT '{}',
  watch_state jsonb,
  state text NOT NULL DEFAULT 'live' CHECK (state IN ('live', 'ended')),
  version integer NOT NULL DEFAULT 0,
  -- The directory's sort key. It is recounted with each batch of audience changes.
  listener_count integer NOT NULL DEFAULT 0,
  has_owner_joined boolean NOT NULL DEFAULT false,
  -- Until then, an owner who lost the connection does not count as having left.
  owner_held_until timestamptz,
  -- Set while neither the owner nor a moderator is connected.
  unhosted_since timestamptz,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  CHECK ((kind = 'regional') = (region IS NOT NULL)),
  CHECK ((kind = 'voice') = (owner_id IS NOT NULL))
);
CREATE INDEX ON rooms (owner_id);
CREATE INDEX ON rooms (listener_count, id) WHERE kind = 'voice' AND state = 'live';
CREATE INDEX ON rooms (unhosted_since) WHERE unhosted_since IS NOT NULL;
CREATE INDEX ON rooms (ended_at) WHERE ended_at IS NOT NULL;

INSERT INTO rooms (id, kind, region, title, created_at)
SELECT gen_random_uuid(), 'regional', region, region, now()
FROM unnest(ARRAY['rojava', 'bakur', 'basur', 'rojhilat']) AS region;

-- What a room remembers about a member, whether or not they are in it.
CREATE TABLE room_memberships (
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL DEFAULT 'attendee' CHECK (role IN ('owner', 'moderator', 'attendee')),
  -- May enter while the room is invite-only.
  is_admitted boolean NOT NULL DEFAULT false,
  is_force_muted boolean NOT NULL DEFAULT false,
  -- Set while an invitation is open.
  inviter_id uuid REFERENCES users ON DELETE SET NULL,
  -- Set while the member is banned. Time-ordered, so the ban list pages on it.
  ban_id uuid,
  PRIMARY KEY (room_id, user_id),
  CHECK (ban_id IS NULL OR role = 'attendee')
);
CREATE INDEX ON room_memberships (user_id);
CREATE INDEX ON room_memberships (inviter_id) WHERE inviter_id IS NOT NULL;
CREATE INDEX ON room_memberships (room_id) WHERE role <> 'attendee';
CREATE INDEX ON room_memberships (room_id, ban_id) WHERE ban_id IS NOT NULL;

-- The primary key keeps a member in one room and on one seat.
CREATE TABLE room_participants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  -- Time-ordered, so the listener list pages on it.
  entry_id uuid NOT NULL,
  session_id uuid NOT NULL,
  socket_id text,
  node_id uuid,
  disconnected_at timestamptz,
  seat_index smallint CHECK (seat_index BETWEEN 0 AND 7),
  is_self_muted boolean NOT NULL DEFAULT true,
  is_camera_on boolean NOT NULL DEFAULT false,
  -- Set while the hand is raised. Time-ordered, so it is the queue's sort key.
  seat_request_id uuid,
  requested_seat_index smallint,
  seat_inviter_id uuid REFERENCES users ON DELETE SET NULL,
  CHECK ((socket_id IS NULL) = (disconnected_at IS NOT NULL)),
  CHECK (seat_index IS NULL OR (seat_request_id IS NULL AND seat_inviter_id IS NULL)),
  CHECK (seat_index IS NOT NULL OR (is_self_muted AND NOT is_camera_on))
);
CREATE UNIQUE INDEX room_participants_seat_unique ON room_participants (room_id, seat_index)
  WHERE seat_index IS NOT NULL;
CREATE INDEX ON room_participants (room_id, entry_id);
CREATE INDEX ON room_participants (room_id, seat_request_id) WHERE seat_request_id IS NOT NULL;
CREATE INDEX ON room_participants (node_id);
CREATE INDEX ON room_participants (disconnected_at) WHERE disconnected_at IS NOT NULL;
CREATE INDEX ON room_participants (seat_inviter_id) WHERE seat_inviter_id IS NOT NULL;

CREATE TABLE room_messages (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  -- A deleted line keeps its row, without the text, so that deleting does not reset slow mode.
  deleted boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON room_messages (room_id, id);
CREATE INDEX ON room_messages (author_id, room_id, id);

CREATE TABLE regional_room_visitors (
  socket_id text NOT NULL,
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  node_id uuid NOT NULL,
  PRIMARY KEY (socket_id, room_id)
);
CREATE INDEX ON regional_room_visitors (room_id, user_id);
CREATE INDEX ON regional_room_visitors (user_id);
CREATE INDEX ON regional_room_visitors (node_id);

-- A node that stops its heartbeat is dead, and so is every socket that it held.
CREATE TABLE api_nodes (
  id uuid PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
