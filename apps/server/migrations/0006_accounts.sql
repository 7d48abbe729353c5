create table invitations (
  like synced_row including all,
  email text not null,
  name text not null,
  role text not null,
  inviter_id uuid not null,
  expires_at timestamptz not null
);
create index on invitations (email);

-- The tables from here on never leave the server.

create table invitation_tokens (
  token_hash text primary key,
  company_id uuid not null,
  invitation_id uuid not null,
  foreign key (company_id, invitation_id) references invitations initially deferred
);

create table credentials (
  email text primary key,
  company_id uuid not null,
  user_id uuid not null,
  password_hash text not null,
  password_set_at timestamptz not null,
  unique (company_id, user_id),
  foreign key (company_id, user_id) references users initially deferred
);

create table sessions (
  id uuid primary key,
  company_id uuid not null,
  user_id uuid not null,
  generation integer not null,
  expires_at timestamptz not null,
  foreign key (company_id, user_id) references users initially deferred
);
create index on sessions (company_id, user_id);

create table sign_in_codes (
  email text primary key,
  company_id uuid not null,
  code_hash text not null,
  attempts integer not null,
  expires_at timestamptz not null
);

create table mail_servers (
  company_id uuid primary key,
  host text not null,
  port integer not null,
  security text not null,
  username text not null,
  sealed_password text not null,
  from_address text not null
);

-- The last number drawn. A counter that never restarts has the year 0.
create table counters (
  company_id uuid not null,
  name text not null,
  year integer not null,
  value integer not null,
  primary key (company_id, name, year)
);
