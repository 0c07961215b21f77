import { sql } from 'kysely'

// Each query finds the rows that break its rule. `$now` is the server's time.
const RULES = {
  'a unit has at most one holder': `
    select unit_id from (
      select option_lines.unit_id from option_lines join options on options.id = option_id where status = 'active' and expires_at > $now
      union all select sale_lines.unit_id from sale_lines join sales on sales.id = sale_id where step <> 'cancelled'
    ) as holds group by 1 having count(*) > 1`,
  'a running option holds each of its units': `
    select units.id from option_lines join options on options.id = option_id join units on units.id = option_lines.unit_id
    where status = 'active' and expires_at > $now and (units.option_id is distinct from options.id or held_until <> expires_at)`,
  'a live sale holds each of its units, as its step says': `
    select units.id from sale_lines join sales on sales.id = sale_id join units on units.id = sale_lines.unit_id
    where step <> 'cancelled' and (units.sale_id is distinct from sales.id or hold <> case step
      when 'submitted' then 'pending' when 'notaryDeed' then 'sold' when 'delivered' then 'delivered' else 'reserved' end)`,
  'nothing that has ended holds a unit': `
    select units.id from units left join options on options.id = option_id left join sales on sales.id = units.sale_id
    where options.status <> 'active' or step = 'cancelled'
      or (sales.id is not null and not exists (select from sale_lines where sale_id = sales.id and unit_id = units.id))`,
  'a unit knows of its queue, and nobody waits for a free one': `
    select id from units where home_id is null
      and (queued <> exists (select from waiting_entries where unit_id = units.id) or (queued and hold is null))`,
  'quotas hold': `
    select id from users where option_quota < (select count(*) from options where user_id = users.id and status = 'active' and expires_at > $now)`,
  'a person has one live registration on a project': `
    select a.id from registrations as a join registrations as b on a.id < b.id and a.project_id = b.project_id
    where a.status = 'accepted' and b.status = 'accepted' and least(a.expires_at, b.expires_at) > $now and (a.email_key = b.email_key or a.phone_key = b.phone_key)`,
  'a sale is at the step of its last event': `
    select id from sales where step is distinct from (select to_step from sale_events where sale_id = sales.id order by position desc limit 1)`,
  'events follow one another with no gap': `
    select id from (select id, from_step, lag(to_step) over (partition by sale_id order by position) as before from sale_events) as events
    where from_step is distinct from before`,
  'a sale is whole: a buyer, lines that make its price, and one current contract': `
    select id from sales where not exists (select from sale_buyers where sale_id = sales.id)
      or price is distinct from (select sum(price) from sale_lines where sale_id = sales.id)
      or (not imported and 1 <> (select count(*) from documents where sale_id = sales.id and kind = 'contract' and not superseded))`,
  'a sale is called only from its deed on, and never past its price': `
    select id from sales where (select sum(amount) from fund_calls where sale_id = sales.id and not voided)
      > case when step in ('notaryDeed', 'delivered') then price - discount else 0 end`,
  'an option is whole: its line, its history and its notification': `
    select id from options where not exists (select from option_lines where option_id = options.id)
      or not exists (select from unit_events where option_id = options.id)
      or not exists (select from notifications where target_id = options.unit_id and event in ('optionPlaced', 'optionGranted') and at = options.created_at)`,
}

/** The names of the rules that the database breaks. */
export async function brokenInvariants(db, now: Date): Promise<string[]> {
  const checks = Object.entries(RULES).map(
    ([rule, query]) =>
      sql`select ${rule}::text as rule where exists (${sql.raw(query.replaceAll('$now', `'${now.toISOString()}'`))})`,
  )
  return (await sql.join(checks, sql` union all `).execute(db)).rows.map(({ rule }) => rule)
}
