-- One row per company. Every write increments it first, and so holds its lock until it commits.
create table sync_counters (
  company_id uuid primary key,
  seq bigint not null
);

-- The nonce tells a commit from one that got the same seq after a restore.
create table sync_commits (
  company_id uuid not null,
  seq bigint not null,
  nonce uuid not null default gen_random_uuid(),
  primary key (company_id, seq)
);

-- Makes each operation apply once, and is the audit log.
create table sync_receipts (
  company_id uuid not null,
  user_id uuid not null,
  operation_id uuid not null,
  seq bigint not null,
  received_at timestamptz not null,
  operation text not null,
  outcome jsonb not null,
  primary key (company_id, user_id, operation_id)
);

-- The projects and customers that a user has, or once had. Derived from the rows that grant them.
create table sync_access (
  company_id uuid not null,
  user_id uuid not null,
  scope_id uuid not null,
  active boolean not null,
  seq bigint not null,
  primary key (company_id, user_id, scope_id)
);
create index on sync_access (company_id, user_id, seq);
create index on sync_access (company_id, scope_id);

-- Holds no rows: each synced table copies these columns and indexes.
create table synced_row (
  company_id uuid not null,
  id uuid not null,
  seq bigint not null,
  deleted_at timestamptz,
  edits jsonb not null default '{}',
  primary key (company_id, id)
);
create index on synced_row (company_id, seq, id);
