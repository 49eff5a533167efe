-- While a symbol has this reference price, no price strictly between the two thresholds can fire
-- one of its alerts. A symbol without a row is searched in full, so losing the table loses nothing.
CREATE UNLOGGED TABLE alert_thresholds (
  symbol text COLLATE "C" PRIMARY KEY,
  reference_price double precision,
  lower_price double precision NOT NULL,
  upper_price double precision NOT NULL
);

CREATE FUNCTION delete_alert_thresholds() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM alert_thresholds WHERE symbol = NEW.symbol;
  RETURN NULL;
END $$;

-- An alert that is created, edited or reactivated can lie between its symbol's thresholds.
CREATE TRIGGER delete_alert_thresholds AFTER INSERT OR UPDATE ON alerts
  FOR EACH ROW WHEN (NEW.state = 'active') EXECUTE FUNCTION delete_alert_thresholds();
