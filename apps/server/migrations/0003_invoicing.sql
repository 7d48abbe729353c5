create table documents (
  like synced_row including all,
  kind text not null,
  status text not null,
  customer_id uuid not null,
  project_id uuid,
  title text not null,
  intro text not null,
  notes text not null,
  supply_from date,
  supply_to date,
  term_days integer,
  discount_percent numeric,
  quote_id uuid,
  earlier_ids jsonb not null,
  content_hash text,
  number text,
  serial integer,
  issue_date date,
  due_date date,
  gross numeric,
  snapshot jsonb,
  pdf_hash text,
  xml_hash text,
  foreign key (company_id, customer_id) references customers initially deferred,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, quote_id) references documents initially deferred,
  unique (company_id, number),
  constraint draft_or_wholly_issued check (
    status <> 'issuing'
    and num_nonnulls(content_hash, number, serial, issue_date, due_date, gross, snapshot, pdf_hash)
      = case status when 'draft' then 0 else 8 end
  )
);
create index on documents (company_id, customer_id);
create index on documents (company_id, project_id);
create index on documents (company_id, quote_id) where quote_id is not null;

create table document_lines (
  like synced_row including all,
  document_id uuid not null,
  kind text not null,
  sort_key text not null,
  position text not null,
  description text not null,
  quantity numeric,
  unit text not null,
  price numeric,
  price_per numeric not null,
  discount_percent numeric,
  tax_category text not null,
  tax_percent numeric not null,
  labour_percent numeric,
  cost numeric,
  source text,
  source_id uuid,
  foreign key (company_id, document_id) references documents initially deferred
);
create index on document_lines (company_id, document_id);

create table settlements (
  like synced_row including all,
  document_id uuid not null,
  kind text not null,
  amount numeric not null,
  date date not null,
  note text not null,
  reverses_id uuid,
  foreign key (company_id, document_id) references documents initially deferred,
  foreign key (company_id, reverses_id) references settlements initially deferred,
  unique (company_id, reverses_id)
);
create index on settlements (company_id, document_id);

-- Issued documents and their settlements must stay as they are (GoBD), whatever the code above them does.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'An issued document, its lines and its settlements cannot be changed (% on %)', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create trigger keep_issued before delete on documents
  for each row when (old.number is not null) execute function refuse_change();

-- Names what may change, so that a column added later is frozen too.
create trigger freeze_issued before update on documents
  for each row when (
    old.number is not null and (
      to_jsonb(new) - '{seq,edits,status}'::text[] <> to_jsonb(old) - '{seq,edits,status}'::text[]
      or (new.status <> old.status and old.kind <> 'quote')
    )
  ) execute function refuse_change();

create function is_issued(company uuid, document uuid) returns boolean language sql stable
  return exists (select from documents where company_id = company and id = document and number is not null);

create trigger freeze_issued before update or delete on document_lines
  for each row when (is_issued(old.company_id, old.document_id)) execute function refuse_change();
create trigger close_issued before insert or update on document_lines
  for each row when (is_issued(new.company_id, new.document_id)) execute function refuse_change();

create trigger append_only before update or delete on settlements for each row execute function refuse_change();

-- Documents cannot be truncated without their lines.
create trigger keep_all before truncate on document_lines execute function refuse_change();
create trigger keep_all before truncate on settlements execute function refuse_change();

-- The kinds of document whose next number an admin has not confirmed since the server lost history.
create table unconfirmed_numbers (
  company_id uuid not null,
  kind text not null,
  primary key (company_id, kind)
);
