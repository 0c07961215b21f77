import { addToDay } from '@crm/domain/calendar'
import { listDeadlines } from '@crm/domain/deadlines/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { today } from '../../data/dates'
import { useList } from '../../data/queries'
import { Card } from '../../ui/card'
import { CountToggle } from '../../ui/count-toggle'
import { useTheme } from '../../ui/theme'
import { KeptVisits } from '../handover/kept-visits'
import { TaskList, tasksOf } from './task-list'

type Period = 'late' | 'today' | 'week'

/** What is late, due today or due within seven days, across sales and options. */
export function ToDo(scope: { owner: 'mine' | 'all'; projectId?: string }) {
  const { wide } = useTheme()
  const inDays = (days: number) => addToDay(today(), { days })
  const lists = {
    late: useList(listDeadlines, { query: { ...scope, to: inDays(-1) } }),
    today: useList(listDeadlines, { query: { ...scope, from: today(), to: today() } }),
    week: useList(listDeadlines, { query: { ...scope, from: inDays(1), to: inDays(7) } }),
  }
  const [chosen, setChosen] = useState<Period>()
  const period = chosen ?? (lists.late.total === 0 ? 'today' : 'late')

  function countOf(counted: Period) {
    const { items, total = 0 } = lists[counted]
    return items && total - items.length + tasksOf(items).length
  }

  const periods = (
    <CountToggle<Period>
      label={t`To do`}
      value={period}
      onChange={setChosen}
      choices={[
        { value: 'late', label: t`Late`, count: countOf('late'), tone: 'red' },
        { value: 'today', label: t`Today`, count: countOf('today'), tone: 'amber' },
        { value: 'week', label: t`This week`, count: countOf('week') },
      ]}
    />
  )
  const empty = {
    late: t`Nothing is late.`,
    today: t`Nothing is due today.`,
    week: t`Nothing is due in the next seven days.`,
  }[period]
  return (
    <>
      <KeptVisits />
      <Card {...frame()} action={wide && periods}>
        {!wide && periods}
        <TaskList withDeal list={lists[period]} empty={empty} />
      </Card>
    </>
  )
}

export function SaleToDo({ saleId }: { saleId: string }) {
  const list = useList(listDeadlines, { query: { saleId } }, { whole: true })
  return (
    <Card {...frame()}>
      <TaskList list={list} empty={t`Nothing is left to do on this sale.`} />
    </Card>
  )
}

function frame() {
  const title = t`To do`
  return {
    title,
    role: 'region',
    'aria-label': title,
    gap: 2,
    style: { paddingTop: 12, paddingBottom: 4 },
  } as const
}
