import { noting } from './0002-follow-up.ts'

export const works = `
alter table projects
  add call_due_days int not null default 15,
  add late_interest_percent numeric(4, 2),
  add works_accepted_on date;

alter table sales add handover_on date, add escrowed bigint not null default 0;

alter table outbox add file_id uuid, add foreign key (org_id, file_id) references files (org_id, id);

create table bank_accounts (
  org_id uuid not null,
  project_id uuid primary key,
  iban text not null,
  holder text not null,
  changed_at timestamptz,
  foreign key (org_id, project_id) references projects (org_id, id)
);

create table attachments (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  sale_id uuid,
  shown_with_id uuid,
  foreign key (org_id, id) references files (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id)
);
create index on attachments (shown_with_id);

create table stages (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  name text not null,
  milestone text,
  cumulative_percent numeric(5, 2) not null,
  current boolean not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id)
);
create index on stages (project_id);

create table sale_stages (
  org_id uuid not null,
  sale_id uuid not null,
  stage_id uuid not null,
  name text not null,
  milestone text,
  cumulative_percent numeric(5, 2) not null,
  primary key (sale_id, stage_id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, stage_id) references stages (org_id, id)
);
create index on sale_stages (stage_id);

create table reaches (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  stage_id uuid not null,
  building text,
  reached_on date not null,
  certificate_id uuid,
  withdrawal_reason text,
  at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, stage_id) references stages (org_id, id),
  foreign key (org_id, certificate_id) references files (org_id, id)
);
create index on reaches (project_id);
create unique index on reaches (stage_id, building) nulls not distinct where withdrawal_reason is null;

create table fund_calls (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  sale_id uuid not null,
  stage_id uuid not null,
  reach_id uuid,
  number int not null,
  stage_name text not null,
  cumulative_percent numeric(5, 2) not null,
  amount bigint not null check (amount > 0),
  issued_on date not null,
  due_on date,
  letter_pending boolean not null,
  document_id uuid,
  voided boolean not null default false,
  by_user_id uuid not null,
  unique (project_id, number),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, stage_id) references stages (org_id, id),
  foreign key (org_id, reach_id) references reaches (org_id, id),
  foreign key (org_id, document_id) references documents (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create unique index fund_calls_once on fund_calls (sale_id, stage_id) where not voided;
create index on fund_calls (sale_id);
create index on fund_calls (reach_id);
create index on fund_calls (id) where letter_pending;

create table payments (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  amount bigint not null,
  paid_on date not null,
  reference text,
  reverses_id uuid constraint payments_reversed_once unique,
  by_user_id uuid not null,
  at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, reverses_id) references payments (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id),
  check ((amount > 0) = (reverses_id is null))
);
create index on payments (sale_id);

create table posts (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  text text not null,
  from_quarter text,
  to_quarter text,
  by_user_id uuid not null,
  at timestamptz not null,
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on posts (project_id, at, id);

create table slots (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  building text,
  day date not null,
  time text not null,
  minutes int not null,
  sale_id uuid unique,
  unique nulls not distinct (project_id, day, time, building),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id)
);

create table snags (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  sale_id uuid not null,
  room text not null,
  text text not null,
  trade text not null,
  status text not null check (status in ('open', 'fixed', 'accepted')),
  comment text,
  reported_on date not null,
  status_on date not null,
  by_user_id uuid not null,
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on snags (sale_id);
create index on snags (project_id, trade, id);

${['fund_calls', 'payments', 'snags'].map((table) => noting(table, 'note_sale')).join('\n')}
`
