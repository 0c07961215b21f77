// Foreign keys carry org_id, so no row can refer to another organization's. No column defaults to the
// database's clock: all time comes from the process.
export const model = `
create extension if not exists pg_trgm;

create table secrets (name text primary key, value text not null);

create table setup_codes (code_hash text primary key, expires_at timestamptz not null);

create table attempts (key_hash text primary key, count int not null, expires_at timestamptz not null);

create table organizations (
  id uuid primary key,
  name text not null,
  option_days int not null default 7 check (option_days > 0),
  registration_days int not null default 90 check (registration_days > 0),
  time_zone text not null,
  language text not null check (language in ('fr', 'en')),
  legal_rules text not null check (legal_rules in ('france', 'none')),
  version int not null default 1,
  created_at timestamptz not null
);

create table users (
  id uuid primary key,
  org_id uuid not null references organizations,
  role text not null check (role in ('admin', 'staff', 'partner', 'client')),
  name text not null,
  email text not null,
  password_hash text,
  active boolean not null default true,
  option_quota int check (option_quota >= 0),
  all_projects boolean not null,
  push_enabled boolean not null default true,
  language text check (language in ('fr', 'en')),
  version int not null default 1,
  created_at timestamptz not null,
  unique (org_id, id),
  constraint users_email_key unique (email, org_id),
  check (role = 'staff' or all_projects = (role = 'admin'))
);
create index on users (org_id, role);

create table sessions (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  refresh_token_hash text not null unique,
  browser boolean not null,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sessions (user_id);

create table devices (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  session_id uuid not null unique references sessions on delete cascade,
  token text not null unique,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on devices (user_id);

create table password_resets (
  code_hash text primary key,
  org_id uuid not null,
  user_id uuid not null,
  expires_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on password_resets (user_id);

create table idempotency_keys (
  org_id uuid not null,
  user_id uuid not null,
  route text not null,
  key text not null,
  request_hash text not null,
  record_id uuid not null,
  expires_at timestamptz not null,
  primary key (user_id, route, key),
  foreign key (org_id, user_id) references users (org_id, id)
);

create table contacts (
  id uuid primary key,
  org_id uuid not null,
  owner_id uuid not null,
  first_name text not null default '',
  last_name text not null default '',
  company_name text,
  siren text,
  signatory text,
  email text,
  phone text,
  address text,
  postcode text,
  city text,
  budget bigint check (budget >= 0),
  birth_date date,
  birth_place text,
  marital_status text,
  language text check (language in ('fr', 'en')),
  source text,
  sort_name text collate "C" not null,
  search_text text not null,
  version int not null default 1,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, owner_id) references users (org_id, id),
  check (first_name <> '' or last_name <> '' or company_name is not null),
  constraint contacts_reachable check (email is not null or phone is not null)
) with (fillfactor = 90);
create index on contacts (org_id, sort_name, id);
create index on contacts (org_id, created_at, id);
create index on contacts (owner_id, sort_name, id) include (org_id);
create index on contacts (owner_id, created_at, id) include (org_id);
create index on contacts (org_id, email);
create index on contacts (org_id, phone);
create index on contacts using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

create table contact_notes (
  id uuid primary key,
  org_id uuid not null,
  contact_id uuid not null,
  author_id uuid not null,
  text text not null,
  at timestamptz not null,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, author_id) references users (org_id, id)
);
create index on contact_notes (contact_id);

create table distinct_contacts (
  org_id uuid not null,
  contact_id uuid not null,
  other_id uuid not null,
  primary key (contact_id, other_id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, other_id) references contacts (org_id, id) on delete cascade,
  check (contact_id < other_id)
);
create index on distinct_contacts (other_id);

create table client_contacts (
  org_id uuid not null,
  contact_id uuid primary key,
  user_id uuid not null,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on client_contacts (user_id);

create table invitations (
  code text primary key,
  org_id uuid not null,
  user_id uuid unique,
  contact_id uuid unique,
  expires_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  check (num_nonnulls(user_id, contact_id) = 1)
);

create table files (
  id uuid primary key,
  org_id uuid not null references organizations,
  contact_id uuid,
  name text not null,
  content_type text not null,
  bytes bigint not null,
  sha256 text not null,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id)
);
create index on files (contact_id) where contact_id is not null;

create table projects (
  id uuid primary key,
  org_id uuid not null references organizations,
  name text not null,
  city text not null,
  delivery_quarter text not null,
  status text not null check (status in ('draft', 'launched', 'delivered')),
  address text,
  postcode text,
  selling_company text,
  notary text,
  escrow_holder text,
  completion_guarantor text,
  mediator text,
  planned_deed_on date,
  search_text text collate "C" not null,
  version int not null default 1,
  created_at timestamptz not null,
  unique (org_id, id)
);
create index on projects (org_id, search_text, id);
create index on projects (org_id) where status = 'draft';

create table project_annexes (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  file_id uuid not null,
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, file_id) references files (org_id, id)
);
create index on project_annexes (project_id);

create table user_projects (
  org_id uuid not null,
  user_id uuid not null,
  project_id uuid not null,
  primary key (user_id, project_id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id)
);

create table units (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  lot text not null,
  lot_key text not null,
  lot_sort text collate "C" not null,
  lot_search text not null,
  building text,
  type text not null
    check (type in ('studio', 'T1', 'T2', 'T3', 'T4', 'T5', 'T6', 'house', 'parking', 'cellar')),
  floor int,
  surface_m2 numeric(8, 2) not null check (surface_m2 >= 0),
  outdoor_m2 numeric(8, 2) check (outdoor_m2 >= 0),
  orientation text,
  price bigint not null check (price >= 0),
  vat_rate numeric(5, 2) not null,
  home_id uuid,
  withheld boolean not null default false,
  withheld_reason text,
  plan_file_id uuid,
  hold text check (hold in ('option', 'pending', 'reserved', 'sold', 'delivered')),
  option_id uuid,
  held_until timestamptz,
  sale_id uuid,
  version int not null default 1,
  updated_at timestamptz not null,
  unique (org_id, id),
  constraint units_lot_key unique (project_id, lot_key),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, home_id) references units (org_id, id) on delete set null (home_id),
  foreign key (org_id, plan_file_id) references files (org_id, id),
  check (home_id is null or type in ('parking', 'cellar')),
  constraint units_one_holder check (case
    when hold is null then num_nonnulls(option_id, held_until, sale_id) = 0
    when hold = 'option' then num_nonnulls(option_id, held_until) = 2 and sale_id is null
    else num_nonnulls(option_id, held_until) = 0 and sale_id is not null
  end)
);
create index on units (project_id, lot_sort, id);
create index on units using gin (lot_search gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on units (org_id, lot_sort, id);
create index on units
  (org_id, array_position('{studio,T1,T2,T3,T4,T5,T6,house,parking,cellar}'::text[], type), lot_sort, id);
create index on units (org_id, coalesce(floor, 0), lot_sort, id);
create index on units (org_id, surface_m2, lot_sort, id);
create index on units (org_id, price, id);
create index on units (home_id) where home_id is not null;

create table registrations (
  id uuid primary key,
  org_id uuid not null,
  contact_id uuid not null,
  project_id uuid not null,
  partner_id uuid not null,
  email_key text,
  phone_key text,
  status text not null check (status in ('accepted', 'refused', 'expired')),
  expires_at timestamptz not null,
  created_at timestamptz not null,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, partner_id) references users (org_id, id)
);
create unique index on registrations (project_id, email_key) where status = 'accepted';
create unique index on registrations (project_id, phone_key) where status = 'accepted';
create index on registrations (expires_at) where status = 'accepted';
create index on registrations (contact_id);
create index on registrations (org_id, created_at, id);
create index on registrations (partner_id, created_at, id);

create table options (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  unit_id uuid not null,
  contact_id uuid,
  user_id uuid not null,
  partner_id uuid,
  status text not null check (status in ('active', 'expired', 'released', 'converted')),
  comment text not null,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete set null (contact_id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, partner_id) references users (org_id, id)
);
create unique index options_one_per_unit on options (unit_id) where status = 'active';
create index on options (user_id) where status = 'active';
create index on options (expires_at) where status = 'active';
create index on options (unit_id);
create index on options (contact_id);
create index on options (org_id, created_at, id);
create index on options (org_id, status);
create index on options (partner_id, created_at, id) where partner_id is not null;

create table option_lines (
  org_id uuid not null,
  option_id uuid not null,
  unit_id uuid not null,
  price bigint not null,
  vat_rate numeric(5, 2) not null,
  primary key (option_id, unit_id),
  foreign key (org_id, option_id) references options (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id)
);
create index on option_lines (unit_id);

create table discount_requests (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  unit_id uuid not null,
  contact_id uuid not null,
  user_id uuid not null,
  price bigint not null,
  amount bigint not null check (amount between 1 and price),
  comment text not null,
  status text not null check (status in ('pending', 'approved', 'refused', 'used')),
  decided_by_id uuid,
  sale_id uuid,
  created_at timestamptz not null,
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id) on delete cascade,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, decided_by_id) references users (org_id, id),
  check ((status = 'used') = (sale_id is not null))
);
create index on discount_requests (unit_id);
create index on discount_requests (contact_id);
create index on discount_requests (org_id, created_at, id) include (status);

create table sales (
  id uuid primary key,
  org_id uuid not null,
  project_id uuid not null,
  unit_id uuid not null,
  option_id uuid,
  user_id uuid not null,
  partner_id uuid,
  price bigint not null,
  discount bigint not null check (discount between 0 and price),
  financing text not null check (financing in ('cash', 'loan')),
  loan_amount bigint check (loan_amount between 0 and price - discount),
  deposit bigint not null check (deposit between 0 and price - discount),
  planned_deed_on date not null,
  step text not null
    check (step in ('submitted', 'approved', 'signed', 'loanOffer', 'notaryDeed', 'delivered', 'cancelled')),
  step_on date not null,
  approved_on date,
  correction_note text,
  imported boolean not null default false,
  version int not null default 1,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id),
  foreign key (org_id, option_id) references options (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, partner_id) references users (org_id, id),
  check (financing = 'loan' or loan_amount is null)
);
create index on sales (org_id, created_at, id);
create index on sales (org_id, step, created_at, id);
create index on sales (
  org_id, array_position('{submitted,approved,signed,loanOffer,notaryDeed,delivered,cancelled}'::text[], step), created_at, id
);
create index on sales (project_id, created_at, id);
create index on sales (user_id, created_at, id);
create index on sales (partner_id, created_at, id) where partner_id is not null;
create index on sales (org_id, (price - discount), id);
create index on sales (unit_id);

create table sale_lines (
  org_id uuid not null,
  sale_id uuid not null,
  unit_id uuid not null,
  position int not null,
  price bigint not null check (price >= 0),
  vat_rate numeric(5, 2) not null,
  live boolean not null default true,
  primary key (sale_id, unit_id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id)
);
create unique index sale_lines_sold_once on sale_lines (unit_id) where live;
create index on sale_lines (unit_id);

create table sale_buyers (
  org_id uuid not null,
  sale_id uuid not null,
  contact_id uuid not null,
  position int not null,
  primary key (sale_id, contact_id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id)
);
create index on sale_buyers (contact_id);

create table sale_events (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  from_step text,
  to_step text not null,
  by_user_id uuid not null,
  happened_on date not null,
  reason text,
  note text,
  position int not null,
  at timestamptz not null,
  unique (sale_id, position),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id),
  check ((to_step = 'cancelled') = (reason is not null))
);

create table sale_revisions (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  price bigint not null,
  discount bigint not null,
  financing text not null,
  loan_amount bigint,
  deposit bigint not null,
  planned_deed_on date not null,
  by_user_id uuid not null,
  effective_on date not null,
  at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on sale_revisions (sale_id);

create table sale_revision_lines (
  org_id uuid not null,
  revision_id uuid not null,
  unit_id uuid not null,
  price bigint not null,
  vat_rate numeric(5, 2) not null,
  primary key (revision_id, unit_id),
  foreign key (org_id, revision_id) references sale_revisions (org_id, id),
  foreign key (org_id, unit_id) references units (org_id, id)
);
create index on sale_revision_lines (unit_id);

create table sale_revision_buyers (
  org_id uuid not null,
  revision_id uuid not null,
  contact_id uuid not null,
  primary key (revision_id, contact_id),
  foreign key (org_id, revision_id) references sale_revisions (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id)
);
create index on sale_revision_buyers (contact_id);

alter table units
  add foreign key (org_id, option_id) references options (org_id, id),
  add foreign key (org_id, sale_id) references sales (org_id, id);
alter table discount_requests add foreign key (org_id, sale_id) references sales (org_id, id);

create table unit_events (
  id uuid primary key,
  org_id uuid not null,
  unit_id uuid not null,
  kind text not null,
  details jsonb not null,
  by_user_id uuid,
  option_id uuid,
  sale_id uuid,
  at timestamptz not null,
  foreign key (org_id, unit_id) references units (org_id, id) on delete cascade,
  foreign key (org_id, by_user_id) references users (org_id, id),
  foreign key (org_id, option_id) references options (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id)
);
create index on unit_events (unit_id, at);

create table templates (
  id uuid primary key,
  org_id uuid not null references organizations,
  project_id uuid,
  name text not null,
  kind text not null check (kind in ('contract', 'notice')),
  language text not null check (language in ('fr', 'en')),
  is_default boolean not null,
  body text not null,
  version int not null default 1,
  updated_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  check (kind = 'contract' or not is_default)
);
create unique index templates_one_default on templates (org_id, project_id, language)
  nulls not distinct where is_default;

create table documents (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  kind text not null check (kind in ('contract', 'notice', 'upload')),
  name text not null,
  template_id uuid,
  file_id uuid,
  status text not null check (status in ('generated', 'requested', 'received')),
  audience text not null check (audience in ('team', 'partner', 'buyer', 'all')),
  version int not null default 1,
  superseded boolean not null default false,
  draft boolean not null default false,
  merge_values jsonb,
  due_on date,
  accepted boolean not null default false,
  refusal_reason text,
  by_user_id uuid not null,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, template_id) references templates (org_id, id) on delete set null (template_id),
  foreign key (org_id, file_id) references files (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id),
  check ((status = 'requested') = (file_id is null)),
  check (status <> 'requested' or due_on is not null)
);
create index on documents (sale_id);

create table messages (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  author_id uuid not null,
  text text not null,
  audience text not null check (audience in ('team', 'partner', 'buyer', 'all')),
  at timestamptz not null,
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, author_id) references users (org_id, id)
);
create index on messages (sale_id, at, id);

create table notifications (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  project_id uuid not null,
  event text not null,
  params jsonb not null,
  target_id uuid not null,
  by_user_id uuid,
  read boolean not null default false,
  at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on notifications (user_id, at, id) include (org_id, project_id);
create index on notifications (user_id, at, id) where not read;

create table outbox (
  id uuid primary key,
  org_id uuid not null references organizations,
  user_id uuid,
  contact_id uuid,
  document_id uuid,
  kind text not null,
  language text not null check (language in ('fr', 'en')),
  recipient text not null,
  reply_to text,
  subject text not null,
  body text not null,
  path text,
  status text not null check (status in ('queued', 'sent', 'failed', 'kept')),
  attempts int not null default 0,
  failure text,
  created_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, document_id) references documents (org_id, id) on delete set null (document_id),
  check (num_nonnulls(user_id, contact_id) > 0)
);
create index on outbox (org_id, created_at, id);
create index on outbox using gin (recipient gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on outbox (contact_id) where contact_id is not null;
create index on outbox (user_id) where user_id is not null;
create index on outbox (document_id) where document_id is not null;

create table audit_entries (
  id uuid primary key,
  org_id uuid not null,
  by_user_id uuid not null,
  action text not null,
  target_id uuid not null,
  changes jsonb not null,
  at timestamptz not null,
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on audit_entries (org_id, at, id);
create index on audit_entries (by_user_id, at, id);
create index on audit_entries (org_id, action, at);
`
