create type moderation_target_type as enum ('listing', 'message', 'show', 'user', 'order', 'payment');
create type report_reason as enum ('scam', 'counterfeit', 'harassment', 'offensive', 'spam', 'other');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_type moderation_target_type not null,
  target_id uuid not null,
  -- The target's seller, author or host.
  target_user_id uuid not null references users,
  reason report_reason not null,
  details text not null,
  is_open boolean not null default true,
  created_at timestamptz(3) not null default now()
);
create unique index on reports (target_id, target_type, reporter_id) where is_open;
create index on reports (created_at, id) where is_open;
create index on reports (reporter_id);
create index on reports (target_user_id);

create type moderation_action as enum (
  'remove_listing', 'hide_message', 'suspend_user', 'restore_user', 'refund_order', 'resolve_refund', 'dismiss_report'
);

create table moderation_log_entries (
  id uuid primary key default gen_random_uuid(),
  moderator_id uuid not null references users,
  action moderation_action not null,
  target_type moderation_target_type not null,
  target_id uuid not null,
  target_user_id uuid not null references users,
  reason text not null,
  created_at timestamptz(3) not null default now()
);
create index on moderation_log_entries (created_at, id);
create index on moderation_log_entries (target_id);

create type assigned_show_role as enum ('moderator', 'muted', 'removed');

-- The host and ordinary viewers have no row.
create table show_roles (
  show_id uuid not null references shows,
  user_id uuid not null references users,
  role assigned_show_role not null,
  created_at timestamptz(3) not null default now(),
  primary key (show_id, user_id)
);
create index on show_roles (user_id);

create index on chat_messages (show_id, created_at) where hidden;
create index on payment_attempts (created_at) where kind = 'refund' and status = 'declined';
