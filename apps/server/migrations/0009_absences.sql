create table absences (
  like synced_row including all,
  user_id uuid not null,
  type text not null,
  "from" date not null,
  "to" date not null,
  half_first_day boolean not null,
  half_last_day boolean not null,
  note text not null,
  certified boolean not null,
  in_lieu boolean not null,
  status text not null,
  rejection_reason text not null,
  foreign key (company_id, user_id) references users initially deferred
);
create index on absences (company_id, user_id, seq, id);

create table holidays (
  like synced_row including all,
  date date not null,
  name text not null,
  day_off text not null,
  source text not null,
  edited boolean not null
);

create table leave_entitlements (
  like synced_row including all,
  user_id uuid not null,
  year integer not null,
  days numeric not null,
  carried_days numeric,
  foreign key (company_id, user_id) references users initially deferred
);

create table work_schedules (
  like synced_row including all,
  user_id uuid not null,
  valid_from date not null,
  minutes jsonb not null,
  foreign key (company_id, user_id) references users initially deferred
);

create table overtime_adjustments (
  like synced_row including all,
  user_id uuid not null,
  kind text not null,
  date date not null,
  minutes integer not null,
  note text not null,
  foreign key (company_id, user_id) references users initially deferred
);
