create table documents (
  like synced_row including all,
  kind text not null,
  status text not null,
  customer_id uuid not null,
  project_id uuid,
  earlier_ids jsonb not null,
  title text not null,
  intro text not null,
  notes text not null,
  supply_from date,
  supply_to date,
  term_days integer,
  discount_percent numeric,
  number text,
  issue_date date,
  due_date date,
  gross numeric,
  snapshot jsonb,
  pdf_hash text,
  xml_hash text,
  foreign key (company_id, customer_id) references customers initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on documents (company_id, customer_id);
create index on documents (company_id, project_id);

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
