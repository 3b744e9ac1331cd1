-- Copies that are promised in accepted trades. Written by the collection feature.
alter table collection_items
  add column reserved_quantity integer not null default 0,
  add check (reserved_quantity between 0 and quantity);

create table collection_shares (
  user_id uuid primary key references users,
  slug text not null unique,
  active boolean not null,
  is_on_profile boolean not null default false
);

create type trade_status as enum ('pending', 'accepted', 'declined', 'withdrawn', 'cancelled', 'completed');
create type trade_withdrawal_reason as enum ('item_unavailable', 'vip_ended', 'user_unavailable');

create table trade_offers (
  id uuid primary key,
  from_id uuid not null references users,
  to_id uuid not null references users,
  message text,
  status trade_status not null default 'pending',
  -- Null when the sender withdrew the offer.
  withdrawal_reason trade_withdrawal_reason,
  has_sender_received boolean not null default false,
  has_recipient_received boolean not null default false,
  -- Set by the first confirmation of receipt: when the trade completes without the second.
  completes_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check (from_id <> to_id)
);
create index on trade_offers (from_id, created_at, id);
create index on trade_offers (to_id, created_at, id);
create index on trade_offers (created_at) where status = 'pending';
create index on trade_offers (completes_at) where status = 'accepted';

-- One copy of an item, with its description when the offer was made.
create table trade_items (
  trade_id uuid not null references trade_offers on delete cascade,
  -- No foreign key: a trade outlives the collection items that it names.
  item_id uuid not null,
  owner_id uuid not null references users,
  sort_index integer not null,
  card_id text collate "C" references cards,
  custom_title text,
  set text,
  year text,
  number text,
  finish text,
  condition text,
  language text,
  grade text,
  primary key (trade_id, item_id)
);
