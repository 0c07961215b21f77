import type { ReportedEvent } from '@crm/domain/reports/filters'
import { listSales } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { CountToggle } from '../../ui/count-toggle'
import { Dialog } from '../../ui/dialog'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { Touchable } from '../../ui/touchable'
import { SaleRow } from '../sales/sales-list'
import { type Behind, figureLabel } from './figures'

/** It makes way for the sale that is opened from it, and is there again on the way back. */
export function SalesBehind({ onClose, ...behind }: Behind & { onClose: () => void }) {
  const { title, events } = behind
  const [event, setEvent] = useState(events[0] ?? 'reservation')
  const lists = {
    reservation: useSales(behind, 'reservation'),
    cancellation: useSales(behind, 'cancellation'),
    deed: useSales(behind, 'deed'),
  }
  if (!useIsFocused()) return null
  const { items, failure, retry, hasMore, loadMore } = lists[event]
  const choices = events.map((value) => ({
    value,
    label: figureLabel(`${value}s`),
    count: lists[value].totalCapped ? undefined : lists[value].total,
  }))
  return (
    <Dialog title={title} onClose={onClose}>
      {events.length > 1 && (
        <CountToggle label={t`Sales`} choices={choices} value={event} onChange={setEvent} />
      )}
      {!items && <Pending failure={failure} retry={retry} rows={2} />}
      {items?.length === 0 && <Text color="muted">{t`None in this period.`}</Text>}
      <Divided>
        {items?.map((sale) => (
          <Touchable key={sale.id} href={paths.sale(sale.id)} feedback="fade">
            {/* A late step would take the place of the price. */}
            <SaleRow sale={{ ...sale, stepDueOn: null }} />
          </Touchable>
        ))}
        {hasMore && <Button kind="quiet" label={t`Show more`} onPress={loadMore} />}
      </Divided>
    </Dialog>
  )
}

function useSales({ events, filters }: Behind, event: ReportedEvent) {
  return useList(listSales, { query: { ...filters, event } }, { enabled: events.includes(event) })
}
