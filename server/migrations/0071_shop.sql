CREATE TABLE purchases (
  -- The billing vendor's id. As the key, it ties a receipt to one account.
  transaction_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL
);
CREATE INDEX ON purchases (user_id);
