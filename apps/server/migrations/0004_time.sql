create table time_entries (
  like synced_row including all,
  user_id uuid not null,
  project_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz,
  break_minutes integer not null,
  note text not null,
  kind text not null,
  status text not null,
  rejection_reason text not null,
  recorded_at timestamptz,
  entered_by uuid,
  revisions jsonb not null,
  break_started_at timestamptz,
  billed_on_line_id uuid,
  foreign key (company_id, user_id) references users initially deferred,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, billed_on_line_id) references document_lines initially deferred
);
create index on time_entries (company_id, project_id);
create index on time_entries (company_id, billed_on_line_id) where billed_on_line_id is not null;
create index on time_entries (company_id, user_id, seq, id);
create index on time_entries (company_id, user_id) where status = 'running';

create table time_corrections (
  like synced_row including all,
  entry_id uuid not null,
  user_id uuid not null,
  project_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz,
  break_minutes integer not null,
  note text not null,
  kind text not null,
  status text not null,
  foreign key (company_id, entry_id) references time_entries initially deferred,
  foreign key (company_id, user_id) references users initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on time_corrections (company_id, entry_id);
create index on time_corrections (company_id, project_id);

create table time_deletions (
  like synced_row including all,
  user_id uuid not null,
  project_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz,
  break_minutes integer not null,
  note text not null,
  kind text not null,
  status text not null,
  rejection_reason text not null,
  recorded_at timestamptz,
  entered_by uuid,
  revisions jsonb not null,
  removed_at timestamptz not null,
  removed_by uuid not null,
  foreign key (company_id, user_id) references users initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on time_deletions (company_id, project_id);
