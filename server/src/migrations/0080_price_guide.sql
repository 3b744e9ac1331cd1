create table cards (
  -- Chosen by the dataset. Byte order makes the many id comparisons of an import and a valuation cheap.
  id text collate "C" primary key,
  category category not null,
  sport text,
  name text not null,
  set text not null,
  year integer,
  -- Empty for an unnumbered card.
  number text not null default '',
  variant text,
  image_url text,
  search_vector tsvector not null,
  -- Derived from card_sales. They order search results and choose the grade that a result shows.
  sale_count integer not null default 0,
  top_grade_key text
);
create index on cards ((-sale_count), id);
create index on cards (year, set);
create index on cards using gin (search_vector);

create table card_sales (
  id bigint generated always as identity primary key,
  card_id text collate "C" not null references cards,
  -- A grade in standard spelling, or 'Ungraded'.
  grade_key text collate "C" not null,
  price_cents integer not null check (price_cents > 0),
  sold_at timestamptz(3) not null,
  -- Set for a sale made here, null for one from a dataset.
  order_id uuid references orders,
  -- Numbers the identical lines of a dataset from 1, so that loading it again adds nothing. Null for an order.
  occurrence integer,
  is_sample boolean not null default false,
  unique (card_id, sold_at, grade_key, price_cents, occurrence)
);
create unique index on card_sales (order_id) where order_id is not null;

-- Derived from card_sales, per grade and for grade_key 'All'.
create table card_stats (
  card_id text collate "C" not null,
  grade_key text collate "C" not null,
  sale_count integer not null,
  is_sample boolean not null,
  -- card-stats.ts defines the format.
  daily_totals bytea not null,
  primary key (card_id, grade_key)
);

-- Derived from the last 60 days of card_sales.
create table card_trends (
  card_id text collate "C" not null,
  grade_key text collate "C" not null,
  sale_count integer not null,
  median_cents integer not null,
  change_ratio double precision,
  is_sample boolean not null,
  primary key (card_id, grade_key)
);
create index on card_trends (sale_count);
create index on card_trends (change_ratio) where change_ratio is not null;

-- The process that inserts a day queues that day's refresh.
create table market_refresh_days (
  day date not null,
  -- MARKET_DATA_DIR or ''. Part of the key, so that a newly configured dataset loads at once.
  directory text not null,
  primary key (day, directory)
);
