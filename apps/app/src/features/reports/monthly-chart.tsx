import { reportedEvents } from '@crm/domain/reports/filters'
import { t } from '@lingui/core/macro'
import { type ComponentRef, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { Card } from '../../ui/card'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { chartColumns } from './chart-columns'
import { abridged, figureLabel, figureNames, type SectionProps, written } from './figures'
import type { Span } from './periods'

const DRAWN = ['reservations', 'cancellations', 'deeds'] as const

/** Reservations and deeds rise from the axis and cancellations hang from it, all on one scale. */
export function MonthlyChart({ report, measure, span, onOpen }: SectionProps & { span: Span }) {
  const styles = useStyles()
  const plotHeight = useTheme().wide ? 180 : 140
  const slide = useRef<ComponentRef<typeof ScrollView>>(null)
  const { yearly, columns } = chartColumns(report, span, measure)
  const above = Math.max(1, ...columns.flatMap(({ reservations, deeds }) => [reservations, deeds]))
  const below = Math.max(...columns.map(({ cancellations }) => cancellations))
  const sized = (value: number) => ({ height: value && Math.max(2, (plotHeight * value) / (above + below)) })

  return (
    <Card title={yearly ? t`Year by year` : t`Month by month`}>
      <Row wrap gap={16} style={styles.legend}>
        {DRAWN.map((name) => (
          <Row key={name} gap={6}>
            <View style={[styles.swatch, styles[name]]} />
            <Text size="small" color="muted">
              {figureLabel(name)}
            </Text>
          </Row>
        ))}
        <Text size="small" color="muted">{t`The figures are net reservations.`}</Text>
      </Row>
      <ScrollView
        ref={slide}
        horizontal
        contentContainerStyle={styles.columns}
        // Where the months don't all fit, the latest are in view.
        onContentSizeChange={() => slide.current?.scrollToEnd({ animated: false })}
      >
        {columns.map(({ title, label, year, span: filters, ...figures }) => {
          const net = figures.netReservations
          const spoken = figureNames.map((name) => `${figureLabel(name)} ${written(figures[name], measure)}`)
          return (
            <Touchable
              key={filters.from}
              aria-label={[title, ...spoken].join(', ')}
              onPress={() => onOpen({ title, events: reportedEvents, filters })}
              style={styles.column}
            >
              <Text
                size="small"
                strong={net !== 0}
                color={net < 0 ? 'red' : net ? 'text' : 'muted'}
                align="center"
              >
                {abridged(net, measure)}
              </Text>
              <View style={[styles.bars, styles.rising, sized(above)]}>
                <View style={[styles.bar, styles.reservations, sized(figures.reservations)]} />
                <View style={[styles.thinBar, styles.deeds, sized(figures.deeds)]} />
              </View>
              <View style={styles.axis} />
              <View style={[styles.bars, styles.hanging, sized(below)]}>
                <View style={[styles.bar, styles.cancellations, sized(figures.cancellations)]} />
                <View style={styles.thinBar} />
              </View>
              <Text size="small" color="muted" align="center">
                {[label, year].filter(Boolean).join('\n')}
              </Text>
            </Touchable>
          )
        })}
      </ScrollView>
    </Card>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  legend: { rowGap: 2 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, width: 50, paddingVertical: 6, borderRadius: radius.control },
  bars: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  rising: { alignItems: 'flex-end', marginTop: 6 },
  hanging: { alignItems: 'flex-start', marginBottom: 6 },
  axis: { height: 1, backgroundColor: colors.control },
  bar: { width: wide ? 28 : 20, borderRadius: 2 },
  thinBar: { width: wide ? 12 : 8, borderRadius: 2 },
  reservations: { backgroundColor: colors.tones.blue.solid },
  cancellations: { backgroundColor: colors.tones.red.solid },
  deeds: { backgroundColor: colors.tones.grey.solid },
}))
