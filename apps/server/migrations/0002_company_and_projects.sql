-- Foreign keys are deferred because a commit writes its rows table by table.

create table companies (
  like synced_row including all,
  name text not null,
  trades jsonb not null,
  street text not null,
  postcode text not null,
  city text not null,
  country text not null,
  region text not null,
  time_zone text not null,
  language text not null,
  currency text not null,
  email text,
  phone text not null,
  website text not null,
  tax_scheme text not null,
  tax_number text not null,
  vat_id text,
  vat_percent numeric not null,
  hourly_rate numeric,
  bank_name text not null,
  iban text,
  bic text,
  legal_form text not null,
  registered_seat text not null,
  register_court text not null,
  register_number text not null,
  directors text not null,
  legal_footer text not null,
  payment_days integer not null,
  quote_valid_days integer not null,
  paper text not null,
  quote_prefix text not null,
  invoice_prefix text not null,
  progress_prefix text not null,
  final_prefix text not null,
  cancellation_prefix text not null,
  logo_hash text,
  mail_ready boolean not null
);

create table users (
  like synced_row including all,
  name text not null,
  email text,
  role text not null,
  active boolean not null,
  was_admin boolean not null
);

create table customers (
  like synced_row including all,
  kind text not null,
  name text not null,
  contact_name text not null,
  street text not null,
  postcode text not null,
  city text not null,
  country text not null,
  phone text not null,
  email text,
  language text,
  vat_id text,
  buyer_reference text not null,
  payment_days integer,
  channel text not null,
  notes text not null,
  archived boolean not null,
  number integer
);

create table projects (
  like synced_row including all,
  customer_id uuid not null,
  title text not null,
  site_address text not null,
  description text not null,
  status text not null,
  start_date date,
  end_date date,
  vob_rule boolean,
  foreign key (company_id, customer_id) references customers initially deferred
);
create index on projects (company_id, customer_id);

create table tasks (
  like synced_row including all,
  project_id uuid not null,
  title text not null,
  assignee_id uuid,
  due_date date,
  done boolean not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, assignee_id) references users initially deferred
);
create index on tasks (company_id, project_id);

create table assignments (
  like synced_row including all,
  project_id uuid not null,
  user_id uuid not null,
  date date not null,
  note text not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, user_id) references users initially deferred
);
create index on assignments (company_id, project_id);
