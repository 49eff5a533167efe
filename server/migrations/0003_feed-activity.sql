-- The latest time at which the live feed sent a current tick of each market while it was open.
CREATE TABLE feed_activity (
  market text PRIMARY KEY,
  received_at timestamptz NOT NULL,
  delayed boolean NOT NULL
);
