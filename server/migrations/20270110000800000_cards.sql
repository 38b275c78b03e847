create table card_templates (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  key text not null,
  name text not null,
  fields json not null,
  actions json not null,
  stale_after_seconds integer not null,
  revision integer not null default 1,
  updated_at timestamptz not null,
  constraint card_templates_key_key unique (ecosystem_id, key)
);

create table cards (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  bot_id uuid references bots,
  key text,
  run_id uuid unique,
  template_id uuid references card_templates on delete set null,
  title text not null,
  asset text,
  fields json not null default '[]',
  -- The current value and the alarm rule states of each field, so that a request updates one row.
  field_states json not null default '[]',
  actions json not null default '[]',
  media json,
  stale_after_seconds integer not null,
  revision integer not null default 0,
  updated_at timestamptz not null,
  -- When `card:update` was last published, by any server process.
  published_at timestamptz,
  -- The revision that clients were last told of. The card's message announces the first one.
  published_revision integer not null default 1,
  unique (bot_id, key),
  check ((bot_id is null) = (key is null)),
  check ((bot_id is null) = (run_id is not null))
) with (fillfactor = 50, toast_tuple_target = 8160);
create index cards_template_id_index on cards (template_id) where template_id is not null;

alter table messages add foreign key (card_id) references cards;

-- Every numeric reading, as parallel arrays: one row per request and five-minute bucket.
create table reading_batches (
  card_id uuid not null,
  bucket_start timestamptz not null,
  field_keys text[] not null,
  recorded_times timestamptz[] not null,
  reading_values double precision[] not null
) with (toast_tuple_target = 8160);
create index reading_batches_card_id_index on reading_batches (card_id, bucket_start);
-- An expression that only retention uses. On the plain column, a generic plan for a chart can pick this index
-- and read the rows of every card.
create index reading_batches_retention_index on reading_batches ((bucket_start at time zone 'UTC'));

-- A chart reads a number of these rows that depends on its time range, not on the rate of readings.
create table reading_rollups (
  card_id uuid not null,
  field_key text collate "C" not null,
  resolution_seconds integer not null,
  bucket_start timestamptz not null,
  min_value double precision not null,
  max_value double precision not null,
  value_sum double precision not null,
  reading_count integer not null,
  primary key (card_id, field_key, resolution_seconds, bucket_start)
) with (fillfactor = 85);
create index reading_rollups_retention_index on reading_rollups ((bucket_start at time zone 'UTC'));
