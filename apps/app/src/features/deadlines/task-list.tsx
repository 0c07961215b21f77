import type { Deadline } from '@crm/domain/deadlines/contract'
import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Row } from '../../ui/layout'
import { Pending, type Reading } from '../../ui/states'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { kinds } from './kinds'
import type { Task } from './task'
import { TaskRow } from './task-row'

const MORE = 20

interface TaskListProps {
  list: Reading & { items?: readonly Deadline[]; hasMore: boolean; loadMore: () => void }
  empty: string
  withDeal?: boolean
}

export function tasksOf(deadlines: readonly Deadline[] = []): Task[] {
  const tasks = new Map<string, Task>()
  for (const deadline of deadlines) {
    const { kind, targetId, subjectId } = deadline
    const id = [kind, targetId, kinds[kind](1).each ? '' : subjectId].join()
    const task = tasks.get(id) ?? { ...deadline, id, deadlines: [] }
    task.deadlines.push(deadline)
    tasks.set(id, task)
  }
  return [...tasks.values()]
}

/** The first few lines, so that what lies beneath stays in reach. A line's dialog outlives it. */
export function TaskList({ list, empty, withDeal }: TaskListProps) {
  const few = useTheme().wide ? 4 : 3
  const [extra, setExtra] = useState(0)
  const [open, setOpen] = useState<Task>()
  // A dialog may lead to another screen, and would cover it.
  if (!useIsFocused() && open) setOpen(undefined)
  const tasks = tasksOf(list.items)
  const shown = tasks.slice(0, few + extra)

  function showMore() {
    setExtra(extra + MORE)
    if (shown.length + MORE > tasks.length) list.loadMore()
  }

  return (
    <>
      {!list.items && !list.failure && <Pending failure={null} rows={1} />}
      {(list.items ? tasks.length === 0 : list.failure !== null) && (
        <Row spread style={{ minHeight: 44 }}>
          <Text color="muted">{list.items ? empty : list.failure}</Text>
          {!list.items && <Button kind="quiet" label={t`Try again`} onPress={list.retry} />}
        </Row>
      )}
      <Divided>
        {shown.map((task) => (
          <TaskRow key={task.id} task={task} withDeal={withDeal} onAct={() => setOpen(task)} />
        ))}
      </Divided>
      <Row style={{ marginLeft: 24 }}>
        {(shown.length < tasks.length || list.hasMore) && (
          <Button kind="quiet" label={t`Show more`} onPress={showMore} />
        )}
        {shown.length > few && <Button kind="quiet" label={t`Show fewer`} onPress={() => setExtra(0)} />}
      </Row>
      {open && kinds[open.kind](1).action?.dialog({ task: open, onClose: () => setOpen(undefined) })}
    </>
  )
}
