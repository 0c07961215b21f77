import type { FieldError } from './fields.ts'
import type { Outstanding } from './sales/steps.ts'
import type { LineError } from './spreadsheets/line-errors.ts'

/** Every refusal that the product can give, with its HTTP status. */
export const errorStatus = {
  malformed_request: 400,
  signed_out: 401,
  wrong_credentials: 401,
  not_allowed: 403,
  not_found: 404,
  too_large: 413,
  too_many_rows: 413,
  unpacked_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
  storage_unavailable: 503,
  storage_full: 507,

  choose_organization: 409,
  contact_linked_to_option: 409,
  contact_linked_to_sale: 409,
  client_held_by_another_partner: 409,
  discount_already_decided: 409,
  email_in_use: 409,
  invitation_needs_sign_in: 409,
  account_already_in_use: 409,
  lot_number_in_use: 409,
  option_ended: 409,
  sale_changed: 409,
  stale_version: 409,
  template_is_default: 409,
  request_changed: 409,
  signing_closed: 409,
  later_stage_called: 409,
  payment_already_reversed: 409,
  slot_taken: 409,
  already_in_line: 409,
  waiting_list_closed: 409,
  unit_allotted: 409,
  unit_has_history: 409,
  unit_held: 409,
  units_held: 409,
  import_changed: 409,
  contacts_not_mergeable: 409,
  unit_just_taken: 409,

  invalid_fields: 422,
  code_invalid: 422,
  idempotency_key_reused: 422,
  last_admin: 422,
  password_wrong: 422,
  user_not_active: 422,
  colleague_lacks_projects: 422,
  mail_not_set_up: 422,
  file_missing: 422,
  file_type_not_accepted: 422,
  file_unreadable: 422,
  import_unreadable: 422,
  import_invalid: 422,
  prices_out_of_range: 422,
  unit_withheld: 422,
  unit_attached_to_home: 422,
  quota_reached: 422,
  option_contact_not_buyer: 422,
  discount_over_price: 422,
  discount_needs_approval: 422,
  deposit_over_net_price: 422,
  deposit_over_legal_cap: 422,
  deposit_already_received: 422,
  loan_over_net_price: 422,
  contract_already_signed: 422,
  step_not_allowed: 422,
  step_date_out_of_range: 422,
  step_needs_confirmation: 422,
  sale_not_approved: 422,
  sale_cancelled: 422,
  sale_not_signed: 422,
  sale_not_deeded: 422,
  webhook_target_refused: 422,
  schedule_invalid: 422,
  fund_call_over_legal_cap: 422,
  interest_over_legal_cap: 422,
  payment_over_balance: 422,
  contract_is_draft: 422,
  contract_out_of_date: 422,
  buyer_lacks_email: 422,
  nothing_to_sign: 422,
  nothing_to_amend: 422,
  no_withdrawal_right: 422,
  loan_condition_too_short: 422,
  merge_fields_missing: 422,
  template_invalid: 422,
  text_not_printable: 422,
} as const

export type ErrorCode = keyof typeof errorStatus

/** What a problem carries beside its code. Amounts are cents. */
interface ErrorDetails {
  malformed_request: { errors: FieldError[] }
  invalid_fields: { errors: FieldError[] }
  too_large: { maxBytes: number }
  too_many_rows: { maxRows: number }
  unpacked_too_large: { maxBytes: number }
  import_unreadable: { reason: 'oldExcel' | 'otherFormat' | 'damaged' | 'empty' }
  import_invalid: { errors: LineError[] }
  units_held: { lots: string[] }
  prices_out_of_range: { lots: string[] }
  contacts_not_mergeable: { reason: 'owners' | 'sameSale' | 'twoAccounts' }
  too_many_requests: { retryAfterSeconds: number }
  choose_organization: { organizations: { id: string; name: string }[] }
  file_type_not_accepted: { accepted: string[] }
  quota_reached: { quota: number }
  colleague_lacks_projects: { projects: string[] }
  discount_over_price: { max: number }
  discount_needs_approval: { max: number }
  deposit_over_net_price: { max: number }
  deposit_over_legal_cap: { max: number; percent: number; article: string }
  loan_over_net_price: { max: number }
  step_date_out_of_range: { earliest: string; latest: string }
  step_needs_confirmation: { outstanding: Outstanding[] }
  loan_condition_too_short: { earliest: string; article: string | null }
  schedule_invalid: { stage: string; reason: 'notRising' | 'milestoneOrder' | 'incomplete' }
  fund_call_over_legal_cap: { stage: string; maxPercent: number; article: string }
  interest_over_legal_cap: { maxPercent: number; article: string }
  payment_over_balance: { max: number }
  merge_fields_missing: { fields: string[] }
  template_invalid: { reason: 'syntax' | 'unknownFields' | 'tooHeavy'; fields: string[]; line: number | null }
  text_not_printable: { characters: string[] }
}

export type Problem<Code extends ErrorCode = ErrorCode> = {
  [C in Code]: { code: C } & (C extends keyof ErrorDetails ? ErrorDetails[C] : unknown)
}[Code]

/** A request that the product turns down. Any other exception is a fault. */
export class Refusal extends Error {
  readonly problem: Problem

  constructor(problem: Problem, options?: ErrorOptions) {
    super(problem.code, options)
    this.name = 'Refusal'
    this.problem = problem
  }
}

export function refuse(problem: Problem): never {
  throw new Refusal(problem)
}

export function refuseField(field: string, code: FieldError['code']): never {
  refuse({ code: 'invalid_fields', errors: [{ field, code }] })
}

/** Another's record and a missing one answer alike. */
export function notFound(): never {
  refuse({ code: 'not_found' })
}

export function authorize(allowed: boolean): asserts allowed {
  if (!allowed) refuse({ code: 'not_allowed' })
}
