import { listOptions } from '@crm/domain/options/contract'
import { listWaitingEntries } from '@crm/domain/options/waiting-contract'
import { getTimeline, TIMELINE_LENGTH, type TimelineEntry } from '@crm/domain/prospects/contract'
import { listRegistrations } from '@crm/domain/registrations/contract'
import { listSales } from '@crm/domain/sales/contract'
import { useList, useRead } from '../../data/queries'

/** Most contacts have no deal, so a kind is only asked for when the timeline cannot rule it out. */
export function useLiveDeals(contactId: string) {
  const { data, error } = useRead(getTimeline, { params: { id: contactId } })
  const entries = data?.entries ?? []
  const unsure = error !== null || entries.length === TIMELINE_LENGTH
  const ifAny = (kind: TimelineEntry['kind']) => ({
    enabled: unsure || entries.some((entry) => entry.kind === kind),
  })

  const query = { contactId }
  const sales = useList(listSales, { query }, ifAny('saleStep'))
  const options = useList(listOptions, { query: { ...query, status: ['active'] } }, ifAny('option'))
  const registrations = useList(listRegistrations, { query }, ifAny('registration'))
  const places = useList(listWaitingEntries, { query })
  return {
    sales: sales.items?.filter(({ step }) => step !== 'cancelled') ?? [],
    options: options.items ?? [],
    registrations: registrations.items?.filter(({ status }) => status === 'accepted') ?? [],
    places: places.items ?? [],
  }
}
