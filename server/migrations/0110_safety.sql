-- One row per reported item.
CREATE TABLE review_items (
  id uuid PRIMARY KEY,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A copy from the latest report, so that an edit or a deletion does not evade the review.
  -- The review empties both.
  text text NOT NULL,
  media_ids uuid[] NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  -- Set while the item awaits review. Time-ordered, so the queue pages on it.
  queue_id uuid UNIQUE,
  queued_at timestamptz NOT NULL,
  UNIQUE (target_type, target_id)
);
CREATE INDEX ON review_items (author_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES review_items ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'hate', 'other')),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  -- Private messages that the reporter chose to disclose. The review removes them.
  attachments jsonb CHECK (attachments IS NULL OR state = 'open')
);
CREATE UNIQUE INDEX ON reports (item_id, reporter_id) WHERE state = 'open';
CREATE INDEX ON reports (item_id, reporter_id);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  staff_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('hide', 'dismiss', 'suspend', 'lift', 'verify', 'revoke')),
  target_type text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (staff_id);
CREATE INDEX ON audit_entries (subject_id);

CREATE INDEX ON users (id) WHERE role = 'staff';
CREATE INDEX ON users (id) WHERE status = 'suspended';
