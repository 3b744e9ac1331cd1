create table jobs (
  id bigint generated always as identity primary key,
  name text not null,
  payload jsonb not null,
  -- Cleared when a worker claims the job, so that work queued meanwhile is not merged into a running job.
  deduplication_key text,
  -- While the job runs, this is the end of its lease.
  run_at timestamptz not null default now(),
  attempt_count integer not null default 0,
  last_error text
);
create index on jobs (run_at);
create unique index on jobs (name, deduplication_key) where deduplication_key is not null;

-- Unlogged: a database crash only resets the counters.
create unlogged table rate_limits (
  key_hash text primary key,
  hit_count integer not null,
  expires_at timestamptz not null
);
