create table photos (
  like synced_row including all,
  project_id uuid not null,
  report_id uuid,
  author_id uuid not null,
  file text not null,
  width integer not null,
  height integer not null,
  taken_at timestamptz not null,
  caption text not null,
  strokes jsonb not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, report_id) references reports initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on photos (company_id, project_id);
create index on photos (company_id, report_id);

create trigger freeze_signed after update or delete on photos
  for each row when (is_signed(old.company_id, old.report_id)) execute function keep_signed();
create trigger close_signed after insert or update on photos
  for each row when (is_signed(new.company_id, new.report_id)) execute function keep_signed();

create table attachments (
  like synced_row including all,
  project_id uuid not null,
  author_id uuid not null,
  file text not null,
  name text not null,
  size_bytes integer not null,
  added_at timestamptz not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on attachments (company_id, project_id);

-- The files that devices have uploaded, each for one field of one record.
create table media_files (
  company_id uuid not null,
  row_id uuid not null,
  entity text not null,
  field text not null,
  hash text not null,
  type text not null,
  stored_hash text not null,
  thumbnail_hash text,
  primary key (company_id, row_id, entity, field, hash)
);
