create table alerts (
  id uuid primary key default gen_random_uuid(),
  -- Identifies the event, so that a repeat of it adds no second inbox entry.
  event_key text not null unique,
  -- The host or seller who caused the alert. Null for an alert about the recipient's own bid or order.
  sender_id uuid references users,
  title text not null,
  body text not null,
  data jsonb not null,
  created_at timestamptz(3) not null default now()
);
create index on alerts (created_at);
create index on alerts (sender_id);

create table inbox_entries (
  alert_id uuid not null references alerts on delete cascade,
  -- No foreign key: its check would lock one row of users per recipient.
  user_id uuid not null,
  is_read boolean not null default false,
  created_at timestamptz(3) not null default now(),
  primary key (alert_id, user_id)
);
create index on inbox_entries (user_id, created_at, alert_id) include (is_read);

create type alert_topic as enum ('breaker_live', 'key_listing', 'outbid', 'order');

create table muted_alert_topics (
  user_id uuid not null references users,
  topic alert_topic not null,
  primary key (user_id, topic)
);

create table alert_rules (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  sequence bigint generated always as identity,
  keyword text,
  -- Sorted, and empty without a keyword.
  keyword_tokens text[] not null,
  category category,
  card_id text collate "C",
  enabled boolean not null default true,
  check (cardinality(keyword_tokens) > 0 or category is not null or card_id is not null)
);
create index on alert_rules (user_id, sequence);
create index on alert_rules (card_id) where card_id is not null;
create index on alert_rules using gin (keyword_tokens) where card_id is null;

create type device_platform as enum ('ios', 'android', 'web');

-- A token is deleted with its session: at sign-out, password reset, suspension and expiry.
create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform device_platform not null
);

-- Written in the bid's transaction, so it has no foreign keys to check.
create table outbid_throttles (
  auction_id uuid not null,
  user_id uuid not null,
  -- The user has been outbid since the last alert.
  is_pending boolean not null default true,
  next_alert_at timestamptz not null default now(),
  primary key (auction_id, user_id)
);
