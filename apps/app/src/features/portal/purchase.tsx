import { getSale, type Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Avatar } from '../../ui/avatar'
import { Card } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Loaded } from '../../ui/states'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'
import { ReachButtons } from '../contacts/reach-buttons'
import { lotsLabel } from '../sales/labels'
import { typeAndSurface } from '../stock/labels'
import { MainDocuments } from './documents'
import { Progress } from './progress'
import type { SectionName } from './section-links'
import { SectionMenu, sectionOf } from './sections'
import { ToDo } from './to-do'

export function Purchase({ saleId, section }: { saleId: string; section?: SectionName }) {
  const read = useRead(getSale, { params: { id: saleId } })
  const { Page } = section ? sectionOf(section) : { Page: Overview }
  return <Loaded read={read}>{(sale) => <Page sale={sale} />}</Loaded>
}

function Overview({ sale }: { sale: Sale }) {
  const { wide } = useTheme()
  const gap = wide ? 16 : 12
  return (
    <Stack gap={gap} style={wide && { flexDirection: 'row' }}>
      <Stack gap={gap} grow={wide}>
        <HomeCard sale={sale} />
        {sale.step !== 'cancelled' && <ToDo sale={sale} />}
        <Progress sale={sale} />
      </Stack>
      <Stack gap={gap} style={wide && { width: 400 }}>
        <MainDocuments sale={sale} />
        <SectionMenu sale={sale} />
        <Card style={{ paddingVertical: 4 }}>
          <Item
            title={sale.userName}
            detail={t`Your contact`}
            leading={<Avatar name={sale.userName} />}
            trailing={<ReachButtons compact name={sale.userName} email={sale.userEmail} />}
          />
        </Card>
      </Stack>
    </Stack>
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
