import { sum } from '@crm/domain/money'
import { sql } from 'kysely'
import type { Context, Reader } from '../../access/actor.ts'
import { actingFor } from '../../access/load-actors.ts'
import type { Job } from '../../platform/jobs.ts'
import { transact } from '../../platform/work.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { addDocument, addRecord } from '../documents/add-document.ts'
import { languageOfBuyers } from '../documents/facts.ts'
import { produceDocument } from '../documents/produce-document.ts'
import { tellBuyers } from '../inbox/notify-readers.ts'
import { factsOfSale } from '../sales/facts.ts'
import { getSaleRecord } from '../sales/sale-record.ts'
import { callLetter, certificateName } from './letters.ts'
import { getStatement } from './statements.ts'

const SALES_AT_ONCE = 4

/** Writes the letters of new calls, a few sales at a time so that other users' PDFs and requests go on. */
export const callLettersJob: Job = {
  name: 'call-letters',
  cron: '*/15 * * * *',
  async run(work) {
    const pending = await work.db
      .selectFrom('fundCalls')
      .select(['id', 'orgId', 'saleId', 'byUserId'])
      .where('letterPending', '=', sql.lit(true))
      .orderBy('id')
      .execute()
    const sales = Map.groupBy(pending, ({ saleId }) => saleId).values()
    async function writeInTurn() {
      for (const calls of sales) {
        for (const { id, orgId, byUserId } of calls) {
          const context = { ...work, actor: await actingFor(work.db, orgId, byUserId) }
          // One that fails stays pending, and holds up no other.
          await writeLetter(context, id).catch((error: unknown) => work.report(error, 'job call-letters'))
        }
      }
    }
    await Promise.all(Array.from({ length: SALES_AT_ONCE }, writeInTurn))
  },
}

async function writeLetter(context: Context, id: string): Promise<void> {
  const call = await pendingCall(context, id).executeTakeFirst()
  if (!call) return
  const { saleId, certificateId } = call
  const facts = await factsOfSale(context, await getSaleRecord(context, saleId))
  const language = languageOfBuyers(facts)
  const { calls } = await getStatement(context, saleId)
  const due = calls.find((each) => each.id === id)?.due ?? 0
  const arrears = sum(calls.filter(({ number }) => number < call.number).map((each) => each.due))
  const produced = await produceDocument(context, facts, callLetter(language, { ...call, due, arrears }))

  await transact(context, async (tx) => {
    if (!(await pendingCall(tx, id).forNoKeyUpdate('fundCalls').executeTakeFirst())) return
    if (certificateId) {
      const name = `${certificateName[language]} · ${call.stageName}`
      await addDocument(tx, {
        saleId,
        name,
        fileId: certificateId,
        kind: 'upload',
        purpose: 'certificate',
        status: 'received',
        audience: 'buyer',
      })
    }
    const { id: documentId } = await addRecord(tx, saleId, produced)
    await tx.db
      .updateTable('fundCalls')
      .set({ documentId, letterPending: false })
      .where('id', '=', id)
      .execute()
    await mailBuyers(tx, { saleId, documentId, fileId: produced.file.id }, 'fundCall', {
      stage: call.stageName,
      due,
      dueOn: call.dueOn,
    })
    await tellBuyers(tx, saleId, 'fundsCalled')
  })
}

function pendingCall({ db }: Reader, id: string) {
  return db
    .selectFrom('fundCalls')
    .innerJoin('reaches', 'reaches.id', 'fundCalls.reachId')
    .innerJoin('projects', 'projects.id', 'fundCalls.projectId')
    .selectAll('fundCalls')
    .select(['reachedOn', 'certificateId', 'lateInterestPercent'])
    .where(({ and }) => and({ 'fundCalls.id': id, letterPending: true }))
}
