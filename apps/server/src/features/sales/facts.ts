import { type Reader, today } from '../../access/actor.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { loadBuyers } from './buyers.ts'
import type { SaleRecord } from './sale-record.ts'

interface Deal extends Pick<SaleFacts, 'lines' | 'buyers' | 'terms'> {
  projectId: string
  ownerId: string
}

/** Completes a deal with everything else that its documents print. */
export async function gatherFacts(reader: Reader, { projectId, ownerId, ...deal }: Deal): Promise<SaleFacts> {
  const { db, actor } = reader
  const project = await db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  const annexes = await db
    .selectFrom('projectAnnexes')
    .innerJoin('files', 'files.id', 'projectAnnexes.fileId')
    .selectAll('files')
    .where('projectId', '=', projectId)
    .orderBy('projectAnnexes.id')
    .execute()
  const owner = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow()
  return {
    ...deal,
    today: today(reader),
    org: actor.org,
    project,
    annexes,
    ownerName: owner.name,
  }
}

export async function factsOfSale(reader: Reader, sale: SaleRecord): Promise<SaleFacts> {
  const lines = await reader.db
    .selectFrom('saleLines')
    .innerJoin('units', 'units.id', 'saleLines.unitId')
    .select(['lot', 'type', 'building', 'floor', 'surfaceM2', 'outdoorM2', 'orientation'])
    .select(['saleLines.price', 'saleLines.vatRate'])
    .where('saleLines.saleId', '=', sale.id)
    .orderBy('position')
    .execute()
  const { price, discount, financing, loanAmount, deposit, plannedDeedOn } = sale
  return gatherFacts(reader, {
    projectId: sale.projectId,
    ownerId: sale.userId,
    lines,
    buyers: await loadBuyers(reader, sale.buyerContactIds, sale),
    terms: { price, discount, financing, loanAmount, deposit, plannedDeedOn },
  })
}
