create type vip_product_id as enum ('vip_monthly', 'vip_yearly');

-- One row per billing period, in the version that Apple signed last.
create table store_transactions (
  transaction_id text primary key,
  original_transaction_id text not null,
  user_id uuid not null references users,
  product_id vip_product_id not null,
  purchased_at timestamptz not null,
  expires_at timestamptz not null,
  is_revoked boolean not null,
  signed_at timestamptz not null,
  -- The end of the 24-hour grant. Null once the signing certificates have passed the online check.
  provisional_until timestamptz(3)
);
create index on store_transactions (original_transaction_id);
create index on store_transactions (user_id);

-- One row per subscription: the renewal info that Apple signed last.
create table store_renewals (
  original_transaction_id text primary key,
  will_renew boolean not null,
  grace_period_ends_at timestamptz,
  signed_at timestamptz not null
);

create index on vip_memberships (expires_at);
