import { refuse } from '@crm/domain/errors'
import { editUnit, getUnit, listUnits, type Unit } from '@crm/domain/stock/unit-contract'
import { annexTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'
import Unlink from 'lucide-react-native/icons/unlink'
import { showFailure, useWrite } from '../../data/actions'
import { api } from '../../data/api'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { useOffline } from '../../platform/connectivity'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button, IconButton } from '../../ui/button'
import { Fact } from '../../ui/card'
import { Row } from '../../ui/layout'
import { Popover } from '../../ui/popover'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { unitPriceLabel, unitTypeLabel } from './labels'
import { UnitChoices } from './unit-choices'

type Linked = Unit['annexes'][number]

const nameOf = ({ type, lot }: Linked) => `${unitTypeLabel(type)} ${lot}`

/** A home's annex, or an annex's home. */
export function LinkedLot({
  label,
  linked,
  detachFrom,
}: {
  label: string
  linked: Linked
  detachFrom?: string
}) {
  const { target } = useTheme()
  const { mutate: detach, isPending } = useMoveAnnex(detachFrom ?? null, null)
  const offline = useOffline()
  const name = nameOf(linked)
  const extra = linked.price > 0 ? ` · +${currentFormats().money(linked.price)}` : ''
  return (
    <Row gap={4}>
      <Touchable
        href={paths.unit(linked.id)}
        feedback="fade"
        style={{ flex: 1, minHeight: target, justifyContent: 'center' }}
      >
        <Fact label={label}>
          <Text strong color="accent">
            {name}
          </Text>
          {extra}
        </Fact>
      </Touchable>
      {detachFrom !== undefined && (
        <IconButton
          label={t`Detach ${name}`}
          icon={Unlink}
          disabled={isPending || offline}
          onPress={() => detach(linked)}
        />
      )}
    </Row>
  )
}

export function AttachButton({ home }: { home: Unit }) {
  const { mutate: attach, isPending } = useMoveAnnex(null, home.id)
  const title = t`Attach a parking or cellar`
  return (
    <Popover
      title={title}
      trigger={(open, isOpen) => (
        <Button
          kind="quiet"
          writes
          icon={Plus}
          label={title}
          pending={isPending}
          aria-expanded={isOpen}
          onPress={open}
        />
      )}
    >
      {(close) => (
        <FreeAnnexes
          home={home}
          onChoose={(annex) => {
            close()
            attach(annex)
          }}
        />
      )}
    </Popover>
  )
}

function FreeAnnexes({ home, onChoose }: { home: Unit; onChoose: (annex: Linked) => void }) {
  // An annex takes its home's status, so a withheld one is not offered to a home that would put it on sale.
  const list = useList(
    listUnits,
    {
      query: {
        projectId: home.projectId,
        type: [...annexTypes],
        status: home.withheld ? ['available', 'withheld'] : ['available'],
      },
    },
    { whole: true },
  )
  if (!list.items || list.hasMore) return <Pending rows={2} failure={list.failure} retry={list.retry} />
  const free = list.items.filter(({ homeId }) => homeId === null)
  if (free.length === 0)
    return (
      <Text
        color="muted"
        style={{ padding: 10 }}
      >{t`No parking or cellar is free. Add one, or detach one from another home.`}</Text>
    )
  return (
    <UnitChoices
      units={free}
      label={(annex) => `${nameOf(annex)} · ${unitPriceLabel(annex)}`}
      onChoose={onChoose}
    />
  )
}

function useMoveAnnex(fromHomeId: string | null, homeId: string | null) {
  const { send } = useWrite(editUnit)
  return useMutation({
    async mutationFn({ id }: Linked) {
      // Lists carry no version. An annex that a colleague has just moved is not taken from its new home.
      const annex = await api(getUnit, { params: { id } })
      if (annex.homeId !== fromHomeId) refuse({ code: 'stale_version' })
      return send({ params: { id }, body: { homeId, version: annex.version } })
    },
    onSuccess(annex) {
      const { lot } = annex
      if (homeId) toast.success(t`Lot ${lot} attached`)
      else
        toast.success(annex.price > 0 ? t`Lot ${lot} detached` : t`Lot ${lot} detached. It has no price yet.`)
    },
    onError: showFailure,
  })
}
