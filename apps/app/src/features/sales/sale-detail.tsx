import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { View } from 'react-native'
import { paths } from '../../data/paths'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { ProgressTrack } from '../../ui/progress-track'
import { Tabs } from '../../ui/tabs'
import { makeStyles, useTheme } from '../../ui/theme'
import { SaleDocuments } from '../documents/sale-documents'
import { comingStepLabel, stepLabel } from './labels'
import { PriceSummary } from './price-summary'
import { SaleHistory } from './sale-history'
import { SaleNotices } from './sale-notices'
import { SalePeople } from './sale-people'
import { stopsOf } from './timeline'

export function SaleDetail({ sale }: { sale: Sale }) {
  const { wide } = useTheme()
  const styles = useStyles()
  const [tab, setTab] = useState<'documents' | 'history'>('documents')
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
              { value: 'history', label: t`History` },
            ]}
            value={tab}
            onChange={setTab}
          />
          {tab === 'documents' ? <SaleDocuments sale={sale} /> : <SaleHistory sale={sale} />}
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
