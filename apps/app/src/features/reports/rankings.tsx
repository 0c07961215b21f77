import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { View } from 'react-native'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Row } from '../../ui/layout'
import { Tabs } from '../../ui/tabs'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import {
  abridged,
  eventsOf,
  type FigureFilters,
  figureLabel,
  figureNames,
  type SectionProps,
  written,
} from './figures'

const filtersOf = {
  byProject: (projectId) => ({ projectId }),
  bySalesperson: (userId) => ({ userId, channel: 'direct' }),
  byPartner: (partnerId) => ({ partnerId }),
} satisfies Record<string, (id: string) => FigureFilters>

export function Rankings({ report, measure, onOpen }: SectionProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const [by, setBy] = useState<keyof typeof filtersOf>('byProject')
  const rows = [...report[by]].sort((a, b) => b.netReservations[measure] - a.netReservations[measure])

  function line(row: (typeof rows)[number]) {
    return (
      <View key={row.id} style={styles.line}>
        <Text strong numberOfLines={2} style={styles.name}>
          {row.name}
        </Text>
        <Row gap={0} style={styles.cells}>
          {figureNames.map((name) => {
            const [title, value] = [`${row.name} · ${figureLabel(name)}`, row[name][measure]]
            return (
              <Touchable
                key={name}
                aria-label={`${title}, ${written(value, measure)}`}
                onPress={() => onOpen({ title, events: eventsOf[name], filters: filtersOf[by](row.id) })}
                style={[styles.cell, styles.figure]}
              >
                <Text align="right" strong={name === 'netReservations'} color={value ? 'text' : 'muted'}>
                  {(wide ? written : abridged)(value, measure)}
                </Text>
              </Touchable>
            )
          })}
        </Row>
      </View>
    )
  }

  return (
    <Card title={t`Results`}>
      <Tabs
        tabs={[
          { value: 'byProject', label: t`Projects` },
          { value: 'bySalesperson', label: t`Salespeople` },
          { value: 'byPartner', label: t`Partners` },
        ]}
        value={by}
        onChange={setBy}
      />
      {rows.length === 0 ? (
        <Text color="muted">{t`None in this period.`}</Text>
      ) : (
        <View>
          <Row aria-hidden gap={0} style={[styles.cells, styles.head]}>
            {figureNames.map((name) => (
              <Text key={name} size="small" color="muted" align="right" numberOfLines={1} style={styles.cell}>
                {name === 'netReservations' ? t`Net` : figureLabel(name)}
              </Text>
            ))}
          </Row>
          <FirstFew key={by} items={rows} count={10}>
            {(first) => <Divided>{first.map(line)}</Divided>}
          </FirstFew>
        </View>
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ wide, target }) => ({
  line: wide ? { flexDirection: 'row', alignItems: 'center', paddingVertical: 3 } : { paddingTop: 10 },
  name: wide ? { flex: 1 } : { marginBottom: -6 },
  cells: { width: wide ? '70%' : '100%' },
  head: { alignSelf: 'flex-end', paddingVertical: 4 },
  cell: { flex: 1, paddingHorizontal: wide ? 8 : 0 },
  figure: { minHeight: target, justifyContent: 'center', borderRadius: radius.control },
}))
