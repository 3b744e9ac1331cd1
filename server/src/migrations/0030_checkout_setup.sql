create table addresses (
  user_id uuid primary key references users,
  name text not null,
  line1 text not null,
  line2 text,
  city text not null,
  region text not null,
  postal text not null,
  country text not null
);

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  processor_token text not null,
  brand text not null,
  last4 text not null,
  decline_reason text
);

create type payment_kind as enum ('charge', 'refund');
-- 'stuck': still unanswered, and too old to resend safely.
create type payment_status as enum ('pending', 'succeeded', 'declined', 'stuck');

create table payment_attempts (
  -- Also the idempotency key sent to the processor.
  id uuid primary key default gen_random_uuid(),
  kind payment_kind not null,
  status payment_status not null default 'pending',
  user_id uuid not null references users,
  amount_cents integer not null check (amount_cents > 0),
  -- The card of a charge. The token is cleared once the charge has an answer.
  payment_method_id uuid,
  processor_token text,
  -- Unique, so a charge is refunded at most once.
  refunded_charge_id uuid unique references payment_attempts,
  payment_ref text,
  decline_reason text,
  send_count integer not null default 0,
  created_at timestamptz(3) not null default now(),
  check ((kind = 'refund') = (refunded_charge_id is not null))
);
create index on payment_attempts (user_id);
create index on payment_attempts (created_at) where status in ('pending', 'stuck');
