CREATE TABLE news_items (
  id text PRIMARY KEY,
  title text NOT NULL,
  source text NOT NULL,
  -- Milliseconds, the precision of a page's cursor.
  published_at timestamptz(3) NOT NULL,
  url text NOT NULL,
  video boolean NOT NULL,
  LIKE precedence_columns
);
CREATE INDEX ON news_items (published_at, id);

CREATE TABLE news_symbols (
  news_id text NOT NULL,
  symbol text NOT NULL,
  -- A copy of the item's, so that one index holds each symbol's items in page order.
  published_at timestamptz(3) NOT NULL,
  LIKE precedence_columns,
  PRIMARY KEY (news_id, symbol)
);
CREATE INDEX ON news_symbols (symbol, published_at, news_id);
