-- Every word that was ever indexed, per searchable table. It expands prefixes and corrects typos.
create table search_words (
  scope text collate "C" not null,
  word text collate "C" not null,
  primary key (scope, word)
);
