create type order_cancellation as enum ('requested', 'declined');

alter table orders
  -- The buyer's request to cancel. Null unless the order is paid.
  add column cancellation order_cancellation,
  add column rating smallint check (rating between 1 and 5);

create index orders_in_transit on orders (parcel_id) where status = 'shipped';
create index parcels_unshipped on parcels (seller_id, created_at, id) where shipped_at is null;

create type order_action as enum (
  'ship', 'correct_tracking', 'deliver', 'rate',
  'request_cancellation', 'accept_cancellation', 'decline_cancellation', 'refund'
);
create type order_actor as enum ('buyer', 'seller', 'moderator', 'system');

create table order_timeline_entries (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  action order_action not null,
  actor order_actor not null,
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on order_timeline_entries (order_id, id);
