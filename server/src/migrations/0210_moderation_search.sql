-- The moderators' search lists each kind of target newest first.
create index on users (created_at, id);
create index on listings (created_at, id);
create index on shows (scheduled_at, id);
create index on chat_messages (created_at, id);
create index on orders (created_at, id);
create index on payment_attempts (created_at, id);

create extension if not exists pg_trgm;
create index on users using gin (handle gin_trgm_ops, email gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on listings using gin (title gin_trgm_ops, grade gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on orders using gin (title gin_trgm_ops) with (gin_pending_list_limit = 256);
-- An insert only appends to the pending list. A sweep merges that list into the index.
create index chat_messages_text_trigrams on chat_messages using gin (text gin_trgm_ops);
