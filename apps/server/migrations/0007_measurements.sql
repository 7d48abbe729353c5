create table measurements (
  like synced_row including all,
  project_id uuid not null,
  author_id uuid not null,
  recorded_at timestamptz not null,
  status text not null,
  title text not null,
  vob_rule boolean,
  archived boolean not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on measurements (company_id, project_id);

create table measurement_rows (
  like synced_row including all,
  measurement_id uuid not null,
  project_id uuid not null,
  rank integer not null,
  description text not null,
  unit text not null,
  position text not null,
  formula text not null,
  surface text not null,
  openings jsonb not null,
  foreign key (company_id, measurement_id) references measurements initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on measurement_rows (company_id, measurement_id);
create index on measurement_rows (company_id, project_id);
