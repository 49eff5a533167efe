CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- In lowercase.
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- The tier is vip until this instant, and free otherwise.
  vip_expires_at timestamptz,
  is_trial_available boolean NOT NULL,
  language text NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row for each code sent in the last day. The sign-in limits count these rows.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email_hmac text NOT NULL,
  code_hmac text NOT NULL,
  language text NOT NULL,
  requested_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sign_in_codes (email_hmac);
CREATE INDEX ON sign_in_codes (requested_at);

-- A row outlives its account, so that deleting an account does not renew the trial.
CREATE TABLE used_trials (
  email_hmac text PRIMARY KEY
);

CREATE TABLE activation_codes (
  code_hash text PRIMARY KEY,
  plan_id text NOT NULL,
  issued_at timestamptz NOT NULL DEFAULT now()
);

-- A row outlives its account, so that a receipt cannot be redeemed twice.
CREATE TABLE purchases (
  id text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  plan_id text NOT NULL,
  redeemed_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (user_id);

-- Each server caches the tokens of VIPs, and drops those that these triggers announce.
CREATE FUNCTION announce_deleted_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_changes', OLD.token_hash);
  RETURN NULL;
END $$;
CREATE TRIGGER announce_deleted_session AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce_deleted_session();

CREATE FUNCTION announce_user_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_changes', token_hash) FROM sessions WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER announce_user_sessions AFTER UPDATE OF vip_expires_at ON users
  FOR EACH ROW EXECUTE FUNCTION announce_user_sessions();
