export const followUp = `
alter table organizations add delays jsonb not null default '{}', add reminded_on date;

alter table projects add papers jsonb not null default '[]';

alter table sales
  add signed_on date,
  add loan_offer_on date,
  add deed_on date,
  add amended_on date,
  add cancel_reason text,
  add deposit_received_on date,
  add deposit_refunded_on date,
  add deposit_forfeited_on date,
  add cash_waiver_on date,
  add loan_condition_until date,
  add loan_applied_on date,
  add loan_accepted_on date,
  add loan_refused_on date,
  add draft_deed_notified_on date,
  add draft_deed_waived_on date,
  add deed_appointment_on date,
  add deed_appointment_time text,
  add check (deposit_refunded_on is null or deposit_forfeited_on is null);

alter table sale_buyers add withdrawn_on date;

alter table outbox add secret text;

alter table documents
  add purpose text,
  add language text check (language in ('fr', 'en')),
  add contact_id uuid,
  add signed_on date,
  add foreign key (org_id, contact_id) references contacts (org_id, id);
create index on documents (contact_id) where contact_id is not null;

create table buyer_details (
  org_id uuid not null,
  contact_id uuid primary key,
  details jsonb not null,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade
);

create table email_changes (
  id uuid primary key,
  org_id uuid not null,
  contact_id uuid not null,
  from_email text,
  to_email text,
  by_user_id uuid not null,
  at timestamptz not null,
  foreign key (org_id, contact_id) references contacts (org_id, id) on delete cascade,
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on email_changes (contact_id);

create table withdrawal_notices (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  contact_id uuid not null,
  method text not null,
  presented_on date not null,
  ends_on date not null,
  proof_id uuid,
  superseded boolean not null default false,
  by_user_id uuid not null,
  at timestamptz not null,
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id),
  foreign key (org_id, proof_id) references documents (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create unique index on withdrawal_notices (sale_id, contact_id) where not superseded;
create index on withdrawal_notices (contact_id);

create table signings (
  id uuid primary key,
  org_id uuid not null,
  sale_id uuid not null,
  document_id uuid not null,
  status text not null check (status in ('open', 'completed', 'declined', 'void')),
  consent text not null,
  by_user_id uuid not null,
  sent_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, document_id) references documents (org_id, id),
  foreign key (org_id, by_user_id) references users (org_id, id)
);
create index on signings (sale_id);
create unique index on signings (sale_id) where status = 'open';

create table signers (
  id uuid primary key,
  org_id uuid not null,
  signing_id uuid not null,
  sale_id uuid not null,
  contact_id uuid not null,
  email text,
  code_hash text,
  code_sent_at timestamptz,
  signed_at timestamptz,
  ip_address text,
  user_id uuid,
  decline_reason text,
  foreign key (org_id, signing_id) references signings (org_id, id),
  foreign key (org_id, sale_id) references sales (org_id, id),
  foreign key (org_id, contact_id) references contacts (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on signers (signing_id);
create index on signers (contact_id);

create table deadlines (
  id uuid primary key,
  org_id uuid not null,
  deal_id uuid not null,
  sale_id uuid,
  unit_id uuid not null,
  project_id uuid not null,
  contact_id uuid,
  user_id uuid not null,
  partner_id uuid,
  kind text not null,
  due_on date not null,
  subject_id uuid,
  amount bigint,
  over_at timestamptz
);
create index on deadlines (deal_id);
create index on deadlines (org_id, due_on, id) include (over_at, project_id, user_id, partner_id, kind);

create table reminders (
  org_id uuid not null references organizations,
  deadline_id uuid not null,
  due_on date not null,
  phase text not null,
  primary key (deadline_id, due_on, phase)
);

create table changed_deals (org_id uuid not null, deal_id uuid not null);
create index on changed_deals (org_id);

create function note_deal() returns trigger language plpgsql as $$ begin
  insert into changed_deals values (coalesce(new.org_id, old.org_id), coalesce(new.id, old.id));
  return null;
end $$;
create function note_sale() returns trigger language plpgsql as $$ begin
  insert into changed_deals values (coalesce(new.org_id, old.org_id), coalesce(new.sale_id, old.sale_id));
  return null;
end $$;
create function note_purchases() returns trigger language plpgsql as $$ begin
  insert into changed_deals select org_id, sale_id from sale_buyers where contact_id = new.id;
  return null;
end $$;
create function note_sales_of_project() returns trigger language plpgsql as $$ begin
  insert into changed_deals select org_id, id from sales where project_id = new.id;
  return null;
end $$;
create function note_all_deals() returns trigger language plpgsql as $$ begin
  insert into changed_deals select distinct org_id, deal_id from deadlines where org_id = new.id;
  return null;
end $$;

${['sales', 'options', 'discount_requests'].map((table) => noting(table, 'note_deal')).join('\n')}
${['sale_buyers', 'documents', 'withdrawal_notices', 'signings', 'signers'].map((table) => noting(table, 'note_sale')).join('\n')}
create trigger deadlines after update of company_name on contacts for each row execute function note_purchases();
create trigger deadlines after update of delivery_quarter on projects for each row execute function note_sales_of_project();
create trigger deadlines after update of delays, legal_rules, time_zone on organizations
  for each row execute function note_all_deals();
`

export function noting(table: string, note: string): string {
  return `create trigger deadlines after insert or update or delete on ${table} for each row execute function ${note}();`
}
