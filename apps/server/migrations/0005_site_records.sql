create table reports (
  like synced_row including all,
  project_id uuid not null,
  author_id uuid not null,
  recorded_at timestamptz not null,
  status text not null,
  text text not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on reports (company_id, project_id);

create table report_items (
  like synced_row including all,
  report_id uuid not null,
  project_id uuid not null,
  sort_key text not null,
  description text not null,
  quantity numeric,
  unit text not null,
  foreign key (company_id, report_id) references reports initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on report_items (company_id, report_id);
create index on report_items (company_id, project_id);

create table signatures (
  like synced_row including all,
  project_id uuid not null,
  purpose text not null,
  subject_id uuid not null,
  content_hash text not null,
  signer_name text not null,
  image_hash text not null,
  signed_at timestamptz not null,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on signatures (company_id, project_id);
