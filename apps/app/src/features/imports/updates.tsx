import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { View } from 'react-native'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, useTheme } from '../../ui/theme'
import type { ImportKind } from './kinds'
import { Unlisted } from './unlisted'
import { placeText, valueText } from './value-text'

/** What changes, the old value beside the new. */
export function Updates({ kind, result: { updates, updated } }: { kind: ImportKind; result: ImportResult }) {
  const { wide } = useTheme()
  const styles = useStyles()
  if (updated === 0) return null
  return (
    <Card title={t`To update`} gap={0}>
      <FirstFew items={updates} count={8}>
        {(lines) => (
          <Divided>
            {lines.map((line) => (
              <View key={placeText(line)} style={styles.line}>
                <Text strong style={styles.name}>
                  {line.name}
                </Text>
                <Stack grow={wide} gap={2}>
                  {line.changes.map(({ field, from, to }) => (
                    <Row key={field} align="flex-start">
                      <Text color="muted" style={styles.field}>
                        {kind.label(field)}
                      </Text>
                      <Text style={styles.values}>
                        {from !== null && `${valueText(field, from)} → `}
                        <Text strong>{valueText(field, to)}</Text>
                      </Text>
                    </Row>
                  ))}
                </Stack>
              </View>
            ))}
          </Divided>
        )}
      </FirstFew>
      <Unlisted lines={updated - updates.length} />
    </Card>
  )
}

const useStyles = makeStyles(({ wide }) => ({
  line: { flexDirection: wide ? 'row' : 'column', columnGap: 16, paddingVertical: 9 },
  name: { width: wide ? 180 : undefined },
  field: { width: wide ? 180 : 108, flexShrink: 0 },
  values: { flex: 1, minWidth: 0 },
}))
