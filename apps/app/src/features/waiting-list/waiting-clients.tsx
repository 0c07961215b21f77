import { listWaitingEntries } from '@crm/domain/options/waiting-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { WaitingRow } from './waiting-row'

/** The user's own queued clients, on every project. */
export function WaitingClients() {
  const { items } = useList(listWaitingEntries, {}, { whole: true })
  if (!items?.length) return null
  return (
    <Card title={t`Waiting list`} gap={0} style={{ paddingBottom: 4 }}>
      <FirstFew items={items} count={3}>
        {(shown) => (
          <Divided>
            {shown.map((entry) => (
              <WaitingRow
                key={entry.id}
                entry={entry}
                detail={`${entry.lot} · ${entry.projectName}`}
                href={paths.unit(entry.unitId)}
              />
            ))}
          </Divided>
        )}
      </FirstFew>
    </Card>
  )
}
