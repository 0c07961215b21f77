import {
  exportSnags,
  listSnags,
  type SnagStatus,
  snagStatuses,
  type Trade,
} from '@crm/domain/handover/snag-contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { plural, t } from '@lingui/core/macro'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState } from 'react'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { ChoiceFilter } from '../../ui/filters'
import { Row } from '../../ui/layout'
import { ListState } from '../../ui/list-state'
import { Text } from '../../ui/text'
import { ExportButton } from '../exports/export-button'
import { snagStatusLabel, tradeChoices, tradeLabel } from '../snags/labels'
import { SnagRow } from '../snags/snag-row'
import { Column } from './column'

export function ProjectSnags({ project }: { project: Project }) {
  const [trades, setTrades] = useState<Trade[]>([])
  const [statuses, setStatuses] = useState<SnagStatus[]>([])
  const query = {
    projectId: project.id,
    trade: trades.length > 0 ? trades : undefined,
    status: statuses.length > 0 ? statuses : undefined,
  }
  const list = useList(listSnags, { query })
  const { items: snags = [], total: count = 0 } = list
  const filtered = trades.length + statuses.length > 0

  function clear() {
    setTrades([])
    setStatuses([])
  }

  return (
    <Column>
      {(filtered || count > 0) && (
        <Row align="flex-start">
          <Row grow wrap>
            <ChoiceFilter label={t`Trade`} choices={tradeChoices()} values={trades} onChange={setTrades} />
            <ChoiceFilter
              label={t`Status`}
              choices={snagStatuses.map((value) => ({ value, label: snagStatusLabel(value) }))}
              values={statuses}
              onChange={setStatuses}
            />
            <Text color="muted">{plural(count, { one: '# snag', other: '# snags' })}</Text>
          </Row>
          <ExportButton route={exportSnags} query={query} />
        </Row>
      )}
      {snags.length === 0 && (
        <ListState
          list={list}
          empty={{
            icon: Wrench,
            title: t`No snags`,
            text: t`Those noted at a handover, or reported by a buyer, are listed here by trade.`,
          }}
          onClearFilters={filtered && clear}
        />
      )}
      {[...new Set(snags.map(({ trade }) => trade))].map((trade) => (
        <Card key={trade} gap={0} title={tradeLabel(trade)}>
          <Divided>
            {snags
              .filter((snag) => snag.trade === trade)
              .map((snag) => (
                <SnagRow key={snag.id} snag={snag} withLot />
              ))}
          </Divided>
        </Card>
      ))}
      {list.hasMore && <Button kind="quiet" label={t`Show more`} onPress={list.loadMore} />}
    </Column>
  )
}
