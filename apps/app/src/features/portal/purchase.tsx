import { getSale, type Sale } from '@crm/domain/sales/contract'
import type { Milestone } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Avatar } from '../../ui/avatar'
import { Card } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { ProgressTrack } from '../../ui/progress-track'
import { Loaded } from '../../ui/states'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'
import { ReachButtons } from '../contacts/reach-buttons'
import { SaleDocuments } from '../documents/sale-documents'
import { Discussion } from '../messages/discussion'
import { lotsLabel } from '../sales/labels'
import { PriceSummary } from '../sales/price-summary'
import { CancelledNotice } from '../sales/sale-notices'
import { stopsOf } from '../sales/timeline'
import { typeAndSurface } from '../stock/labels'
import { Plan } from '../stock/plan'
import { RequestedFiles } from './requested-files'

export function Purchase({ saleId }: { saleId: string }) {
  const read = useRead(getSale, { params: { id: saleId } })
  return (
    <Loaded read={read}>
      {(sale) => (
        <>
          <HomeCard sale={sale} />
          <RequestedFiles saleId={sale.id} />
          {sale.step === 'cancelled' ? (
            <CancelledNotice sale={sale} />
          ) : (
            <Card>
              <ProgressTrack
                across={false}
                stops={stopsOf(sale, milestoneInPlainWords).filter(({ step }) => step !== 'submitted')}
              />
            </Card>
          )}
          <Card title={t`Your documents`} gap={0}>
            <SaleDocuments sale={sale} />
          </Card>
          <Card title={t`Messages`} gap={0}>
            <Discussion sale={sale} />
          </Card>
          {sale.step !== 'cancelled' && sale.lines[0]?.hasPlan && (
            <Card>
              <Plan unitId={sale.unitId} />
            </Card>
          )}
          <Card title={t`Price`} gap={0} style={{ paddingBottom: 8 }}>
            <PriceSummary {...sale} />
          </Card>
          <Card style={{ paddingVertical: 4 }}>
            <Item
              title={sale.userName}
              detail={t`Your contact`}
              leading={<Avatar name={sale.userName} />}
              trailing={<ReachButtons compact name={sale.userName} email={sale.userEmail} />}
            />
          </Card>
        </>
      )}
    </Loaded>
  )
}

function HomeCard({ sale }: { sale: Sale }) {
  const { colors } = useTheme()
  const quarter = currentFormats().quarter(sale.deliveryQuarter)
  return (
    <Stack style={{ backgroundColor: colors.accent, borderRadius: radius.card, padding: 16 }}>
      <Text size="large" color="onAccent">
        {[sale.lines[0] && typeAndSurface(sale.lines[0]), lotsLabel(sale)].join(' · ')}
      </Text>
      <Text color="onAccent">{`${sale.projectName}, ${sale.projectCity}`}</Text>
      {sale.nextStep !== null && <Text color="onAccent">{t`Delivery ${quarter}`}</Text>}
    </Stack>
  )
}

function milestoneInPlainWords(step: Milestone): string {
  return {
    submitted: t`Reservation`,
    approved: t`Reservation approved`,
    signed: t`Signing the contract`,
    loanOffer: t`Loan offer`,
    notaryDeed: t`Deed at the notary’s`,
    delivered: t`Your keys`,
  }[step]
}
