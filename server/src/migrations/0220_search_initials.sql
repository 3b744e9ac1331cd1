-- Adds the lexemes that `formatInitialLexeme` defines to the stored search vectors.
create function pg_temp.add_initial_lexemes(search_vector tsvector) returns tsvector language sql as $$
  select search_vector || array_to_tsvector(array(
    select left(word, 1) || '_' from unnest(tsvector_to_array(search_vector)) as word where word !~ '^[0-9]'
  ))
$$;

update listings set search_vector = pg_temp.add_initial_lexemes(search_vector) where status = 'active';
update cards set search_vector = pg_temp.add_initial_lexemes(search_vector);
