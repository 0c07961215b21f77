import { noting } from './0002-follow-up.ts'

export const growth = `
alter table projects add has_waiting_list boolean not null default true, add presale_threshold int;

alter table units add queued boolean not null default false;

alter table sales
  add net_before_vat bigint not null default 0,
  add commission_percent numeric(4, 2),
  add commission_base text,
  add commission_paid_on date;

alter table users add last_lead_at timestamptz;

alter table contacts
  add anonymized_on date,
  add kept_until date,
  drop constraint contacts_reachable,
  add constraint contacts_reachable check (email is not null or phone is not null or anonymized_on is not null);
create index on contacts (org_id, kept_until) where kept_until is not null;

alter table contact_notes add kind text not null default 'note';
create index on contact_notes (org_id, contact_id) where kind in ('call', 'visit');

alter table notifications alter project_id drop not null;
alter table deadlines alter project_id drop not null, alter unit_id drop not null;

create index units_by_holder on units (project_id, hold, withheld, held_until, queued, org_id) include (id)
  where type not in ('parking', 'cellar');
create index units_to_count on units (org_id, type, hold, withheld, held_until, queued, project_id);

create table prospects (
  org_id uuid not null,
  contact_id uuid primary key,
  types text[] not null default '{}',
  lost_reason text,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade
);

create table wished_projects (
  org_id uuid not null,
  contact_id uuid not null,
  project_id uuid not null,
  primary key (contact_id, project_id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, project_id) references projects (org_id, id)
);

create table call_backs (
  id uuid primary key,
  org_id uuid not null,
  contact_id uuid not null,
  user_id uuid not null,
  due_on date not null,
  unique (contact_id, user_id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
${noting('call_backs', 'note_deal')}

create table consents (
  id uuid primary key,
  org_id uuid not null,
  contact_id uuid not null,
  channel text not null,
  given_on date not null,
  source text not null,
  ends_on date,
  withdrawn_on date,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade
);
create index on consents (contact_id);

create table waiting_entries (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  unit_id uuid not null,
  contact_id uuid not null,
  user_id uuid not null,
  position int not null,
  unique (unit_id, position),
  unique (contact_id, unit_id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on waiting_entries (user_id, id);

create table allotments (
  org_id uuid not null,
  unit_id uuid not null,
  partner_id uuid not null,
  ends_at timestamptz not null,
  primary key (unit_id, partner_id),
  foreign key (org_id, unit_id) references units (org_id, id) on delete cascade,
  foreign key (org_id, partner_id) references users (org_id, id)
);
create index on allotments (org_id, ends_at);

create table commission_rates (
  org_id uuid not null,
  project_id uuid not null,
  partner_id uuid not null,
  percent numeric(4, 2) not null,
  base text not null check (base in ('beforeVat', 'withVat')),
  primary key (project_id, partner_id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, partner_id) references users (org_id, id)
);

create table kit_files (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  foreign key (org_id, id) references files (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id)
);
create index on kit_files (project_id);

create table api_keys (
  id uuid primary key,
  org_id uuid not null,
  name text not null,
  scopes text[] not null,
  secret_hash text not null unique,
  ends_with text not null,
  by_user_id uuid not null,
  created_at timestamptz not null,
  foreign key (org_id, by_user_id) references users (org_id, id)
);

create table webhooks (
  id uuid primary key,
  org_id uuid not null references organizations,
  url text not null,
  events text[] not null,
  secret text not null,
  created_at timestamptz not null,
  unique (org_id, id)
);

create table deliveries (
  id uuid primary key,
  org_id uuid not null,
  webhook_id uuid not null,
  event text not null,
  data jsonb not null,
  status text not null check (status in ('queued', 'delivered', 'failed')),
  attempts int not null default 0,
  outcome jsonb,
  at timestamptz not null,
  foreign key (org_id, webhook_id) references webhooks (org_id, id) on delete cascade
);
create index on deliveries (webhook_id, id);
`
