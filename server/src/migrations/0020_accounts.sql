create type user_role as enum ('user', 'moderator');

create table users (
  id uuid primary key default gen_random_uuid(),
  handle text not null,
  email text constraint users_email_key unique check (email = lower(email)),
  email_confirmed_at timestamptz,
  password_hash text,
  avatar_url text,
  role user_role not null default 'user',
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz(3) not null default now()
);
create unique index users_handle_key on users (lower(handle));

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create type code_purpose as enum ('sign_in', 'confirm_email', 'reset_password');

create table email_codes (
  user_id uuid not null references users,
  purpose code_purpose not null,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);

-- Written by the orders feature; read with every user.
create table seller_ratings (
  user_id uuid primary key references users,
  rating_sum integer not null,
  rating_count integer not null
);

-- Written by the vip feature; read with every user. A user is VIP while expires_at is in the future.
create table vip_memberships (
  user_id uuid primary key references users,
  expires_at timestamptz not null
);
