import * as documentRoutes from '@crm/domain/documents/contract'
import * as changeRoutes from '@crm/domain/sales/change-contract'
import * as routes from '@crm/domain/sales/contract'
import * as discountRoutes from '@crm/domain/sales/discount-contract'
import { read, write } from '../../http/endpoint.ts'
import { changesOfDocuments } from '../documents/drift.ts'
import { changeSale, previewSaleChange } from './change-sale.ts'
import { correctSale, prepareCorrection } from './correct-sale.ts'
import { decideDiscount } from './decide-discount.ts'
import { findDiscountRequests, getDiscountRequest } from './discount-queries.ts'
import { factsOfSale } from './facts.ts'
import { findSales } from './find-sales.ts'
import { getSale } from './get-sale.ts'
import { inviteBuyer } from './invite-buyers.ts'
import { previewContract } from './preview-contract.ts'
import { getQuote } from './quote.ts'
import { requestDiscount } from './request-discount.ts'
import { getSaleRecord } from './sale-record.ts'
import { sendBackSale } from './send-back-sale.ts'
import { prepareSubmission, submitSale } from './submit-sale.ts'
import { takingTurnsByUnit } from './take-turns.ts'

export const saleEndpoints = [
  read(routes.getQuote, (context, { params, query }) => getQuote(context, params.id, query.saleId)),
  read(routes.previewContract, (context, { body }) => previewContract(context, body)),
  read(routes.listSales, (context, { query }) => findSales(context, query)),
  read(routes.getSale, (context, { params }) => getSale(context, params.id)),
  takingTurnsByUnit(
    write(routes.submitSale, {
      prepare: (context, { body }) => prepareSubmission(context, body),
      change: (tx, { body }, contract) => submitSale(tx, body, contract),
      present: getSale,
    }),
  ),
  write(routes.correctSale, {
    prepare: (context, { params, body }) => prepareCorrection(context, params.id, body),
    change: (tx, { params, body }, contract) => correctSale(tx, params.id, body, contract),
    present: getSale,
  }),
  write(routes.sendBackSale, {
    change: (tx, { params, body }) => sendBackSale(tx, params.id, body.note),
    present: getSale,
  }),
  write(routes.inviteBuyer, {
    change: (tx, { params, body }) => inviteBuyer(tx, params.id, body),
    present: (_context, invitationCode) => Promise.resolve({ invitationCode }),
  }),
  read(changeRoutes.previewSaleChange, (context, { params, body }) =>
    previewSaleChange(context, params.id, body),
  ),
  write(changeRoutes.changeSale, {
    change: (tx, { params, body }) => changeSale(tx, params.id, body),
    present: getSale,
  }),
  read(documentRoutes.getContractChanges, async (context, { params }) => {
    const sale = await getSaleRecord(context, params.id)
    return changesOfDocuments(context, sale, await factsOfSale(context, sale))
  }),

  read(discountRoutes.listDiscountRequests, (context, { query }) => findDiscountRequests(context, query)),
  write(discountRoutes.requestDiscount, {
    change: (tx, { body }) => requestDiscount(tx, body),
    present: getDiscountRequest,
  }),
  write(discountRoutes.decideDiscount, {
    change: (tx, { params, body }) => decideDiscount(tx, params.id, body.approved),
    present: getDiscountRequest,
  }),
]
