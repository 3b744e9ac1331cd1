-- Workers claim the due jobs of each name separately.
create index on jobs (name, run_at);
drop index jobs_run_at_idx;
