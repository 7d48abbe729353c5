create table notifications (
  like synced_row including all,
  user_id uuid not null,
  kind text not null,
  project_id uuid,
  subjects jsonb not null,
  made_at timestamptz not null,
  read boolean not null,
  foreign key (company_id, user_id) references users initially deferred,
  foreign key (company_id, project_id) references projects initially deferred
);
create index on notifications (company_id, user_id, seq, id);
create index on notifications (company_id, project_id);

create table push_subscriptions (
  session_id uuid primary key references sessions on delete cascade,
  address text not null unique,
  target jsonb not null,
  language text not null
);
