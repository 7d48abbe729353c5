create table chat_messages (
  like synced_row including all,
  project_id uuid not null,
  author_id uuid not null,
  text text not null,
  photo_ids jsonb not null,
  written_at timestamptz not null,
  number integer,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, author_id) references users initially deferred
);
create unique index on chat_messages (company_id, project_id, number);

create table chat_channels (
  like synced_row including all,
  last_number integer not null
);

create table chat_read_marks (
  like synced_row including all,
  project_id uuid not null,
  user_id uuid not null,
  number integer not null,
  own_after integer not null,
  foreign key (company_id, project_id) references projects initially deferred,
  foreign key (company_id, user_id) references users initially deferred
);
create index on chat_read_marks (company_id, project_id, user_id);
