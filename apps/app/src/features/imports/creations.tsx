import { sum } from '@crm/domain/money'
import type { ImportResult, PlannedLine } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { ScrollView } from 'react-native'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Row, Stack } from '../../ui/layout'
import { type Column, TableCells, TableHead } from '../../ui/table'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { buildingLabel, floorLabel } from '../stock/labels'
import type { ImportKind } from './kinds'
import { Unlisted } from './unlisted'
import { placeText, valueText } from './value-text'

const IN_THE_NAME = new Set(['firstName', 'lastName', 'companyName'])
const UNCLEAR_ALONE = new Set([
  'outdoorM2',
  'vatRate',
  'home',
  'budget',
  'birthDate',
  'birthPlace',
  'siren',
  'signatory',
])
const LETTER_WIDTH = 7.5
const [LEAST_LETTERS, MOST_LETTERS] = [6, 44]

/** The new records with every value that was read: a table at a desk, and lines of text on a phone. */
export function Creations({
  kind,
  result: { creations, created },
}: {
  kind: ImportKind
  result: ImportResult
}) {
  const { wide } = useTheme()
  if (created === 0) return null
  const given = new Set(creations.flatMap(({ changes }) => changes.map(({ field }) => field)))
  const fields = kind.columns
    .flatMap((field) => (field === 'status' ? [field, 'step'] : [field]))
    .filter((field) => given.has(field) && !IN_THE_NAME.has(field))
  const Lines = wide ? AsTable : AsText
  return (
    <Card title={t`To create`} gap={0}>
      <FirstFew items={creations} count={8}>
        {(lines) => <Lines kind={kind} fields={fields} lines={lines} />}
      </FirstFew>
      <Unlisted lines={created - creations.length} />
    </Card>
  )
}

interface LinesProps {
  kind: ImportKind
  fields: string[]
  lines: PlannedLine[]
}

const valueOf = ({ changes }: PlannedLine, wanted: string) =>
  changes.find(({ field }) => field === wanted)?.to ?? null

function AsTable({ kind, fields, lines }: LinesProps) {
  function column(title: string, cell: (line: PlannedLine) => string): Column<PlannedLine, never> {
    const letters = Math.max(LEAST_LETTERS, title.length, ...lines.map((line) => cell(line).length))
    return { title, cell, flex: Math.min(letters, MOST_LETTERS) }
  }
  const columns = [
    { ...column(kind.nameLabel, ({ name }) => name), strong: true },
    ...fields.map((field) => ({
      ...column(kind.label(field), (line) => valueText(field, valueOf(line, field))),
      right: lines.some((line) => typeof valueOf(line, field) === 'number'),
    })),
  ]
  const width = sum(columns.map(({ flex }) => flex * LETTER_WIDTH + 16))
  return (
    <ScrollView horizontal contentContainerStyle={{ width, minWidth: '100%' }}>
      <Stack grow>
        <Divided>
          <TableHead columns={columns} />
          {lines.map((line) => (
            <TableCells key={placeText(line)} columns={columns} item={line} />
          ))}
        </Divided>
      </Stack>
    </ScrollView>
  )
}

function AsText({ kind, fields, lines }: LinesProps) {
  function phrase(line: PlannedLine, field: string) {
    const value = valueOf(line, field)
    if (value === null || field === 'price') return []
    if (field === 'floor') return floorLabel(Number(value))
    if (field === 'building') return buildingLabel(String(value))
    return UNCLEAR_ALONE.has(field)
      ? `${kind.label(field)} ${valueText(field, value)}`
      : valueText(field, value)
  }
  return (
    <Divided>
      {lines.map((line) => (
        <Stack key={placeText(line)} style={{ paddingVertical: 9 }}>
          <Row spread>
            <Text strong>{line.name}</Text>
            {fields.includes('price') && <Text>{valueText('price', valueOf(line, 'price'))}</Text>}
          </Row>
          <Text size="small" color="muted" numberOfLines={4}>
            {fields.flatMap((field) => phrase(line, field)).join(' · ')}
          </Text>
        </Stack>
      ))}
    </Divided>
  )
}
