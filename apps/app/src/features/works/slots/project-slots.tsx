import { listSlots, removeSlot } from '@crm/domain/handover/contract'
import { getProjectPayments } from '@crm/domain/payments/contract'
import type { Output } from '@crm/domain/route'
import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import KeyRound from 'lucide-react-native/icons/key-round'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useWrite } from '../../../data/actions'
import { paths } from '../../../data/paths'
import { useList, useRead } from '../../../data/queries'
import { currentFormats } from '../../../platform/language'
import { Button, IconButton } from '../../../ui/button'
import { Card, Divided } from '../../../ui/card'
import { Chip } from '../../../ui/chip'
import { Item } from '../../../ui/item'
import { ListState } from '../../../ui/list-state'
import { Column } from '../column'
import { placeLabel } from '../labels'
import { OfferSlotsDialog } from './offer-slots-dialog'

export function ProjectSlots({ project }: { project: Project }) {
  const params = { id: project.id }
  const list = useList(listSlots, { params })
  const slots = list.items ?? []
  const sales = useRead(getProjectPayments, { params }, { enabled: slots.some(({ saleId }) => saleId) }).data
    ?.sales
  const [offering, setOffering] = useState(false)
  return (
    <Column action={{ label: t`Offer slots`, icon: CalendarPlus, onPress: () => setOffering(true) }}>
      {slots.length === 0 && (
        <ListState
          list={list}
          empty={{
            icon: KeyRound,
            title: t`No slots ahead`,
            text: t`Offer days and times for the keys. Each buyer picks one in their portal.`,
          }}
        />
      )}
      {[...new Set(slots.map(({ on }) => on))].map((day) => (
        <Card
          key={day}
          gap={0}
          role="group"
          aria-label={currentFormats().longDay(day)}
          title={withWeekday(day)}
        >
          <Divided>
            {slots
              .filter(({ on }) => on === day)
              .map((slot) => (
                <SlotRow
                  key={slot.id}
                  slot={slot}
                  buyers={sales?.find(({ saleId }) => saleId === slot.saleId)?.buyers}
                />
              ))}
          </Divided>
        </Card>
      ))}
      {list.hasMore && <Button kind="quiet" label={t`Show more`} onPress={list.loadMore} />}
      {offering && <OfferSlotsDialog project={project} onClose={() => setOffering(false)} />}
    </Column>
  )
}

function withWeekday(day: string): string {
  const { locale, longDay } = currentFormats()
  const weekday = new Date(day).toLocaleDateString(locale, { weekday: 'long', timeZone: 'UTC' })
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)} ${longDay(day)}`
}

function SlotRow({
  slot,
  buyers = [],
}: {
  slot: Output<typeof listSlots>['items'][number]
  buyers?: string[]
}) {
  const { id, time: name, minutes, building, saleId, lot } = slot
  const { run, pending } = useWrite(removeSlot)
  const terms = [`${minutes}\u00A0min`, building && placeLabel(building)]
  const join = (parts: (string | null)[]) => parts.filter(Boolean).join(' · ')
  return saleId === null || lot === null ? (
    <Item
      title={name}
      detail={join(terms)}
      trailing={
        <>
          <Chip tone="green" label={t`Available`} />
          <IconButton
            label={t`Remove ${name}`}
            icon={X}
            disabled={pending}
            onPress={() => run({ params: { id } })}
          />
        </>
      }
    />
  ) : (
    <Item
      title={join([name, t`Lot ${lot}`])}
      detail={join([...terms, currentFormats().list(buyers)])}
      href={paths.sale(saleId)}
      trailing={<Chip tone="blue" label={t`Booked`} />}
    />
  )
}
