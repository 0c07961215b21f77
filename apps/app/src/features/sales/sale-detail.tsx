import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { View } from 'react-native'
import { paths, type SaleTab } from '../../data/paths'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { ProgressTrack } from '../../ui/progress-track'
import { Tabs } from '../../ui/tabs'
import { makeStyles, useTheme } from '../../ui/theme'
import { SaleDocuments } from '../documents/sale-documents'
import { Discussion } from '../messages/discussion'
import { comingStepLabel, stepLabel } from './labels'
import { PriceSummary } from './price-summary'
import { SaleHistory } from './sale-history'
import { SaleNotices } from './sale-notices'
import { SalePeople } from './sale-people'
import { stopsOf } from './timeline'

export function SaleDetail({
  sale,
  tab,
  onTab,
}: {
  sale: Sale
  tab: SaleTab
  onTab: (tab: SaleTab) => void
}) {
  const { wide } = useTheme()
  const styles = useStyles()

  return (
    <>
      <SaleNotices sale={sale} />
      <Card>
        <ProgressTrack
          across={wide}
          stops={stopsOf(sale, (step, done) => (done ? stepLabel(step) : comingStepLabel(step)))}
        />
      </Card>
      <View style={styles.columns}>
        <Card gap={4} style={styles.main}>
          <Tabs
            tabs={[
              { value: 'documents', label: t`Documents` },
              { value: 'discussion', label: t`Discussion` },
              { value: 'history', label: t`History` },
            ]}
            value={tab}
            onChange={onTab}
          />
          {tab === 'documents' && <SaleDocuments sale={sale} />}
          {tab === 'discussion' && <Discussion sale={sale} />}
          {tab === 'history' && <SaleHistory sale={sale} />}
        </Card>
        <Stack style={styles.side}>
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
  main: wide ? { flex: 1, minWidth: 380, paddingTop: 8 } : { paddingTop: 4 },
  side: wide ? { width: 340, gap: 16 } : { gap: 12 },
  price: { paddingVertical: 8 },
}))
