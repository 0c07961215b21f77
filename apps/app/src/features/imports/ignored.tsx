import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { Card } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Text } from '../../ui/text'
import { placeText } from './value-text'

export function Ignored({ ignored }: Pick<ImportResult, 'ignored'>) {
  if (ignored.length === 0) return null
  return (
    <Card title={t`Left out as totals, remarks or other sheets`} gap={4}>
      <FirstFew items={ignored} count={5}>
        {(lines) =>
          lines.map((line) => (
            <Text key={placeText(line)} color="muted" numberOfLines={2}>
              {`${placeText(line)} · ${line.text}`}
            </Text>
          ))
        }
      </FirstFew>
    </Card>
  )
}
