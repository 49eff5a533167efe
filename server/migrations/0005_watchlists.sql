-- Devices generate these ids, so every key includes user_id: an id never reaches another user's row.

CREATE TABLE watch_groups (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  position integer NOT NULL,
  creation_index integer NOT NULL,
  columns text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE watch_items (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  symbol text NOT NULL,
  position integer NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, group_id, symbol),
  FOREIGN KEY (user_id, group_id) REFERENCES watch_groups ON DELETE CASCADE
);

CREATE TABLE holdings (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  position integer NOT NULL,
  shares numeric NOT NULL CHECK (shares > 0),
  cost_price numeric NOT NULL CHECK (cost_price > 0),
  bought_on date NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, item_id) REFERENCES watch_items ON DELETE CASCADE
);
CREATE INDEX ON holdings (user_id, item_id);

CREATE TABLE sales (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  position integer NOT NULL,
  shares numeric NOT NULL CHECK (shares > 0),
  sale_price numeric NOT NULL CHECK (sale_price > 0),
  sold_on date NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, item_id) REFERENCES watch_items ON DELETE CASCADE
);
CREATE INDEX ON sales (user_id, item_id);

-- A retried mutation gets its stored result and is not applied again.
CREATE TABLE mutation_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- NULL if the mutation was applied.
  reason text,
  stored_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);
