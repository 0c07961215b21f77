import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import type { LineError } from '@crm/domain/spreadsheets/line-errors'
import { t } from '@lingui/core/macro'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import type { ImportKind } from './kinds'
import { lineErrorText } from './line-error-text'
import { lacksColumn } from './outcome'
import { Unlisted } from './unlisted'
import { placeText } from './value-text'

/** What is wrong, each cause told once above the lines that share it. */
export function LineErrors({ kind, result }: { kind: ImportKind; result: ImportResult }) {
  if (result.errors.length === 0) return null
  return (
    <Card title={t`To fix`} gap={0}>
      <FirstFew items={byCause(kind, result)} count={5}>
        {(causes) => (
          <Divided>
            {causes.map(({ column, text, errors }) => (
              <Stack key={column + text} gap={2} style={{ paddingVertical: 10 }}>
                <Text>
                  {column !== '' && <Text strong>{`${column} · `}</Text>}
                  {text}
                </Text>
                <FirstFew items={errors.map(whereText)} count={3}>
                  {(places) =>
                    places.map((place) => (
                      <Text key={place} color="red" selectable>
                        {place}
                      </Text>
                    ))
                  }
                </FirstFew>
              </Stack>
            ))}
          </Divided>
        )}
      </FirstFew>
      <Unlisted lines={result.invalid - new Set(result.errors.map(placeText)).size} />
    </Card>
  )
}

function byCause(kind: ImportKind, result: ImportResult) {
  const causes = new Map<string, { column: string; text: string; errors: LineError[] }>()
  for (const error of result.errors) {
    const column = error.column === error.field ? kind.label(error.column) : error.column
    const text = lineErrorText(lacksColumn(result, error) ? { ...error, code: 'column_missing' } : error)
    const cause = causes.get(column + text) ?? { column, text, errors: [] }
    cause.errors.push(error)
    causes.set(column + text, cause)
  }
  return [...causes.values()]
}

function whereText({ name, value, ...place }: LineError): string {
  return [placeText(place), name, value && t`“${value}”`].filter(Boolean).join(' · ')
}
