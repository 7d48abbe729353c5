create table reports (
  like synced_row including all,
  project_id uuid not null,
  author_id uuid not null,
  recorded_at timestamptz not null,
  status text not null,
  date date not null,
  text text not null,
  hours numeric,
  extra_work boolean not null,
  signature_id uuid,
  archived boolean not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on reports (company_id, project_id);

create table report_items (
  like synced_row including all,
  report_id uuid not null,
  project_id uuid not null,
  author_id uuid not null,
  sort_key text not null,
  description text not null,
  quantity numeric,
  unit text not null,
  foreign key (company_id, report_id) references reports initially deferred,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on report_items (company_id, report_id);
create index on report_items (company_id, project_id);

create table report_recordings (
  like synced_row including all,
  report_id uuid not null,
  project_id uuid not null,
  author_id uuid not null,
  audio text not null,
  duration_ms integer not null,
  foreign key (company_id, report_id) references reports initially deferred,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create index on report_recordings (company_id, report_id);
create index on report_recordings (company_id, project_id);

create table signatures (
  like synced_row including all,
  project_id uuid not null,
  purpose text not null,
  subject_id uuid not null,
  shown jsonb not null,
  content_hash text not null,
  signer_name text not null,
  image text not null,
  signed_at timestamptz not null,
  witness_id uuid not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, witness_id) references users initially deferred
);
create index on signatures (company_id, project_id);
create index on signatures (company_id, subject_id);

-- `seq` may move on, as it does when a row's file arrives.
create function keep_signed() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and to_jsonb(new) - '{seq,edits}'::text[] = to_jsonb(old) - '{seq,edits}'::text[] then
    return null;
  end if;
  raise exception 'A signature and what it signs cannot be changed (% on %)', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create trigger freeze_signed after update or delete on signatures for each row execute function keep_signed();
create trigger keep_all before truncate on signatures execute function keep_signed();

create trigger freeze_signed after update or delete on reports
  for each row when (old.signature_id is not null) execute function keep_signed();

create function is_signed(company uuid, report uuid) returns boolean language sql stable
  return exists (
    select from signatures where company_id = company and subject_id = report and purpose = 'report_acceptance'
  );

create trigger freeze_signed after update or delete on report_items
  for each row when (is_signed(old.company_id, old.report_id)) execute function keep_signed();
create trigger close_signed after insert or update on report_items
  for each row when (is_signed(new.company_id, new.report_id)) execute function keep_signed();

create table deliveries (
  like synced_row including all,
  document_id uuid,
  report_id uuid,
  signature_id uuid,
  content_hash text,
  recipient text not null,
  requested_at timestamptz not null,
  state text not null,
  cause text,
  answer text not null,
  attempts integer not null,
  attempted_at timestamptz,
  in_flight boolean not null,
  foreign key (company_id, document_id) references documents initially deferred,
  foreign key (company_id, report_id) references reports initially deferred,
  foreign key (company_id, signature_id) references signatures initially deferred,
  constraint of_one_thing check (num_nonnulls(document_id, report_id, signature_id) = 1)
);
create index on deliveries (company_id, document_id);
create index on deliveries (company_id, report_id);
create index on deliveries (company_id, signature_id);
create index on deliveries (company_id, state);
