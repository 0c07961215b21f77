import { notFound } from '@crm/domain/errors'
import { warrantiesOf } from '@crm/domain/french-law/warranties'
import type { Handover } from '@crm/domain/handover/contract'
import { momentAt } from '@crm/domain/wall-clock'
import { languageOf, type Reader } from '../../access/actor.ts'
import { visibleDocuments, visibleSales } from '../../access/scopes.ts'
import type { Download } from '../../platform/files.ts'
import { balanceOf } from '../payments/payments.ts'
import { openSlots, SLOT } from './slots.ts'

export async function getHandover(reader: Reader, saleId: string): Promise<Handover> {
  const { step, stepOn, worksAcceptedOn } = await saleOnSite(reader, saleId)
  const report = await visibleDocuments(reader)
    .select('id')
    .where(({ and }) => and({ saleId, purpose: 'handoverReport' }))
    .orderBy('id', 'desc')
    .executeTakeFirst()
  return {
    slot: (await slotOf(reader, saleId)) ?? null,
    freeSlots: await openSlots(reader)
      .select(SLOT)
      .where('sales.id', '=', saleId)
      .orderBy('day')
      .orderBy('time')
      .execute(),
    balance: await balanceOf(reader, saleId),
    reportId: report?.id ?? null,
    warranties:
      step === 'delivered' && reader.actor.org.legalRules === 'france'
        ? warrantiesOf(stepOn, worksAcceptedOn)
        : [],
  }
}

export async function handoverEvent(reader: Reader, saleId: string): Promise<Download> {
  const { lot, name, address, postcode, city, version } = await saleOnSite(reader, saleId)
  const { on, time, minutes } = (await slotOf(reader, saleId)) ?? notFound()
  const title = { en: 'Handover', fr: 'Livraison' }[languageOf(reader)]
  const { createEvent } = await import('ics')
  const { error, value } = createEvent({
    // A calendar then replaces the appointment that was moved.
    uid: `handover-${saleId}`,
    sequence: version,
    productId: 'New Home Sales CRM',
    title: `${title} · Lot ${lot} · ${name}`,
    location: [address, postcode, city].filter(Boolean).join(' '),
    start: momentAt(on, time, reader.actor.org.timeZone).getTime(),
    duration: { minutes },
  })
  if (!value) throw error
  return { name: `${title}.ics`, contentType: 'text/calendar; charset=utf-8', content: Buffer.from(value) }
}

async function saleOnSite(reader: Reader, id: string) {
  const sale = await visibleSales(reader)
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .innerJoin('units', 'units.id', 'sales.unitId')
    .select([
      'step',
      'stepOn',
      'sales.version',
      'lot',
      'name',
      'address',
      'postcode',
      'city',
      'worksAcceptedOn',
    ])
    .where('sales.id', '=', id)
    .executeTakeFirst()
  return sale ?? notFound()
}

function slotOf({ db }: Reader, saleId: string) {
  return db.selectFrom('slots').select(SLOT).where('saleId', '=', saleId).executeTakeFirst()
}
