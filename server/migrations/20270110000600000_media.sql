create table media (
  id uuid primary key,
  ecosystem_id uuid not null references ecosystems,
  uploader_type text not null check (uploader_type in ('user', 'bot')),
  uploader_id text not null,
  mime text not null,
  byte_count bigint not null,
  width integer,
  height integer,
  has_thumbnail boolean not null,
  created_at timestamptz not null
);
create index media_created_at_index on media (created_at);

-- Whoever can read the owner can download the media.
create table media_links (
  media_id uuid not null references media,
  owner_type text not null check (owner_type in ('conversation', 'card', 'run')),
  owner_id uuid not null,
  primary key (media_id, owner_type, owner_id)
);
