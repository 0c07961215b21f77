import { setBankAccount as setBankAccountRoute } from '@crm/domain/payments/bank-contract'
import * as routes from '@crm/domain/payments/contract'
import * as scheduleRoutes from '@crm/domain/payments/schedule-contract'
import { read, write } from '../../http/endpoint.ts'
import { checkOwnPassword } from '../accounts/set-password.ts'
import { languageOfBuyers } from '../documents/facts.ts'
import { renderDocument } from '../documents/produce-document.ts'
import { factsOfSale } from '../sales/facts.ts'
import { getSaleRecord } from '../sales/sale-record.ts'
import { setBankAccount } from './bank-account.ts'
import { statementLetter } from './letters.ts'
import { getPayment, recordPayment, reversePayment } from './payments.ts'
import { previewReach, reachStage, withdrawReach } from './reach-stage.ts'
import { getReach, getSchedule, setSchedule } from './schedule.ts'
import { getStatement, projectPayments } from './statements.ts'

export const paymentEndpoints = [
  read(scheduleRoutes.getSchedule, (context, { params }) => getSchedule(context, params.id)),
  write(scheduleRoutes.setSchedule, {
    change: (tx, { params, body }) => setSchedule(tx, params.id, body),
    present: getSchedule,
  }),
  read(scheduleRoutes.previewReach, (context, { params, query }) =>
    previewReach(context, params.id, query.building),
  ),
  write(scheduleRoutes.reachStage, {
    change: (tx, { params, body }) => reachStage(tx, params.id, body),
    present: getReach,
  }),
  write(scheduleRoutes.withdrawReach, {
    change: (tx, { params, body }) => withdrawReach(tx, params.id, body.reason),
  }),
  read(routes.listFundCalls, async (context, { params }) => {
    const items = (await getStatement(context, params.id)).calls.filter(({ voided }) => !voided)
    return { items, total: items.length, totalCapped: false, nextCursor: null }
  }),
  read(routes.getStatement, (context, { params }) => getStatement(context, params.id)),
  read(routes.printStatement, async (context, { params }) => {
    const facts = await factsOfSale(context, await getSaleRecord(context, params.id))
    return renderDocument(
      context,
      facts,
      statementLetter(languageOfBuyers(facts), await getStatement(context, params.id)),
    )
  }),
  write(routes.recordPayment, {
    change: (tx, { params, body }) => recordPayment(tx, params.id, body),
    present: getPayment,
  }),
  write(routes.reversePayment, {
    change: (tx, { params, body }) => reversePayment(tx, params.id, body.reason),
    present: getPayment,
  }),
  read(routes.getProjectPayments, (context, { params }) => projectPayments(context, params.id)),
  write(setBankAccountRoute, {
    prepare: (context, { body }) => checkOwnPassword(context, body.password),
    change: (tx, { params, body }) => setBankAccount(tx, params.id, body),
  }),
]
