create table spending_limits (
  user_id uuid not null references users,
  show_id uuid not null references shows,
  limit_cents integer not null check (limit_cents > 0),
  -- The rate at the user's address, or 0 without one. Stored so that a bid never waits for the tax service.
  tax_rate double precision not null,
  primary key (user_id, show_id)
);
