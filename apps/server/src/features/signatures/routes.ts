import * as routes from '@crm/domain/signatures/contract'
import { read, write } from '../../http/endpoint.ts'
import { storeOpenable } from '../../platform/files.ts'
import { getDocument } from '../documents/queries.ts'
import { countersign, prepareSealedCopy, recordSignedCopy } from './countersign.ts'
import { getSigning, signingOfSale } from './queries.ts'
import { cancelSigning, sendForSigning } from './send-for-signing.ts'
import { countSignerAttempt, declineToSign, sendSigningCode, sign } from './sign.ts'

export const signatureEndpoints = [
  read(routes.getSigning, (context, { params }) => signingOfSale(context, params.id)),
  write(routes.sendForSigning, {
    change: (tx, { params }) => sendForSigning(tx, params.id),
    present: getSigning,
  }),
  write(routes.cancelSigning, { change: (tx, { params }) => cancelSigning(tx, params.id) }),
  write(routes.sendSigningCode, {
    prepare: (context, { params }) => countSignerAttempt(context, params.id, 'code'),
    change: (tx, { params }) => sendSigningCode(tx, params.id),
  }),
  write(routes.sign, {
    prepare: (context, { params }) => countSignerAttempt(context, params.id, 'signature'),
    change: (tx, { params, body, caller }) => sign(tx, params.id, body.code, caller.ip),
    present: getSigning,
  }),
  write(routes.declineToSign, {
    change: (tx, { params, body }) => declineToSign(tx, params.id, body.reason),
    present: getSigning,
  }),
  write(routes.countersign, {
    prepare: (context, { params, caller }) => prepareSealedCopy(context, params.id, caller.ip),
    change: (tx, { params }, sealed) => countersign(tx, params.id, sealed),
    present: getSigning,
  }),
  write(routes.uploadSignedCopy, {
    prepare: (context, { file }) => storeOpenable(context, context.actor.orgId, file),
    change: (tx, { params, query }, file) => recordSignedCopy(tx, params.id, file, query.on),
    present: getDocument,
  }),
]
