import { getFollowUp } from '@crm/domain/follow-up/contract'
import { getSale, type Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { type ReactNode, useEffect, useState } from 'react'
import { useRead } from '../../data/queries'
import { Dialog } from '../../ui/dialog'
import { Pending, type Reading } from '../../ui/states'
import type { FollowedSale } from '../follow-up/followed-sale'
import type { TaskDialogProps } from './task'

const UNNOTICED_MS = 300

/** A dialog that waits for its record. A quick answer opens it with no skeleton flashing first. */
export function LoadedDialog<Data>(props: {
  read: Reading & { data?: Data }
  onClose: () => void
  children: (data: Data) => ReactNode
}) {
  const { data, failure, retry } = props.read
  const [slow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), UNNOTICED_MS)
    return () => clearTimeout(timer)
  }, [])
  if (data !== undefined) return props.children(data)
  return (
    slow && (
      <Dialog title={failure ? t`Unavailable` : t`Loading`} onClose={props.onClose}>
        <Pending failure={failure} retry={retry} rows={2} />
      </Dialog>
    )
  )
}

/** Makes a task's dialog from one that needs the sale as it is now. */
export function withSale(draw: (props: TaskDialogProps & { sale: Sale }) => ReactNode) {
  return (props: TaskDialogProps) => <WithSale {...props}>{(sale) => draw({ ...props, sale })}</WithSale>
}

export function withFollowUp(draw: (props: TaskDialogProps & FollowedSale) => ReactNode) {
  return (props: TaskDialogProps) => (
    <WithFollowUp {...props}>{(followed) => draw({ ...props, ...followed })}</WithFollowUp>
  )
}

type Loading<Data> = TaskDialogProps & { children: (data: Data) => ReactNode }

function WithSale({ task, ...dialog }: Loading<Sale>) {
  return (
    <LoadedDialog {...dialog} read={useRead(getSale, { params: { id: task.targetId } }, { fresh: true })} />
  )
}

function WithFollowUp({ task, ...dialog }: Loading<FollowedSale>) {
  const input = { params: { id: task.targetId } }
  const sale = useRead(getSale, input, { fresh: true })
  const followUp = useRead(getFollowUp, input, { fresh: true })
  const data = sale.data && followUp.data && { sale: sale.data, followUp: followUp.data }
  return <LoadedDialog {...dialog} read={{ ...(sale.failure ? sale : followUp), data }} />
}
