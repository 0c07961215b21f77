import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { dropVisit, type Visit } from '../../../data/visits/kept'
import { Button } from '../../../ui/button'
import { Card } from '../../../ui/card'
import { ConfirmDialog } from '../../../ui/dialog'
import { Row } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { useTheme } from '../../../ui/theme'
import { WizardFrame } from '../../reservation/wizard-frame'

interface VisitFrameProps {
  visit: Visit
  buttons?: ReactNode
  onClose: () => void
  children: ReactNode
}

export function VisitFrame({ visit: { lot, step, buyers, projectName }, ...frame }: VisitFrameProps) {
  const summary = useTheme().wide && (
    <Card title={buyers} gap={2}>
      <Text color="muted">{projectName}</Text>
    </Card>
  )
  return <WizardFrame {...frame} title={t`Handover of lot ${lot}`} step={step + 1} summary={summary} />
}

export function DiscardVisitButton({ saleId }: { saleId: string }) {
  const [asking, setAsking] = useState(false)
  const label = t`Discard this handover`
  return (
    <Row style={{ marginLeft: -8 }}>
      <Button kind="quiet" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={label}
          text={t`All that was entered, photos included, is erased from this device.`}
          confirm={{ kind: 'danger', label: t`Discard`, onPress: () => dropVisit(saleId) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  )
}
