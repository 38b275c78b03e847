-- Lowercase words without accents, separated by single spaces. The app's `foldText` applies the same rule.
create function fold_search_text(value text) returns text
language sql immutable parallel safe
return btrim(regexp_replace(
  replace(translate(lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g')), 'øłđı', 'oldi'), 'ß', 'ss'),
  '[^[:alnum:]]+', ' ', 'g'
));

create function to_search_vector(value text) returns tsvector
language sql immutable parallel safe
return to_tsvector('simple', fold_search_text(value));

-- Every term must match the start of a word. The parts of a term such as "Press-07" must be adjacent.
-- Returns null if `value` holds no letter or digit.
create function to_search_query(value text) returns tsquery
language sql immutable parallel safe
return (
  select to_tsquery('simple', string_agg(replace(words, ' ', ':* <-> ') || ':*', ' & '))
  from regexp_split_to_table(value, '\s+') as term, fold_search_text(term) as words
  where words <> ''
);

alter table messages add column search_vector tsvector not null
generated always as (to_search_vector(body || ' ' || coalesce(card_title, ''))) stored;

create index messages_search_vector_index on messages using gin (search_vector);
create index messages_recency_index on messages (created_at, id);
