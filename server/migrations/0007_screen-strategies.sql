CREATE TABLE screen_strategies (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- [{ indicator, min, max }]
  rules jsonb NOT NULL,
  creation_index bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, id)
);
