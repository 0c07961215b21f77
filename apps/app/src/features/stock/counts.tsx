import type { ProjectSummary, UnitCounts } from '@crm/domain/stock/project-contract'
import { salesProgress } from '@crm/domain/stock/units'
import { plural, t } from '@lingui/core/macro'
import { memo } from 'react'
import { View } from 'react-native'
import { currentFormats } from '../../platform/language'
import { Card } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { unitStatusTone } from './labels'

const COUNTED = ['available', 'optioned', 'reserved', 'sold'] as const
// Equal columns would cut “Disponibles” on a phone.
const COLUMN_SHARE = { available: 9, optioned: 8, reserved: 8, sold: 7 }
const FURTHEST_FIRST = ['sold', 'reserved', 'optioned', 'available'] as const

export const CountsCard = memo(function CountsCard({ project }: { project: ProjectSummary }) {
  const { wide } = useTheme()
  const styles = useStyles()
  const withheld = withheldLabel(project)
  return (
    <Card style={wide && styles.sideBySide} gap={wide ? 24 : 12}>
      <Stack grow={wide} gap={10}>
        <Counts counts={project.counts} />
        <CountsBar project={project} />
      </Stack>
      <View style={wide ? styles.progressBeside : styles.progressBelow}>
        <Text size="large">{progressLabel(project)}</Text>
        <Text size="small" color="muted">{t`reserved or sold`}</Text>
        {withheld && (
          <Text size="small" color="muted">
            {withheld}
          </Text>
        )}
      </View>
    </Card>
  )
})

export function Counts({ counts }: { counts: UnitCounts }) {
  const { tones } = useTheme().colors
  const styles = useStyles()
  const words = countWords(counts)
  return (
    <Row gap={4} align="flex-start">
      {COUNTED.map((status) => (
        <Stack
          key={status}
          style={{ flex: COLUMN_SHARE[status] }}
          accessible
          role="group"
          aria-label={`${counts[status]} ${words[status]}`}
        >
          <Text size="large">{counts[status]}</Text>
          <Row gap={5}>
            <View style={[styles.key, { backgroundColor: tones[unitStatusTone[status]].solid }]} />
            <Text size="small" color="muted" numberOfLines={1}>
              {words[status]}
            </Text>
          </Row>
        </Stack>
      ))}
    </Row>
  )
}

/** Fills from the left as the project sells. */
export function CountsBar({ project: { counts, withheldCount } }: { project: ProjectSummary }) {
  const { tones, border } = useTheme().colors
  const styles = useStyles()
  const parts = FURTHEST_FIRST.filter((status) => counts[status] > 0)
  return (
    <Row aria-hidden gap={2} style={styles.bar}>
      {parts.map((status) => (
        <View
          key={status}
          style={[
            styles.part,
            { flex: counts[status], backgroundColor: tones[unitStatusTone[status]].solid },
          ]}
        />
      ))}
      {(withheldCount > 0 || parts.length === 0) && (
        <View style={[styles.part, { flex: withheldCount || 1, backgroundColor: border }]} />
      )}
    </Row>
  )
}

export function progressLabel({ counts, withheldCount }: ProjectSummary): string {
  return currentFormats().percent(salesProgress(counts, withheldCount))
}

export function withheldLabel({ withheldCount }: ProjectSummary): string | null {
  return withheldCount > 0 ? plural(withheldCount, { one: '# withheld', other: '# withheld' }) : null
}

// English has one word for any number, but French agrees.
function countWords({ available, optioned, reserved, sold }: UnitCounts) {
  return {
    available: plural(available, { one: 'Available', other: 'Available' }),
    optioned: plural(optioned, { one: 'Optioned', other: 'Optioned' }),
    reserved: plural(reserved, { one: 'Reserved', other: 'Reserved' }),
    sold: plural(sold, { one: 'Sold', other: 'Sold' }),
  }
}

const useStyles = makeStyles(({ colors }) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  progressBeside: { paddingLeft: 24, borderLeftWidth: 1, borderColor: colors.border },
  progressBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  key: { width: 8, height: 8, borderRadius: 2 },
  bar: { overflow: 'hidden', borderRadius: radius.pill },
  part: { height: 8 },
}))
