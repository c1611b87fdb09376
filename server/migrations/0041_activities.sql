CREATE TABLE activities (
  id uuid PRIMARY KEY,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  resource_id uuid NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- The actor undid the action. The row stays so that doing it again notifies nobody.
  is_withdrawn boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CONSTRAINT activities_action_unique UNIQUE (resource_id, actor_id, type, recipient_id)
);
CREATE INDEX ON activities (recipient_id, id);
CREATE INDEX ON activities (recipient_id, id) WHERE NOT is_read;
CREATE INDEX ON activities (actor_id);
CREATE INDEX ON activities (created_at);
