import { contactName } from '@crm/domain/contacts/names'
import { refuse } from '@crm/domain/errors'
import { PDF } from '@crm/domain/fields'
import type * as routes from '@crm/domain/follow-up/contract'
import { formats } from '@crm/domain/format'
import type { Body } from '@crm/domain/route'
import { checkSaleIsUnderWay } from '@crm/domain/sales/policy'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { addressedTo, currentPrints, keyChanges, lastSigned } from '../documents/drift.ts'
import { languageOfBuyers } from '../documents/facts.ts'
import {
  type ProducedDocument,
  produceDocument,
  recordDocument,
  type Source,
} from '../documents/produce-document.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { factsOfSale } from '../sales/facts.ts'
import { refuseUnlawfulDeposit } from '../sales/generate-document.ts'
import { lockSale } from '../sales/lock-sale.ts'
import { getSaleRecord, type SaleRecord } from '../sales/sale-record.ts'
import { letters, termNames } from './letters.ts'
import { buyerWhoMayWithdraw } from './withdrawal.ts'

type Asked = Body<typeof routes.writeLetter>

export async function prepareLetter(context: Context, saleId: string, asked: Asked) {
  const { facts, source } = await planLetter(context, await getSaleRecord(context, saleId), asked)
  return produceDocument(context, facts, source)
}

export async function recordLetter(
  tx: Tx,
  saleId: string,
  asked: Asked,
  produced: ProducedDocument,
): Promise<string> {
  const { facts } = await planLetter(tx, (await lockSale(tx, saleId)).sale, asked)
  // The portal is no notice in law, so a withdrawal notice stays with the team, who send it.
  const audience = asked.purpose === 'withdrawalNotice' ? 'team' : 'buyer'
  const document = await recordDocument(tx, produced, { saleId, facts, audience })
  await tellReaders(tx, document, 'documentAdded')
  return document.id
}

async function planLetter(reader: Reader, sale: SaleRecord, { purpose, contactId }: Asked) {
  checkSaleIsUnderWay(sale)
  if (!sale.signedOn && purpose !== 'cashWaiver') refuse({ code: 'sale_not_signed' })
  const addressee =
    purpose === 'withdrawalNotice' ? buyerWhoMayWithdraw(reader, sale, contactId).id : undefined
  const facts = addressedTo(await factsOfSale(reader, sale), addressee)
  const language = languageOfBuyers(facts)
  const prints = await currentPrints(reader, sale.id)
  const signedOn = formats[language].longDay(sale.signedOn ?? facts.today)
  const source: Source = {
    ...letters[language][purpose],
    id: null,
    kind: 'notice',
    language,
    purpose,
    letter: { signedOn },
  }

  if (addressee) {
    const name = `${source.name} · ${facts.buyers.map(contactName).join()}`
    return {
      facts,
      source: { ...source, name, contactId: addressee, enclosures: await signedPdfs(reader, prints) },
    }
  }
  if (purpose !== 'amendment') return { facts, source }
  const changes = keyChanges(lastSigned(prints, sale), facts).map((change) => ({
    ...change,
    term: termNames[language][change.field],
  }))
  if (changes.length === 0 || !isBeforeDeed(sale.step)) refuse({ code: 'nothing_to_amend' })
  await refuseUnlawfulDeposit(reader, sale)
  const name = `${source.name} ${prints.filter((print) => print.purpose === 'amendment' && print.signedOn).length + 1}`
  return { facts, source: { ...source, name, letter: { signedOn, changes, name } } }
}

/** It is the contract itself that is notified, with its amendments. A photo of one is for the sender to print. */
function signedPdfs({ db }: Reader, prints: Row<'documents'>[]) {
  const signed = prints.filter(({ kind, signedOn }) => signedOn ?? kind === 'contract')
  return db
    .selectFrom('files')
    .select(['id', 'orgId'])
    .where(
      isAnyOf(
        'id',
        signed.flatMap(({ fileId }) => fileId ?? []),
      ),
    )
    .where('contentType', '=', PDF)
    .orderBy('id')
    .execute()
}
