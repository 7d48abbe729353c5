create table acceptance_requests (
  like synced_row including all,
  project_id uuid not null,
  quote_id uuid not null,
  status text not null,
  valid_until date not null,
  offer jsonb not null,
  salt uuid,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, quote_id) references documents initially deferred
);
create index on acceptance_requests (company_id, project_id);
create index on acceptance_requests (company_id, quote_id);

create table acceptances (
  like synced_row including all,
  quote_id uuid not null,
  request_id uuid not null,
  caveat text,
  needs_attention boolean not null,
  foreign key (company_id, quote_id) references documents initially deferred
);
create index on acceptances (company_id, quote_id);
