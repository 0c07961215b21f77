import { getAttachment } from '@crm/domain/documents/attachment-contract'
import type { Reach } from '@crm/domain/payments/schedule-contract'
import { plural, t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { useFile } from '../../../data/actions'
import { shortDay } from '../../../data/dates'
import { useMe } from '../../../data/me'
import { currentFormats } from '../../../platform/language'
import { Row, Stack } from '../../../ui/layout'
import { ActionMenu } from '../../../ui/menu'
import { ProgressBar } from '../../../ui/progress-bar'
import { Text } from '../../../ui/text'
import { placeLabel } from '../labels'
import { WithdrawDialog } from './withdraw-dialog'

/** Where and when a stage was reached, what it called, and how its letters are coming along. */
export function ReachLine({ stageName, reach }: { stageName: string; reach: Reach }) {
  const { building, certificateId, calls: count, lettersPending } = reach
  const { role } = useMe()
  const file = useFile(getAttachment)
  const [withdrawing, setWithdrawing] = useState(false)
  const written = count - lettersPending
  const summary = [
    building !== null && placeLabel(building),
    shortDay(reach.on),
    count > 0 && plural(count, { one: '# call', other: '# calls' }),
    count > 0 && currentFormats().money(reach.amount),
  ]
    .filter(Boolean)
    .join(' · ')
  return (
    <Row>
      <Stack grow gap={2}>
        <Text size="small" color="muted">
          {summary}
        </Text>
        {lettersPending > 0 && (
          <ProgressBar label={t`Letters: ${written} of ${count}`} share={written / count} />
        )}
      </Stack>
      <ActionMenu
        pending={file.pending}
        actions={[
          certificateId !== null && {
            label: t`Architect’s certificate`,
            icon: FileText,
            onPress: () => file.open({ params: { id: certificateId } }),
          },
          role === 'admin' && {
            label: t`Withdraw the stage`,
            icon: Undo,
            danger: true,
            writes: true,
            onPress: () => setWithdrawing(true),
          },
        ]}
      />
      {withdrawing && (
        <WithdrawDialog
          reach={reach}
          summary={`${stageName} · ${summary}`}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </Row>
  )
}
