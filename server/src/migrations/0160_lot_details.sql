alter table lots
  add card_id text,
  add grade text,
  -- The lot auctions a spot of a break, which alone may change, remove or repeat it.
  add is_spot boolean not null default false,
  -- The unsold lot has been run again or carried to another show, so it is not offered for carrying.
  add is_requeued boolean not null default false;
