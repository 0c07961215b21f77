import * as buyerRoutes from '@crm/domain/follow-up/buyer-contract'
import * as routes from '@crm/domain/follow-up/contract'
import { read, write } from '../../http/endpoint.ts'
import { storeUpload } from '../../platform/files.ts'
import { recordFollowUp } from '../sales/record-follow-up.ts'
import { completeBuyerFile, getBuyerFiles } from './buyer-files.ts'
import { notaryFile } from './notary-file.ts'
import { getFollowUp, getNotice } from './queries.ts'
import { addNoticeProof, recordNotice, recordWithdrawal } from './withdrawal.ts'

export const followUpEndpoints = [
  read(routes.getFollowUp, (context, { params }) => getFollowUp(context, params.id)),
  write(routes.recordFollowUp, {
    change: (tx, { params, body }) => recordFollowUp(tx, params.id, body),
    present: getFollowUp,
  }),
  write(routes.recordNotice, {
    change: (tx, { params, body }) => recordNotice(tx, params.id, body),
    present: getNotice,
  }),
  write(routes.addNoticeProof, {
    prepare: (context, { file }) => storeUpload(context, context.actor.orgId, file),
    change: (tx, { params }, file) => addNoticeProof(tx, params.id, file),
    present: getNotice,
  }),
  write(routes.recordWithdrawal, {
    change: (tx, { params, body }) => recordWithdrawal(tx, params.id, body),
    present: getFollowUp,
  }),
  read(routes.getNotaryFile, (context, { params }) => notaryFile(context, params.id)),
  read(buyerRoutes.getBuyerFiles, async (context, { params }) => ({
    buyers: await getBuyerFiles(context, params.id),
  })),
  write(buyerRoutes.completeBuyerFile, {
    change: (tx, { params, body }) => completeBuyerFile(tx, params.id, body),
  }),
]
