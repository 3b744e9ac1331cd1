-- For account deletion.
create index on sales (seller_id);
create index on giveaways (host_id);
create index on moderation_log_entries (moderator_id);
create index alerts_subject_ids on alerts (split_part(event_key, ':', 2));

create index on shows (ended_at) where status = 'ended';
