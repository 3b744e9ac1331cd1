create table apple_identities (
  -- The `sub` claim of Apple's identity token.
  subject text primary key,
  user_id uuid not null references users,
  -- Kept only to be revoked when the account is deleted. It is unusable without the operator's private key.
  refresh_token text not null
);
create index on apple_identities (user_id);
