import { randomInt } from 'node:crypto'
import { authorize, notFound, refuse } from '@crm/domain/errors'
import type { Updateable } from 'kysely'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { ofBuyersSale } from '../../access/buyer-scopes.ts'
import { countAttempt } from '../../http/attempts.ts'
import type { Tables } from '../../platform/database/tables.ts'
import { normalizeCode, sha256 } from '../../platform/secrets.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { toContact } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { lockOpenSigning } from './locks.ts'
import { signersOf } from './queries.ts'

const CODE_LIFE_MS = 15 * 60_000

/** Counted outside the transaction, so that a refusal does not undo the count. */
export async function countSignerAttempt(
  context: Context,
  id: string,
  what: 'code' | 'signature',
): Promise<void> {
  const { contactId } = await findSigner(context, id)
  await countAttempt(context, [
    { key: `${what} of ${contactId}`, max: 5, minutes: 15 },
    { key: `${what} of ${contactId} in a day`, max: 20, minutes: 24 * 60 },
  ])
}

export async function sendSigningCode(tx: Tx, id: string): Promise<void> {
  const { org } = tx.actor
  const { signer, signing } = await lockSigner(tx, id)
  const contact = await tx.db
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', signer.contactId)
    .executeTakeFirstOrThrow()
  const to = toContact(contact, org) ?? refuse({ code: 'buyer_lacks_email' })
  if (!tx.mailer) refuse({ code: 'mail_not_set_up' })
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await update(tx, id, { email: to.email, codeHash: sha256(id + code), codeSentAt: tx.now })
  await sendMail(tx, to, {
    kind: 'signingCode',
    facts: { org: org.name, document: signing.documentName, signer: to.name },
    secret: code,
  })
}

export async function sign(tx: Tx, id: string, typed: string, ipAddress: string): Promise<string> {
  const { signer, signing } = await lockSigner(tx, id)
  const isFresh = tx.now.getTime() < (signer.codeSentAt?.getTime() ?? 0) + CODE_LIFE_MS
  // A code is void once the buyer's address has changed.
  if (
    !isFresh ||
    signer.email !== signer.currentEmail ||
    signer.codeHash !== sha256(id + normalizeCode(typed))
  )
    refuse({ code: 'code_invalid' })
  await update(tx, id, { signedAt: tx.now, codeHash: null, ipAddress, userId: tx.actor.id })
  await tellReaders(tx, { saleId: signing.saleId, audience: 'all' }, 'buyerSigned')
  return signing.id
}

export async function declineToSign(tx: Tx, id: string, declineReason: string): Promise<string> {
  const { signing } = await lockSigner(tx, id)
  await update(tx, id, { declineReason, userId: tx.actor.id })
  await tx.db.updateTable('signings').set({ status: 'declined' }).where('id', '=', signing.id).execute()
  await tellReaders(tx, { saleId: signing.saleId, audience: 'all' }, 'signingDeclined')
  return signing.id
}

async function findSigner(reader: Reader, id: string) {
  const signer = reader.db
    .selectFrom('signers')
    .select(['signingId', 'contactId'])
    .where(ofBuyersSale(reader, 'signers'))
  return (await signer.where('id', '=', id).executeTakeFirst()) ?? notFound()
}

async function lockSigner(tx: Tx, id: string) {
  const signing = await lockOpenSigning(tx, (await findSigner(tx, id)).signingId)
  const signer = (await signersOf(tx, signing.id)).find((each) => each.id === id) ?? notFound()
  authorize(signer.isOurs)
  return signer.signedAt ? refuse({ code: 'signing_closed' }) : { signer, signing }
}

async function update({ db }: Tx, id: string, change: Updateable<Tables['signers']>): Promise<void> {
  await db.updateTable('signers').set(change).where('id', '=', id).execute()
}
