create type category as enum ('sports_cards', 'tcg', 'memorabilia', 'figures', 'game_systems', 'other');
create type show_status as enum ('scheduled', 'live', 'ended');

create table shows (
  id uuid primary key,
  version integer not null default 1,
  host_id uuid not null references users,
  title text not null,
  category category not null,
  status show_status not null default 'scheduled',
  thumbnail_url text,
  first_item_shipping_cents integer not null,
  further_item_shipping_cents integer not null,
  pinned_message text,
  -- The most recently opened lot.
  current_lot_id uuid,
  -- Null once the show has ended, which revokes ingest_url.
  ingest_key text,
  ingest_url text not null,
  whep_url text not null,
  playback_url text not null,
  is_streaming boolean not null default false,
  is_ending boolean not null default false,
  host_seen_at timestamptz,
  scheduled_at timestamptz(3) not null,
  started_at timestamptz(3),
  ended_at timestamptz(3)
);
create index on shows (host_id, status);
create index on shows (status, scheduled_at, id);

-- Each server process reports the sockets that it holds.
create unlogged table show_viewer_counts (
  show_id uuid not null,
  process_id uuid not null,
  viewer_count integer not null,
  expires_at timestamptz not null,
  primary key (show_id, process_id)
);

create type auction_kind as enum ('lot', 'listing');
create type auction_status as enum ('queued', 'open', 'settling', 'sold', 'unsold');

-- An auction has the id of its lot or listing.
create table auctions (
  id uuid primary key,
  version integer not null default 1,
  kind auction_kind not null,
  status auction_status not null default 'queued',
  seller_id uuid not null references users,
  show_id uuid references shows,
  start_cents integer not null,
  has_anti_snipe boolean not null,
  ends_at timestamptz(3),
  current_cents integer,
  leader_id uuid references users,
  leader_max_cents integer,
  bid_count integer not null default 0
);
create index on auctions (show_id, status);
create index on auctions (seller_id, status);
create index on auctions (ends_at) where status = 'open';

-- 'manual' and 'automatic' rows are the public history. 'raise' (of a maximum) and 'pre_bid' rows are secret.
create type bid_kind as enum ('manual', 'automatic', 'raise', 'pre_bid');

create table bids (
  auction_id uuid not null references auctions on delete cascade,
  id uuid not null,
  sequence bigint generated always as identity,
  kind bid_kind not null,
  bidder_id uuid not null references users,
  amount_cents integer not null,
  max_cents integer,
  -- The response to the bid's request, returned again for a repeat. Null for an automatic bid.
  receipt jsonb,
  -- A void bid cannot win: its bidder was passed over, or a moderator intervened.
  is_void boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (auction_id, id)
);
create index on bids (bidder_id, auction_id);

create table lots (
  id uuid primary key references auctions,
  show_id uuid not null references shows,
  position integer not null,
  title text not null,
  photo_url text,
  duration_sec integer not null
);
create index on lots (show_id, position);

create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  show_id uuid not null references shows,
  user_id uuid not null references users,
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on chat_messages (show_id, created_at, id);
create index on chat_messages (user_id);
