create type giveaway_status as enum ('open', 'drawn', 'closed');
create type giveaway_eligibility as enum ('everyone', 'followers', 'buyers');

create table giveaways (
  id uuid primary key default gen_random_uuid(),
  show_id uuid not null references shows,
  host_id uuid not null references users,
  position integer not null,
  version integer not null default 1,
  prize text not null,
  eligibility giveaway_eligibility not null,
  status giveaway_status not null default 'open',
  entry_count integer not null default 0,
  -- Secret until the status is 'drawn'.
  seed text not null,
  seed_hash text not null,
  winner_id uuid references users,
  winning_entry_id uuid,
  ended_at timestamptz(3),
  unique (show_id, position),
  check ((status = 'drawn') = (winner_id is not null))
);
create unique index giveaways_one_open_per_show on giveaways (show_id) where status = 'open';

create table giveaway_entries (
  giveaway_id uuid not null references giveaways,
  user_id uuid not null references users,
  -- The entrant's device chooses id and random_value. They are all that the public draw list holds.
  id uuid not null,
  random_value uuid not null,
  primary key (giveaway_id, user_id),
  unique (giveaway_id, id)
);
