create type listing_condition as enum ('new', 'near_mint', 'good', 'fair', 'poor');
create type listing_format as enum ('fixed', 'auction');
create type listing_status as enum ('active', 'sold', 'ended_unsold', 'removed');

create table listings (
  id uuid primary key,
  version integer not null default 1,
  seller_id uuid not null references users,
  status listing_status not null default 'active',
  category category not null,
  condition listing_condition not null,
  format listing_format not null,
  -- For an auction, price_cents and ends_at are copies from its row in auctions, so that they can be indexed here.
  price_cents integer not null,
  shipping_cents integer not null,
  exclusive boolean not null,
  is_relisted boolean not null default false,
  created_at timestamptz(3) not null default now(),
  ends_at timestamptz(3),
  -- The Buy Now sale whose charge has no answer yet.
  reserved_sale_id uuid,
  search_vector tsvector not null,
  title text not null,
  grade text,
  card_id text,
  photos text[] not null,
  check ((format = 'auction') = (ends_at is not null))
);

-- Two indexes per sort. The columns after id let a filter reject a row without reading the table.
create index on listings (created_at, id, format, exclusive, price_cents) where status = 'active';
create index on listings (category, created_at, id, format, exclusive, price_cents) where status = 'active';
create index on listings (price_cents, id, format, exclusive) where status = 'active';
create index on listings (category, price_cents, id, format, exclusive) where status = 'active';
create index on listings (coalesce(ends_at, '9000-01-01Z'), id, format, exclusive, price_cents) where status = 'active';
create index on listings (category, coalesce(ends_at, '9000-01-01Z'), id, format, exclusive, price_cents)
  where status = 'active';

-- The filter columns let a filtered search intersect inside the index.
create extension if not exists btree_gin;
-- Every search reads the whole pending list, so it is kept at 256 kB.
create index on listings using gin (search_vector, category, format, exclusive)
  with (gin_pending_list_limit = 256) where status = 'active';
create index on listings (seller_id, status, created_at, id);
create index on listings (card_id, price_cents, id) where status = 'active' and card_id is not null;
create index users_suspended_ids on users (id) where suspended_at is not null;

create table listing_watches (
  user_id uuid not null references users,
  listing_id uuid not null references listings on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (listing_id, user_id)
);
create index on listing_watches (user_id, created_at, listing_id);
