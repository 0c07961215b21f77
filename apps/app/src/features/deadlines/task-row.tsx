import { type Day, daysBetween, laterDay } from '@crm/domain/calendar'
import { plural, t } from '@lingui/core/macro'
import { shortDay, today } from '../../data/dates'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { useTheme } from '../../ui/theme'
import { lateness } from '../sales/due'
import { kinds } from './kinds'
import type { Task } from './task'

const SOON_DAYS = 14

/** With `withDeal`, the row names its sale or option and leads to it. */
export function TaskRow({ task, withDeal, onAct }: { task: Task; withDeal?: boolean; onAct: () => void }) {
  const { wide } = useTheme()
  const { role } = useMe()
  const { icon, title, each, waited, action } = kinds[task.kind](task.deadlines.length)
  const about = each ? task.deadlines.map(each) : [task.subject]
  const amount = task.amount !== null && currentFormats().money(task.amount)
  const facts = withDeal
    ? [!waited && task.contactName, task.lot, wide && task.projectName, ...about, amount]
    : [...about, !each && dueText(task)]
  const chip = dueChip(waited ? task.deadlines.map(({ dueOn }) => dueOn).reduce(laterDay) : task.dueOn)
  return (
    <Item
      title={title}
      detail={[...new Set(facts)].filter(Boolean).join(' · ')}
      href={withDeal ? paths[task.targetType](task.targetId) : undefined}
      leading={<Icon glyph={icon} color="muted" size={20} />}
      beneath={!wide && chip}
      trailing={
        <Row gap={12}>
          {wide && chip}
          {action?.roles.includes(role) && (
            <Stack style={wide && { minWidth: 88 }}>
              <Button
                writes
                label={action.label}
                aria-label={[action.label, title, !each && task.subject, withDeal && task.lot]
                  .filter(Boolean)
                  .join(', ')}
                onPress={onAct}
              />
            </Stack>
          )}
        </Row>
      }
    />
  )
}

function dueText(task: Task): string {
  const [day, late] = [shortDay(task.dueOn), task.dueOn < today()]
  if (task.amount === null) return late ? t`Was due ${day}` : t`Due ${day}`
  const amount = currentFormats().money(task.amount)
  return late ? t`${amount} was due on ${day}` : t`${amount} is due on ${day}`
}

function dueChip(dueOn: Day) {
  const late = lateness(dueOn)
  if (late) return <Chip tone="red" label={late} />
  const days = daysBetween(today(), dueOn)
  const label = days === 0 ? t`Today` : plural(days, { one: '# day left', other: '# days left' })
  return days <= SOON_DAYS && <Chip tone="amber" label={label} />
}
