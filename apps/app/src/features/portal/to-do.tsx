import { listDeadlines } from '@crm/domain/deadlines/contract'
import { getBuyerFiles } from '@crm/domain/follow-up/buyer-contract'
import { getFollowUp } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { useList, useRead } from '../../data/queries'
import { Card, Divided } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Pending } from '../../ui/states'
import { useDocuments } from '../documents/use-documents'
import { BuyerSigningDialog } from '../signing/buyer-signing-dialog'
import { useSigning } from '../signing/use-signing'
import { TaskRow } from './task-row'
import { tasksOf } from './tasks'
import { useWorksTasks } from './use-works-tasks'

/** The most urgent task is opened out, and a tap opens another. */
export function ToDo({ sale }: { sale: Sale }) {
  const { tasks, ...reading } = useTasks(sale)
  const [chosen, setChosen] = useState<string>()
  const [signing, setSigning] = useState(false)
  if (!tasks) return <Pending {...reading} rows={2} />
  const opened = tasks.find(({ key }) => key === chosen) ?? tasks[0]

  return (
    <Card gap={0} style={{ paddingVertical: 4 }}>
      {!opened && (
        <Item
          title={t`Nothing to do for now`}
          detail={t`We will tell you when we need you.`}
          leading={<Icon glyph={CircleCheck} color="green" size={22} />}
        />
      )}
      <Divided>
        {tasks.map((task) => (
          <TaskRow
            key={task.key}
            saleId={sale.id}
            task={task}
            opened={task === opened}
            onOpen={() => setChosen(task.key)}
            onSign={() => setSigning(true)}
          />
        ))}
      </Divided>
      {signing && <BuyerSigningDialog saleId={sale.id} onClose={() => setSigning(false)} />}
    </Card>
  )
}

function useTasks(sale: Sale) {
  const params = { id: sale.id }
  const french = useMe().organization.legalRules === 'france'
  const deadlines = useList(listDeadlines, { query: { saleId: sale.id } }, { whole: true })
  const documents = useDocuments(sale.id)
  const files = useRead(getBuyerFiles, { params })
  const signing = useSigning(sale.id)
  const appointmentTime = useRead(getFollowUp, { params }).data?.deedAppointmentTime
  const works = useWorksTasks(sale)
  const failed = [deadlines, documents, files, signing, ...works.reads].filter(({ failure }) => failure)
  // Until all of it is known, “Nothing to do” could be untrue.
  const tasks =
    deadlines.items && documents.current && files.data && signing.loaded && works.tasks
      ? tasksOf({
          sale,
          french,
          appointmentTime,
          deadlines: deadlines.items,
          documents: documents.current,
          files: files.data.buyers,
          signing: signing.open,
        }).concat(works.tasks)
      : undefined
  return { tasks, failure: failed[0]?.failure ?? null, retry: () => failed.forEach(({ retry }) => retry?.()) }
}
