import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { plural, t } from '@lingui/core/macro'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { type Progress, ProgressBar } from '../../ui/progress-bar'
import { Text } from '../../ui/text'
import { hasUnreadSheet } from './outcome'

/** The file, and what is being done with it. */
export function FileBar({
  name,
  progress,
  onChange,
}: {
  name: string
  progress?: Progress
  onChange?: () => void
}) {
  return (
    <Row gap={12}>
      <Icon glyph={FileSpreadsheet} color="accent" size={24} />
      <Stack grow>
        <Text strong numberOfLines={1}>
          {name}
        </Text>
        {progress ? (
          <ProgressBar {...progress} />
        ) : (
          <Text size="small" color="muted">{t`Nothing is saved yet.`}</Text>
        )}
      </Stack>
      <Button label={t`Change file`} disabled={!onChange} onPress={onChange} />
    </Row>
  )
}

export function Counts({ result }: { result: ImportResult }) {
  if (hasUnreadSheet(result)) return null
  const { created, updated, unchanged, invalid, sales } = result
  const counts = [
    { count: created, label: t`To create`, color: 'green' },
    { count: updated, label: t`To update`, color: 'blue' },
    { count: unchanged, label: t`Up to date`, color: 'text' },
    { count: invalid, label: t`To fix`, color: 'red' },
  ] as const
  return (
    <Card gap={12}>
      <Row align="flex-start">
        {counts.map(({ count, label, color }) => (
          <Stack key={label} grow role="group" aria-label={`${count} ${label}`}>
            <Text size="large" color={count > 0 ? color : 'muted'}>
              {currentFormats().number(count)}
            </Text>
            <Text size="small" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      {sales > 0 && (
        <Notice
          tone="blue"
          text={plural(sales, {
            one: '# running sale will be recorded, with no notification, mail or new contract.',
            other: '# running sales will be recorded, with no notification, mail or new contract.',
          })}
        />
      )}
      {unchanged > 0 && created + updated + invalid === 0 && (
        <Notice tone="green" text={t`Everything in this file is already here.`} />
      )}
    </Card>
  )
}
