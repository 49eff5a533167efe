CREATE TYPE alert_type AS ENUM ('above', 'below', 'pct_up', 'pct_down');
CREATE TYPE alert_state AS ENUM ('active', 'triggered', 'off');

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  creation_index bigint GENERATED ALWAYS AS IDENTITY,
  symbol text COLLATE "C" NOT NULL,
  market text NOT NULL,
  type alert_type NOT NULL,
  -- Not numeric, which is slower to compare in an index. It stores a JSON number exactly.
  value double precision NOT NULL CHECK (value > 0),
  state alert_state NOT NULL DEFAULT 'active',
  last_fired_at timestamptz,
  -- The trading date of the latest firing. Saving the alert resets it to NULL.
  fired_on date,
  needs_crossing boolean NOT NULL
    GENERATED ALWAYS AS (fired_on IS NOT NULL AND type IN ('above', 'below')) STORED
);
CREATE INDEX ON alerts (user_id);
CREATE INDEX ON alerts (symbol, type, needs_crossing, value) WHERE state = 'active';
CREATE INDEX ON alerts (market, fired_on) WHERE state = 'triggered';

CREATE TABLE notifications (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Not a foreign key, because the history outlives the alert.
  alert_id uuid NOT NULL,
  symbol text NOT NULL,
  type alert_type NOT NULL,
  value double precision NOT NULL,
  last numeric NOT NULL,
  reference_price numeric,
  ts timestamptz NOT NULL,
  is_sample boolean NOT NULL,
  fired_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  emailed_at timestamptz
);
CREATE INDEX ON notifications (user_id, id);

-- Signing out deletes the session, and with it the device's token.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- The users who turned alert emails off.
CREATE TABLE alert_email_opt_outs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
);
