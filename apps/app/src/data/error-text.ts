import { type Problem, Refusal } from '@crm/domain/errors'
import { PLAIN_TEXT } from '@crm/domain/fields'
import { plural, t } from '@lingui/core/macro'
import { isOffline } from '../platform/connectivity'
import { currentFormats } from '../platform/language'
import { fieldErrorText } from './field-error-text'
import { mergeFieldLabel } from './merge-field-text'
import { Unreachable } from './transport'

export function errorText(error: unknown): string {
  if (error instanceof Unreachable)
    return isOffline()
      ? t`This needs a connection.`
      : t`The server cannot be reached. Check your connection and try again.`
  return problemText(error instanceof Refusal ? error.problem : { code: 'internal_error' })
}

/** Every refusal, in the reader's language. The compiler asks for a line when a code is added. */
export function problemText(problem: Problem): string {
  const format = currentFormats()
  const max = 'max' in problem ? format.money(problem.max) : ''
  switch (problem.code) {
    case 'malformed_request':
    case 'invalid_fields':
      return problem.errors[0] ? fieldErrorText(problem.errors[0]) : t`This is not a valid value.`
    case 'signed_out':
      return t`Your session has ended. Sign in again.`
    case 'wrong_credentials':
      return t`Wrong e-mail or password.`
    case 'not_allowed':
    case 'not_found':
      return t`Not allowed`
    case 'too_large': {
      const kilobytes = Math.round(problem.maxBytes / 1024)
      const megabytes = Math.round(kilobytes / 1024)
      return kilobytes < 1024
        ? t`This is larger than the limit of ${kilobytes} kB.`
        : t`This is larger than the limit of ${megabytes} MB.`
    }
    case 'too_many_requests': {
      const minutes = Math.ceil(problem.retryAfterSeconds / 60)
      return plural(minutes, {
        one: 'Too many attempts. Try again in a minute.',
        other: 'Too many attempts. Try again in # minutes.',
      })
    }
    case 'too_many_rows': {
      const rows = format.number(problem.maxRows)
      return t`This has more than the limit of ${rows} rows. Split it, or narrow the filters.`
    }
    case 'unpacked_too_large':
      return t`This workbook is too large once unpacked. Copy the table into a new one.`
    case 'import_unreadable':
      return {
        oldExcel: t`This is an old .xls file, or it has a password. In Excel, save it as .xlsx without one.`,
        otherFormat: t`This kind of file cannot be imported. Save it as .xlsx or CSV.`,
        damaged: t`This workbook is damaged. Open it in Excel and save it again.`,
        empty: t`This file has no rows under its headings.`,
      }[problem.reason]
    case 'import_invalid':
      return t`Some lines are wrong, so nothing was imported.`
    case 'import_changed':
      return t`The data has changed since the preview, so nothing was imported. Check the new preview.`
    case 'units_held': {
      const lots = format.list(problem.lots)
      return t`Nothing was changed, since an option or a sale holds ${lots}.`
    }
    case 'prices_out_of_range': {
      const lots = format.list(problem.lots)
      return t`Nothing was changed, since this gives no valid price for ${lots}.`
    }
    case 'contacts_not_mergeable':
      return {
        owners: t`Only two of the team’s contacts, or two of one partner’s, can be merged.`,
        sameSale: t`These two contacts are named on the same sale.`,
        twoAccounts: t`Each of these contacts has a portal account of their own.`,
      }[problem.reason]
    case 'unavailable':
    case 'storage_unavailable':
      return t`The server cannot do this for the moment. Nothing was lost: try again shortly.`
    case 'storage_full':
      return t`The server’s disk is full, so nothing can be saved. Tell whoever runs it.`
    case 'internal_error':
    case 'idempotency_key_reused':
      return t`Something went wrong. Try again.`
    case 'choose_organization':
      return t`Choose the organization to sign in to.`
    case 'contact_linked_to_option':
      return t`This contact holds an option, so it cannot be deleted. Release the option first.`
    case 'contact_linked_to_sale':
      return t`This contact is linked to a sale, so it cannot be deleted.`
    case 'client_held_by_another_partner':
      return t`Another partner has registered this client on the project.`
    case 'discount_already_decided':
      return t`This request has already been decided.`
    case 'email_in_use':
      return t`An account already uses this e-mail.`
    case 'invitation_needs_sign_in':
      return t`An account already uses this e-mail. Sign in to add this purchase to it.`
    case 'account_already_in_use':
      return t`This person already has an account.`
    case 'lot_number_in_use':
      return t`The project already has a unit with this lot number.`
    case 'option_ended':
      return t`This option has already ended.`
    case 'sale_changed':
      return t`The price or other details have just changed. Check them and try again.`
    case 'stale_version':
      return t`A colleague has just changed this. Check their changes, then try again.`
    case 'unit_has_history':
      return t`This unit has had an option or a sale: it cannot be deleted, and its lot number and type are fixed.`
    case 'unit_held':
      return t`This cannot change while an option or a sale holds the unit.`
    case 'unit_just_taken':
      return t`Unit just taken`
    case 'code_invalid':
      return t`This code is wrong, already used or expired. Ask for a new one.`
    case 'last_admin':
      return t`The last admin cannot be deactivated.`
    case 'password_wrong':
      return t`This is not your current password.`
    case 'user_not_active':
      return t`This user is deactivated, or has not joined yet.`
    case 'colleague_lacks_projects': {
      const projects = format.list(problem.projects)
      return t`This colleague does not work on ${projects}. Give them access first.`
    }
    case 'mail_not_set_up':
      return t`This server is not set up to send mail.`
    case 'request_changed':
      return t`This request has just been answered or changed.`
    case 'template_is_default':
      return t`Reservations use this contract. Make another one the default first.`
    case 'file_missing':
      return t`This file is empty.`
    case 'file_type_not_accepted':
      if (problem.accepted.includes(PLAIN_TEXT))
        return t`Choose a plain text file. In Word, save the document as “Plain text (.txt)”.`
      return problem.accepted.length === 1
        ? t`Choose a PDF.`
        : t`Choose a PDF, or a PNG, JPEG or WebP picture.`
    case 'file_unreadable':
      return t`This PDF is damaged or needs a password.`
    case 'unit_withheld':
      return t`This unit is withheld from sale.`
    case 'unit_attached_to_home':
      return t`This unit is sold only with its home.`
    case 'quota_reached': {
      const { quota } = problem
      return t`Option quota reached: you may hold ${quota} at a time.`
    }
    case 'option_contact_not_buyer':
      return t`The option’s contact must be among the buyers.`
    case 'discount_over_price':
      return t`The discount cannot be more than the price (${max}).`
    case 'discount_needs_approval':
      return t`A discount above 10% (${max}) needs admin approval.`
    case 'deposit_already_received':
      return t`This deposit was received. Erase that date in Follow-up first, and record it again once the difference is settled.`
    case 'deposit_over_net_price':
      return t`The deposit cannot be more than the net price (${max}).`
    case 'deposit_over_legal_cap': {
      const { article } = problem
      const percent = format.percent(problem.percent)
      return t`With this deed date the law allows at most ${percent}, or ${max} (article ${article}).`
    }
    case 'loan_over_net_price':
      return t`The loan cannot be more than the net price (${max}).`
    case 'contract_already_signed':
      return t`The contract is signed, so it can no longer be replaced.`
    case 'step_not_allowed':
      return t`This is not possible at the sale’s current step.`
    case 'step_date_out_of_range': {
      const earliest = format.longDay(problem.earliest)
      const latest = format.longDay(problem.latest)
      if (earliest === latest) return t`This can only be dated ${latest}.`
      return t`Choose a day between ${earliest} and ${latest}.`
    }
    case 'step_needs_confirmation':
      return t`This step needs your confirmation.`
    case 'signing_closed':
      return t`This signing has ended or changed.`
    case 'sale_not_signed':
      return t`The contract must be signed first.`
    case 'contract_is_draft':
      return t`A draft contract cannot be sent for signature. Complete the project’s legal details, then generate it again.`
    case 'contract_out_of_date':
      return t`The sale has changed since this document was made. Generate it again first.`
    case 'buyer_lacks_email':
      return t`To sign online, each buyer needs an e-mail address.`
    case 'nothing_to_sign':
      return t`This document no longer awaits a signature.`
    case 'nothing_to_amend':
      return t`Nothing has changed since the last signature.`
    case 'no_withdrawal_right':
      return t`This buyer has no withdrawal period.`
    case 'loan_condition_too_short': {
      const [earliest, article] = [format.longDay(problem.earliest), problem.article]
      return article
        ? t`The loan condition lasts at least a month, so until ${earliest} (consumer code, ${article}).`
        : t`Choose ${earliest} or a later day.`
    }
    case 'sale_not_deeded':
      return t`The deed must be signed first.`
    case 'later_stage_called':
      return t`A later stage has been called since. Withdraw that one first.`
    case 'payment_already_reversed':
      return t`This payment has already been reversed.`
    case 'payment_over_balance':
      return t`This is more than the ${max} that is left of the price.`
    case 'slot_taken':
      return t`This slot is no longer free.`
    case 'schedule_invalid': {
      const { stage } = problem
      return {
        notRising: t`“${stage}” must have a larger share than the stage before it.`,
        milestoneOrder: t`“${stage}” repeats a milestone, or comes out of order.`,
        incomplete: t`The last stage must reach 100%.`,
      }[problem.reason]
    }
    case 'fund_call_over_legal_cap': {
      const [{ stage, article }, cap] = [problem, format.percent(problem.maxPercent)]
      return t`At most ${cap} may have been called at “${stage}” (construction code, ${article}).`
    }
    case 'interest_over_legal_cap': {
      const [{ article }, cap] = [problem, format.percent(problem.maxPercent)]
      return t`Late interest is at most ${cap} a month (construction code, ${article}).`
    }
    case 'already_in_line':
      return t`You or this client already hold this unit, or are waiting for it.`
    case 'waiting_list_closed':
      return t`This unit has no waiting list now.`
    case 'unit_allotted':
      return t`This unit is allotted to partners.`
    case 'webhook_target_refused':
      return t`This address is on a private network.`
    case 'sale_cancelled':
      return t`This sale is cancelled.`
    case 'sale_not_approved':
      return t`The reservation must be approved first.`
    case 'merge_fields_missing': {
      const fields = problem.fields
        .map((field) => `${field} (${mergeFieldLabel(field).toLowerCase()})`)
        .join(', ')
      return t`The document cannot be generated. Missing: ${fields}`
    }
    case 'template_invalid':
      return templateProblemText(problem)
    case 'text_not_printable': {
      const characters = problem.characters.join(' ')
      return t`These characters cannot be printed: ${characters}. Write the text in Latin letters.`
    }
  }
}

function templateProblemText({ reason, line, fields: unknown }: Problem<'template_invalid'>): string {
  const fields = unknown.join(', ')
  if (reason === 'unknownFields') return t`These fields do not exist: ${fields}`
  if (reason === 'tooHeavy') return t`This template takes too long to fill in, or makes too long a document.`
  return line === null
    ? t`A tag or a filter of this template is wrong.`
    : t`A tag or a filter is wrong on line ${line}.`
}
