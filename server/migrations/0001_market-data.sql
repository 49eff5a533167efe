-- Market data has no foreign keys, because report files arrive in any order.
-- Prices are unadjusted, and NULL means unknown.

-- Holds exactly one row.
CREATE TABLE market_data_state (
  origin text NOT NULL CHECK (origin IN ('empty', 'sample', 'real')),
  version integer NOT NULL
);
INSERT INTO market_data_state (origin, version) VALUES ('empty', 0);

-- Which source each value came from, so that sources can arrive in any order.
-- Only src/marketData/upsertRows.ts uses these columns.
CREATE TYPE precedence_columns AS (
  -- That of the source that inserted the row. NULL if the live feed did.
  precedence integer,
  -- One for each column outside the primary key, once a source has updated the row.
  column_precedences integer[]
);

CREATE TABLE instruments (
  symbol text PRIMARY KEY,
  name text NOT NULL,
  name_en text,
  kind text NOT NULL,
  market text NOT NULL,
  currency text NOT NULL,
  sector text,
  full_name text,
  -- Other names that search accepts, separated by "|".
  aliases text,
  listed_on date,
  issued_shares bigint,
  LIKE precedence_columns
);

CREATE TABLE market_closures (
  market text NOT NULL,
  date date NOT NULL,
  LIKE precedence_columns,
  PRIMARY KEY (market, date)
);

-- The reports that list a whole market. Only in these periods does a missing row mean that a
-- security had no ex-date or no institutional trade.
CREATE TABLE reported_periods (
  market text NOT NULL,
  topic text NOT NULL,
  -- YYYY-MM for the topic ex_dates, and YYYY-MM-DD for institutional_trades.
  period text NOT NULL,
  LIKE precedence_columns,
  PRIMARY KEY (market, topic, period)
);

CREATE TABLE quotes (
  symbol text PRIMARY KEY,
  last numeric NOT NULL,
  volume bigint,
  ts timestamptz NOT NULL,
  delayed boolean NOT NULL,
  trading_date date NOT NULL,
  open numeric,
  high numeric,
  low numeric,
  reference_price numeric,
  upper_limit numeric,
  lower_limit numeric
);

-- A day without trades has no row.
CREATE TABLE daily_bars (
  symbol text NOT NULL,
  date date NOT NULL,
  open numeric,
  high numeric,
  low numeric,
  close numeric NOT NULL,
  volume bigint,
  trade_value numeric,
  -- The reference price as a report or the feed published it.
  reference_price numeric,
  -- True if a report flagged the day as an ex-date instead of publishing a change.
  is_ex_date boolean,
  -- The next trading day's limits as TPEx publishes them: 9999.95 and 0.01 mean none.
  next_upper_limit numeric,
  next_lower_limit numeric,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

-- One-minute bars, built from ticks.
CREATE TABLE intraday_bars (
  symbol text NOT NULL,
  ts timestamptz NOT NULL,
  open numeric NOT NULL,
  high numeric NOT NULL,
  low numeric NOT NULL,
  close numeric NOT NULL,
  -- The day's total volume at the end of the minute.
  cumulative_volume bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, ts)
);

CREATE TABLE corporate_actions (
  symbol text NOT NULL,
  ex_date date NOT NULL,
  cash_dividend numeric,
  payment_date date,
  -- A holder of shares_before shares owns shares_after shares from the ex-date.
  shares_before numeric,
  shares_after numeric,
  subscription_ratio numeric,
  subscription_price numeric,
  -- The exchange's published prices, which take precedence over computed ones.
  previous_close numeric,
  reference_price numeric,
  upper_limit numeric,
  lower_limit numeric,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, ex_date)
);
CREATE INDEX ON corporate_actions (ex_date);

CREATE TABLE ratios (
  symbol text NOT NULL,
  date date NOT NULL,
  pe numeric,
  pb numeric,
  published_yield_pct numeric,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE institutional_trades (
  symbol text NOT NULL,
  date date NOT NULL,
  foreign_net_shares bigint,
  trust_net_shares bigint,
  dealer_net_shares bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE margin_balances (
  symbol text NOT NULL,
  date date NOT NULL,
  margin_lots bigint,
  margin_limit_lots bigint,
  short_lots bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE foreign_holdings (
  symbol text NOT NULL,
  date date NOT NULL,
  foreign_holding_pct numeric,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE monthly_revenue (
  symbol text NOT NULL,
  -- YYYY-MM
  month text NOT NULL,
  -- Thousand TWD.
  revenue bigint,
  -- The year to date as published, which needs none of the earlier months.
  revenue_ytd bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, month)
);

-- Amounts are in thousand TWD. Flows and eps are year-to-date.
-- net_income and equity are the parent company's share.
CREATE TABLE statements (
  symbol text NOT NULL,
  year integer NOT NULL,
  quarter integer NOT NULL,
  revenue bigint,
  gross_profit bigint,
  operating_income bigint,
  net_income bigint,
  eps numeric,
  total_assets bigint,
  total_liabilities bigint,
  current_assets bigint,
  current_liabilities bigint,
  equity bigint,
  book_value_per_share numeric,
  operating_cash_flow bigint,
  capital_expenditure bigint,
  cash bigint,
  receivables bigint,
  inventory bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, year, quarter)
);

-- The calendar shows these rows together with the ex-dates in corporate_actions.
CREATE TABLE market_events (
  symbol text NOT NULL,
  type text NOT NULL,
  date date NOT NULL,
  -- The name of a company that is not an instrument yet, as before its listing.
  name text,
  detail text,
  location text,
  -- The terms of an underwriting notice, whose date is that of the draw.
  subscription_price numeric,
  subscription_starts_on date,
  subscription_ends_on date,
  offered_shares bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, type, date)
);
CREATE INDEX ON market_events (date);

CREATE TABLE etf_facts (
  symbol text PRIMARY KEY,
  issuer text,
  benchmark text,
  -- 0.43 means 0.43% a year.
  expense_ratio numeric,
  -- The daily price limit, 10 or 20. NULL also if the fund has none.
  limit_pct integer,
  LIKE precedence_columns
);

CREATE TABLE etf_navs (
  symbol text NOT NULL,
  date date NOT NULL,
  nav numeric,
  -- The market price when nav was published.
  price numeric,
  unit_count bigint,
  LIKE precedence_columns,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE etf_holdings (
  etf_symbol text NOT NULL,
  symbol text NOT NULL,
  -- The name of a holding that is not an instrument, such as a bond.
  name text,
  -- 57.5 means 57.5% of the fund.
  weight numeric NOT NULL,
  LIKE precedence_columns,
  PRIMARY KEY (etf_symbol, symbol)
);
