-- An account starts as a private profile. Profile setup adds its row in users.
CREATE TABLE private_profiles (
  user_id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  dm_policy text NOT NULL DEFAULT 'everyone' CHECK (dm_policy IN ('everyone', 'followed', 'nobody')),
  profile_visibility text NOT NULL DEFAULT 'everyone'
    CHECK (profile_visibility IN ('everyone', 'followers')),
  is_listening_hidden boolean NOT NULL DEFAULT false,
  last_spin_date date,
  created_at timestamptz NOT NULL
);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- Null once the owner's account is erased and a recipient still holds the chat file.
  owner_id uuid REFERENCES private_profiles ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('avatar', 'post', 'story', 'chat')),
  width integer,
  height integer,
  placeholder_color text,
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (created_at) WHERE NOT is_attached;

CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES private_profiles ON DELETE CASCADE,
  handle text NOT NULL CONSTRAINT users_handle_unique UNIQUE,
  display_name text NOT NULL,
  search_key text NOT NULL,
  avatar_media_id uuid REFERENCES media ON DELETE SET NULL,
  region text NOT NULL CHECK (region IN ('rojava', 'bakur', 'basur', 'rojhilat')),
  language text NOT NULL,
  theme smallint NOT NULL CHECK (theme BETWEEN 0 AND 10),
  verified boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'staff')),
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  equipped_frame_id text,
  equipped_effect_id text,
  public_key text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
CREATE INDEX ON users (id) WHERE status = 'deleted';

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES private_profiles ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Holds no address: whoever only requested a code leaves no readable trace.
CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count smallint NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES private_profiles ON DELETE CASCADE,
  operation text NOT NULL,
  key uuid NOT NULL,
  resource_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, operation, key)
);
CREATE INDEX ON idempotency_keys (created_at);
