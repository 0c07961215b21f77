import { exportProjectPayments, getProjectPayments, type PaymentTotals } from '@crm/domain/payments/contract'
import type { Output, SortOrder } from '@crm/domain/route'
import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Euro from 'lucide-react-native/icons/euro'
import { useState } from 'react'
import { paths } from '../../../data/paths'
import { useRead } from '../../../data/queries'
import { currentFormats } from '../../../platform/language'
import { Chip } from '../../../ui/chip'
import { Item } from '../../../ui/item'
import { Row, Stack } from '../../../ui/layout'
import { List } from '../../../ui/list'
import { Text } from '../../../ui/text'
import { ExportButton } from '../../exports/export-button'
import { BankAccount } from './bank-account'
import { sumLabels, Totals } from './totals'

type Line = Output<typeof getProjectPayments>['sales'][number] & { id: string }
type Sort = 'lot' | keyof PaymentTotals

const ONE_PAGE = { hasMore: false, hasEarlier: false, sliding: false, loadMore() {}, loadEarlier() {} }

export function ProjectPayments({ project }: { project: Project }) {
  const { money, list } = currentFormats()
  const params = { id: project.id }
  const { data, failure, retry } = useRead(getProjectPayments, { params })
  const [[sort, order], setSorting] = useState<[Sort, SortOrder]>(['lot', 'asc'])
  const items = data?.sales.map((sale) => ({ ...sale, id: sale.saleId }))
  // They come in the order of their lots.
  if (sort !== 'lot') items?.sort((a, b) => a[sort] - b[sort])
  if (order === 'desc') items?.reverse()

  const header = data && (
    <>
      {data.sales.length > 0 && <Totals totals={data.totals} />}
      <BankAccount
        projectId={project.id}
        account={data.bankAccount}
        owing={data.sales.filter(({ paid, price }) => paid < price).length}
      />
      {data.sales.length > 0 && (
        <Row spread>
          <Text heading={2}>{t`Sales`}</Text>
          <ExportButton route={exportProjectPayments} params={params} />
        </Row>
      )}
    </>
  )
  return (
    <List<Line, Sort>
      list={{ ...ONE_PAGE, name: project.id, items, failure, retry }}
      header={header}
      empty={{
        icon: Euro,
        title: t`Nothing to show yet`,
        text: t`A sale appears here once its deed is recorded.`,
      }}
      href={({ id }) => `${paths.sale(id)}?tab=payments`}
      sorting={{ sort, order, onChange: (...next) => setSorting(next) }}
      row={(line) => <Item title={line.lot} detail={list(line.buyers)} trailing={<Standing line={line} />} />}
      columns={[
        { title: t`Lot`, flex: 1, strong: true, sort: 'lot', cell: ({ lot }) => lot },
        { title: t`Buyers`, flex: 4, cell: ({ buyers }) => list(buyers) },
        ...(['price', 'called', 'paid', 'due', 'late'] as const).map((key) => ({
          title: sumLabels()[key],
          flex: 2,
          right: true,
          sort: key,
          cell: ({ [key]: amount }: Line) => (
            <Text numberOfLines={1} color={amount === 0 ? 'muted' : key === 'late' ? 'red' : 'text'}>
              {amount === 0 ? '—' : money(amount)}
            </Text>
          ),
        })),
      ]}
    />
  )
}

/** The one sum of a sale that matters most. */
function Standing({ line }: { line: Line }) {
  const key = line.late > 0 ? 'late' : line.due > 0 ? 'due' : 'paid'
  return (
    <Stack gap={2} style={{ alignItems: 'flex-end' }}>
      <Text strong={key !== 'paid'}>{currentFormats().money(line[key])}</Text>
      <Chip
        label={key === 'paid' ? t`Up to date` : sumLabels()[key]}
        tone={({ late: 'red', due: 'amber', paid: 'green' } as const)[key]}
      />
    </Stack>
  )
}
