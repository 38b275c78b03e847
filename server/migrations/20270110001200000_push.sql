-- A token belongs to one sign-in on one device, and ends with it.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  platform text not null check (platform in ('android', 'ios')),
  push_token text not null unique
);
