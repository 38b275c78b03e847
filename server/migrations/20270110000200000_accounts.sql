create table users (
  id text primary key,
  display_name text not null,
  locale text not null default 'en',
  notification_settings jsonb not null default '{"warning": true, "info": true, "messages": true}',
  is_server_admin boolean not null default false,
  password_hash text,
  invite_code_hash text,
  invite_expires_at timestamptz,
  activated_at timestamptz,
  created_at timestamptz not null,
  check ((invite_code_hash is null) = (invite_expires_at is null))
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users on delete cascade,
  token_hash text not null unique,
  device_name text,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index sessions_user_id_index on sessions (user_id);

-- The columns and their order are those that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
