import type { Presales } from '@crm/domain/reports/contract'
import { plural, t } from '@lingui/core/macro'
import { View } from 'react-native'
import { currentFormats } from '../../platform/language'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, useTheme } from '../../ui/theme'

const FIRMEST_FIRST = ['deeded', 'secured', 'atRisk'] as const
const TONES = { deeded: 'grey', secured: 'blue', atRisk: 'amber' } as const

/** The whole bar is the project's value. */
export function PresalesBar({ presales }: { presales: Presales }) {
  const { tones } = useTheme().colors
  const styles = useStyles()
  const { money, percent } = currentFormats()
  const words = { deeded: t`Deeded`, secured: t`Secured`, atRisk: t`At risk` }
  const parts = FIRMEST_FIRST.map((standing) => ({
    ...presales[standing],
    label: words[standing],
    backgroundColor: tones[TONES[standing]].solid,
  }))
  return (
    <Stack gap={12}>
      <View>
        {presales.threshold !== null && <ThresholdLabel threshold={presales.threshold} />}
        <Row aria-hidden gap={0} align="stretch" style={styles.track}>
          {parts.map(({ label, backgroundColor, percent: share }) => (
            <View key={label} style={{ width: `${share}%`, backgroundColor }} />
          ))}
        </Row>
        {presales.threshold !== null && <View style={[styles.mark, { left: `${presales.threshold}%` }]} />}
      </View>
      <Row align="flex-start" style={styles.legend}>
        {parts.map(({ label, backgroundColor, count, ...share }) => (
          <Stack key={label} grow role="group" aria-label={label}>
            <Row gap={5}>
              <View style={[styles.key, { backgroundColor }]} />
              <Text size="small" color="muted">
                {label}
              </Text>
            </Row>
            <Text strong>{percent(share.percent)}</Text>
            <Text size="small" color="muted">
              {money(share.amount)}
            </Text>
            <Text size="small" color="muted">
              {plural(count, { one: '# sale', other: '# sales' })}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  )
}

/** Beside its mark, on the side that has more room. */
function ThresholdLabel({ threshold }: { threshold: number }) {
  const before = threshold > 50
  return (
    <Text
      size="small"
      strong
      align={before ? 'right' : undefined}
      style={[
        { paddingHorizontal: 6, paddingBottom: 4 },
        before ? { marginRight: `${100 - threshold}%` } : { marginLeft: `${threshold}%` },
      ]}
    >
      {`${t`Lender’s threshold`} ${currentFormats().percent(threshold)}`}
    </Text>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 16, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.border },
  mark: { position: 'absolute', top: 2, bottom: -4, width: 2, marginLeft: -1, backgroundColor: colors.text },
  legend: { maxWidth: 480 },
  key: { width: 8, height: 8, borderRadius: 2 },
}))
