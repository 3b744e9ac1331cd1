create table collection_imports (
  id uuid primary key,
  user_id uuid not null references users,
  file_name text,
  total_quantity integer not null,
  created_at timestamptz(3) not null default now()
);
create index on collection_imports (user_id, created_at, id);

create table collection_items (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  card_id text collate "C" references cards,
  -- On a linked item, null in these five columns means the card's own value.
  custom_title text,
  set text,
  year text,
  number text,
  finish text,
  condition text,
  language text,
  notes text,
  quantity integer not null check (quantity between 1 and 999),
  grade text,
  -- Per copy.
  cost_cents integer check (cost_cents >= 0),
  order_id uuid references orders,
  import_id uuid references collection_imports on delete cascade,
  created_at timestamptz(3) not null default now(),
  check (card_id is not null or custom_title is not null)
);
create index on collection_items (user_id, created_at, id);
create index on collection_items (card_id) where card_id is not null;
create index on collection_items (import_id) where import_id is not null;
create unique index on collection_items (order_id) where order_id is not null;

-- The ids of applied edits, so that an edit that is sent again cannot undo a later one.
create table collection_edits (
  user_id uuid not null references users,
  id uuid not null,
  applied_at timestamptz not null default now(),
  primary key (user_id, id)
);
create index on collection_edits (applied_at);
