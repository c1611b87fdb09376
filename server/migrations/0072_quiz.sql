CREATE TABLE quiz_rounds (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  language text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON quiz_rounds (user_id);
CREATE INDEX ON quiz_rounds (created_at);

CREATE TABLE quiz_turns (
  round_id uuid NOT NULL REFERENCES quiz_rounds ON DELETE CASCADE,
  question_index smallint NOT NULL,
  question_id text NOT NULL,
  -- For each displayed option, its index in the question bank, where 0 is the correct one.
  option_order smallint[] NOT NULL,
  revealed_at timestamptz,
  chosen_option_index smallint,
  -- Null until the question is answered.
  score smallint,
  PRIMARY KEY (round_id, question_index)
);

-- A member's best round of each UTC month.
CREATE TABLE quiz_scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month text NOT NULL,
  score integer NOT NULL,
  PRIMARY KEY (user_id, month)
);
