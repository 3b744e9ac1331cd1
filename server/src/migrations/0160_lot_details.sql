alter table lots
  add card_id text,
  add grade text,
  -- The lot auctions a spot of a break, which alone may change, remove or repeat it.
  add is_spot boolean not null default false,
  -- The lot that this one repeats, by "Run again" or by carrying. Unique, so one item is never queued twice.
  add source_lot_id uuid unique references lots on delete set null,
  -- The client's id of the request that added the lot. A repeat of that request adds nothing.
  add request_id uuid;

create index on sales (show_id, created_at, id) where show_id is not null;
