import { t } from '@lingui/core/macro'
import { View } from 'react-native'
import { currentFormats } from '../../platform/language'
import { Card } from '../../ui/card'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius, type Tone, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { cancelReasonLabel } from '../sales/labels'
import { eventsOf, type Measure, type SectionProps, written } from './figures'

export function Conversion({ report: { conversion }, onOpen }: SectionProps) {
  const sold = (label: string, name: 'reservations' | 'deeds') => ({
    label,
    value: conversion[name],
    onPress: () => onOpen({ title: label, events: eventsOf[name], filters: { ofNewContacts: 'true' } }),
  })
  return (
    <Shares
      title={t`From contact to deed`}
      empty={t`No contact was added in this period.`}
      note={t`In people: a couple counts as two.`}
      tone="blue"
      measure="count"
      whole={conversion.contacts}
      parts={[
        { label: t`New contacts`, value: conversion.contacts },
        { label: t`Reached an option`, value: conversion.options },
        sold(t`Reached a reservation`, 'reservations'),
        sold(t`Reached the deed`, 'deeds'),
      ]}
    />
  )
}

export function CancellationReasons({ report, measure, onOpen }: SectionProps) {
  const parts = report.cancellationsByReason.map(({ reason, ...figure }) => {
    const label = cancelReasonLabel(reason)
    const onPress = () => onOpen({ title: label, events: eventsOf.cancellations, filters: { reason } })
    return { label, value: figure[measure], onPress }
  })
  return (
    <Shares
      title={t`Cancellations by reason`}
      empty={t`None in this period.`}
      tone="red"
      measure={measure}
      whole={report.cancellations[measure]}
      parts={parts.sort((a, b) => b.value - a.value)}
    />
  )
}

interface SharesProps {
  title: string
  empty: string
  note?: string
  tone: Tone
  measure: Measure
  whole: number
  parts: { label: string; value: number; onPress?: () => void }[]
}

function Shares({ title, empty, note, tone, measure, whole, parts }: SharesProps) {
  const styles = useStyles()
  const backgroundColor = useTheme().colors.tones[tone].solid

  function line({ label, value, onPress }: SharesProps['parts'][number]) {
    const share = (100 * value) / whole
    const [figure, percent] = [written(value, measure), currentFormats().percent(Math.round(share))]
    const frame = { 'aria-label': [label, figure, percent].join(', '), style: styles.line }
    const content = (
      <>
        <Row>
          <Stack grow>
            <Text>{label}</Text>
          </Stack>
          <Text strong>{figure}</Text>
          <Text color="muted" align="right" style={styles.percent}>
            {percent}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { backgroundColor, width: `${share}%` }]} />
        </View>
      </>
    )
    return onPress ? (
      <Touchable key={label} {...frame} onPress={onPress}>
        {content}
      </Touchable>
    ) : (
      <View key={label} {...frame} accessible role="group">
        {content}
      </View>
    )
  }

  return (
    <Card title={title} style={styles.card}>
      {whole > 0 ? <View>{parts.map(line)}</View> : <Text color="muted">{empty}</Text>}
      {whole > 0 && note !== undefined && (
        <Text size="small" color="muted">
          {note}
        </Text>
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  line: { gap: 4, padding: 8, marginHorizontal: -8, borderRadius: radius.control },
  percent: { minWidth: 44 },
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill },
}))
