create table photos (
  url text primary key,
  user_id uuid not null references users,
  created_at timestamptz(3) not null default now()
);
create index on photos (user_id);
