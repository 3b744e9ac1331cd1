create type order_source as enum ('listing', 'lot', 'spot', 'prize');
-- Selects the SaleHandler that reserves and releases the item.
create type sale_kind as enum ('auction', 'buy_now', 'spot');
create type sale_status as enum ('waiting', 'charging', 'paid', 'failed');
create type sale_failure_code as enum (
  'payment_declined', 'checkout_setup_required', 'total_changed', 'item_unavailable', 'expired', 'not_allowed'
);

-- One buyer's attempt to pay for one item. A paid sale becomes the order with the same id.
create table sales (
  id uuid primary key,
  kind sale_kind not null,
  status sale_status not null default 'waiting',
  source_type order_source not null,
  source_id uuid not null,
  buyer_id uuid not null references users,
  seller_id uuid not null references users,
  show_id uuid references shows,
  title text not null,
  photo_url text,
  card_id text,
  grade text,
  item_cents integer not null,
  first_item_shipping_cents integer not null,
  further_item_shipping_cents integer not null,
  -- The total that the buyer confirmed. Any other total fails the sale.
  expected_total_cents integer,
  -- No charge starts after this time.
  expires_at timestamptz,
  -- Set when the charge starts. The address is cleared when the sale finishes.
  address jsonb,
  shipping_cents integer not null default 0,
  tax_cents integer not null default 0,
  charge_id uuid unique references payment_attempts,
  failure_code sale_failure_code,
  failure_message text,
  -- The end of a process's lease, or the time of the next retry.
  next_attempt_at timestamptz not null,
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on sales (next_attempt_at) where status in ('waiting', 'charging');
create index on sales (buyer_id, show_id);
create index on sales (source_id);
create unique index sales_one_charge_per_parcel on sales (buyer_id, show_id) where status = 'charging';

create table parcels (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users,
  seller_id uuid not null references users,
  show_id uuid references shows,
  -- A copy taken at the sale.
  address jsonb,
  carrier text,
  tracking text,
  shipped_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on parcels (buyer_id, show_id);
create index on parcels (seller_id, created_at, id);

create type order_status as enum ('paid', 'shipped', 'delivered', 'cancelled', 'refunded');

create table orders (
  id uuid primary key,
  status order_status not null default 'paid',
  source_type order_source not null,
  source_id uuid not null,
  buyer_id uuid not null references users,
  seller_id uuid not null references users,
  show_id uuid references shows,
  parcel_id uuid not null references parcels,
  title text not null,
  photo_url text,
  card_id text,
  grade text,
  item_cents integer not null,
  shipping_cents integer not null,
  tax_cents integer not null,
  total_cents integer not null generated always as (item_cents + shipping_cents + tax_cents) stored,
  -- Null for a $0 order.
  charge_id uuid unique references payment_attempts,
  payment_ref text,
  created_at timestamptz(3) not null default now()
);
create index on orders (buyer_id, created_at, id);
create index on orders (seller_id, created_at, id);
create index on orders (show_id);
create index on orders (parcel_id);
create index on orders (source_id);
