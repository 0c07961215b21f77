import { listUsers } from '@crm/domain/accounts/user-contract'
import type { ProjectSummary } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { View } from 'react-native'
import { paths } from '../../data/paths'
import { useRead } from '../../data/queries'
import { IconButton } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'

interface Step {
  title: string
  detail: string
  done: boolean
  href?: string
}

const hasHomes = ({ counts, withheldCount }: ProjectSummary) =>
  [withheldCount, ...Object.values(counts)].some((count) => count > 0)

export default function Checklist({ projects, onEnd }: { projects: ProjectSummary[]; onEnd: () => void }) {
  const users = useRead(listUsers, { query: { limit: 2 } }).data?.items
  const [project] = projects
  const steps: Step[] = [
    {
      title: t`Name your first project`,
      detail: t`A name, a city and a delivery quarter.`,
      done: project !== undefined,
      href: paths.newProject,
    },
    {
      title: t`Import its price grid`,
      detail: t`Your own Excel file, as it is.`,
      done: projects.some(hasHomes),
      href: project && paths.importGrid(project.id),
    },
    {
      title: t`Invite your team`,
      detail: t`Colleagues and partners each get their own access.`,
      done: (users?.length ?? 0) > 1,
      href: paths.users,
    },
  ]
  const [done, total] = [steps.filter((step) => step.done).length, steps.length]
  useEffect(() => {
    if (done === total) onEnd()
  }, [done, total, onEnd])
  if (!users || done === total) return null

  const dismiss = (
    <Row gap={4} style={{ marginRight: -10, marginVertical: -8 }}>
      <Text color="muted">{t`${done} of ${total} done`}</Text>
      <IconButton label={t`Hide these steps`} icon={X} onPress={onEnd} />
    </Row>
  )
  return (
    <Card title={t`Get ready to sell`} action={dismiss} style={{ paddingBottom: 6 }}>
      <Divided>
        {steps.map((step, index) => (
          <StepRow key={step.title} {...step} number={index + 1} />
        ))}
      </Divided>
    </Card>
  )
}

function StepRow({ title, detail, done, href, number }: Step & { number: number }) {
  const styles = useStyles()
  const open = !done && href !== undefined
  const content = (
    <>
      <View style={[styles.disc, done && styles.done]}>
        {done ? (
          <Icon glyph={Check} color="onAccent" size={16} />
        ) : (
          <Text strong color="accent">
            {number}
          </Text>
        )}
      </View>
      <Stack grow>
        <Text strong color={open ? 'text' : 'muted'}>
          {title}
        </Text>
        <Text size="small" color="muted">
          {done ? t`Done` : detail}
        </Text>
      </Stack>
      {open && <Icon glyph={ChevronRight} color="muted" />}
    </>
  )
  return open ? (
    <Touchable href={href} feedback="fade" style={styles.step}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.step}>{content}</View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  done: { backgroundColor: colors.accent },
}))
