import { isTeam } from '@crm/domain/accounts/roles'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { View } from 'react-native'
import { useMe } from '../../data/me'
import { paths, type SaleTab, saleTabs } from '../../data/paths'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { ProgressTrack } from '../../ui/progress-track'
import { Tabs } from '../../ui/tabs'
import { makeStyles, useTheme } from '../../ui/theme'
import { SaleToDo } from '../deadlines/to-do'
import { SaleDocuments } from '../documents/sale-documents'
import { FollowUpTab } from '../follow-up/follow-up-tab'
import { HandoverCards } from '../handover/handover-cards'
import { KeptVisits } from '../handover/kept-visits'
import { Discussion } from '../messages/discussion'
import { PaymentsTab } from '../payments/payments-tab'
import { SigningNotice } from '../signing/signing-notice'
import { SaleSnags } from '../snags/sale-snags'
import { isDeeded } from './deeded'
import { comingStepLabel, stepLabel } from './labels'
import { PriceSummary } from './price-summary'
import { SaleHistory } from './sale-history'
import { SaleNotices } from './sale-notices'
import { SalePeople } from './sale-people'
import { stopsOf } from './timeline'

export function SaleDetail({
  sale,
  tab: asked,
  onTab,
}: {
  sale: Sale
  tab?: SaleTab
  onTab: (tab: SaleTab) => void
}) {
  const { wide } = useTheme()
  const styles = useStyles()
  const team = isTeam(useMe())
  const labels = {
    documents: t`Documents`,
    payments: t`Payments`,
    'follow-up': t`Follow-up`,
    discussion: t`Discussion`,
    history: t`History`,
  }
  const works = team && isDeeded(sale)
  const offered: Partial<Record<SaleTab, boolean>> = { payments: works, 'follow-up': team }
  const tabs = saleTabs.filter((each) => offered[each] ?? true)
  const tab = tabs.find((each) => each === asked) ?? 'documents'
  // On a phone, the tab that a notification leads to must be in view.
  const [tabsFirst] = useState(!wide && asked !== undefined)
  const toDo = <SaleToDo key={sale.id} saleId={sale.id} />

  return (
    <>
      <SaleNotices sale={sale} />
      <KeptVisits saleId={sale.id} />
      <SigningNotice sale={sale} />
      <Card>
        <ProgressTrack
          across={wide}
          stops={stopsOf(sale, (step, done) => (done ? stepLabel(step) : comingStepLabel(step)))}
        />
      </Card>
      <View style={styles.columns}>
        <Stack style={styles.main}>
          {!tabsFirst && toDo}
          <Card gap={4} style={styles.tabbed}>
            <Tabs
              tabs={tabs.map((value) => ({ value, label: labels[value] }))}
              value={tab}
              onChange={onTab}
            />
            {tab === 'documents' && <SaleDocuments sale={sale} />}
            {tab === 'payments' && <PaymentsTab sale={sale} />}
            {tab === 'follow-up' && <FollowUpTab sale={sale} />}
            {tab === 'discussion' && <Discussion sale={sale} />}
            {tab === 'history' && <SaleHistory sale={sale} />}
          </Card>
          {tabsFirst && toDo}
          {works && <SaleSnags sale={sale} />}
        </Stack>
        <Stack style={styles.side}>
          {works && <HandoverCards sale={sale} />}
          <Card
            title={t`Price`}
            gap={0}
            style={styles.price}
            action={<Button kind="quiet" label={t`See the unit`} href={paths.unit(sale.unitId)} />}
          >
            <PriceSummary {...sale} />
          </Card>
          <SalePeople sale={sale} />
        </Stack>
      </View>
    </>
  )
}

const useStyles = makeStyles(({ wide }) => ({
  columns: wide ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 16 } : { gap: 12 },
  main: wide ? { flex: 1, minWidth: 380, gap: 16 } : { gap: 12 },
  tabbed: { paddingTop: wide ? 8 : 4 },
  side: wide ? { width: 340, gap: 16 } : { gap: 12 },
  price: { paddingVertical: 8 },
}))
