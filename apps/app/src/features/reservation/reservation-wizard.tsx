import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useBackButton } from '../../platform/back-button'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Form, LeaveGuard } from '../../ui/form/form'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { PriceSummary } from '../sales/price-summary'
import type { Situation } from './assess'
import { BuyersStep } from './buyers-step'
import { DepositStep } from './deposit-step'
import { FinancingStep } from './financing-step'
import { PriceStep } from './price-step'
import { useWizard, type Wizard } from './use-wizard'
import { wizardSteps } from './values'
import { WizardFrame } from './wizard-frame'

interface ReservationWizardProps {
  unitId: string
  situation: Situation
  /** Why the unit can no longer be reserved, if it went while the wizard was open. */
  obstacle: string | null
  onSubmitted: (sale: Sale) => void
  onClose: () => void
}

export function ReservationWizard({
  unitId,
  situation,
  obstacle,
  onSubmitted,
  onClose,
}: ReservationWizardProps) {
  const { wide } = useTheme()
  const wizard = useWizard(unitId, situation, onSubmitted)
  const { index, sale } = wizard
  useBackButton(index > 0, wizard.back)
  const lot = situation.quote.lines[0]?.lot ?? ''
  const { title, action, Step } = {
    buyers: { title: t`Buyers`, action: t`Next: price`, Step: BuyersStep },
    price: { title: t`Price`, action: t`Next: financing`, Step: PriceStep },
    financing: { title: t`Financing`, action: t`Next: deposit`, Step: FinancingStep },
    deposit: {
      title: t`Deposit and contract`,
      action: sale ? t`Submit correction` : t`Submit reservation`,
      Step: DepositStep,
    },
  }[wizardSteps[index]?.name ?? 'buyers']

  const buttons = (
    <>
      {index > 0 && <Button label={t`Back`} onPress={wizard.back} />}
      <Button
        kind="primary"
        grow={!wide}
        label={action}
        disabled={wizard.blocked}
        writes={index === wizardSteps.length - 1}
        pending={wizard.pending}
        onPress={wizard.next}
      />
    </>
  )
  return (
    <WizardFrame
      title={sale ? t`Correct the reservation of lot ${lot}` : t`Reserve lot ${lot}`}
      step={index + 1}
      onClose={onClose}
      summary={(wide || index > 0) && <Summary wizard={wizard} />}
      buttons={buttons}
    >
      <Text heading={2} size="title">
        {title}
      </Text>
      {sale?.correctionNote ? (
        <Notice tone="amber" title={t`Sent back for correction`} text={sale.correctionNote} />
      ) : null}
      <Form form={{ submit: wizard.next, failure: wizard.failure ?? obstacle }}>
        <Step wizard={wizard} />
      </Form>
      <LeaveGuard unsaved={wizard.unsaved} />
    </WizardFrame>
  )
}

function Summary({ wizard: { deal, values, quote, index } }: { wizard: Wizard }) {
  const { discount, deposit, loanAmount } = deal.body
  const atLastStep = index === wizardSteps.length - 1
  return (
    <Card title={quote.projectName} gap={2} style={{ paddingBottom: 8 }}>
      {values.buyers.length > 0 && (
        <Text color="muted">{currentFormats().list(values.buyers.map(({ name }) => name))}</Text>
      )}
      <PriceSummary
        lines={deal.lines}
        price={deal.price}
        discount={Math.min(discount, deal.price)}
        deposit={atLastStep ? deposit : undefined}
        loanAmount={loanAmount}
      />
    </Card>
  )
}
