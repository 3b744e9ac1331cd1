create type break_format as enum ('pick', 'random');
create type break_status as enum ('selling', 'dealt', 'opened', 'called_off');

create table breaks (
  id uuid primary key,
  version integer not null default 0,
  show_id uuid not null references shows,
  host_id uuid not null references users,
  title text not null,
  format break_format not null,
  status break_status not null default 'selling',
  -- What a random break deals. Empty in a pick break.
  teams text[] not null,
  -- Secret until dealt_at is set.
  seed text not null,
  seed_hash text not null,
  dealt_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on breaks (show_id);
create index on breaks (host_id);
create index breaks_unopened on breaks (show_id) where status in ('selling', 'dealt');

create table break_spots (
  id uuid primary key default gen_random_uuid(),
  break_id uuid not null references breaks,
  position integer not null,
  -- Null in a random break until the deal.
  name text,
  price_cents integer,
  reserved_sale_id uuid,
  lot_id uuid unique references lots,
  order_id uuid unique references orders,
  -- From the owner's device: the spot's part in the draw.
  random_value uuid,
  unique (break_id, position),
  constraint break_spots_one_holder check (num_nonnulls(reserved_sale_id, lot_id, order_id) <= 1)
);

create table break_hits (
  id uuid primary key,
  break_id uuid not null references breaks,
  spot_id uuid not null references break_spots,
  order_id uuid not null references orders,
  title text not null,
  card_id text collate "C" references cards,
  photo_url text,
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on break_hits (break_id, created_at);
create index on break_hits (order_id);

-- Set on a spot's order only. It is a column of the order, so that the order's lock serializes a refund with the deal.
alter table orders add break_status break_status;

alter table collection_items add hit_id uuid references break_hits on delete set null;
create unique index on collection_items (hit_id) where hit_id is not null;
