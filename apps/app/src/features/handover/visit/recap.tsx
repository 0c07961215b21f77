import { unsettledAt } from '@crm/domain/handover/settlement'
import { t } from '@lingui/core/macro'
import { today } from '../../../data/dates'
import { useMe } from '../../../data/me'
import { reportOf, type Visit } from '../../../data/visits/kept'
import { currentFormats } from '../../../platform/language'
import { Card, Divided, Fact } from '../../../ui/card'
import { Stack } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { SnagsByRoom } from './snags-step'

/** What the report will say. */
export function Recap({ visit }: { visit: Visit }) {
  const { legalRules } = useMe().organization
  const { money, longDay } = currentFormats()
  const report = reportOf(visit)
  const { escrowed, owed } = unsettledAt(report, visit.netPrice, legalRules)
  const amounts: [string, number][] = [
    [t`Paid`, visit.netPrice - escrowed - owed],
    [t`In escrow`, escrowed],
  ]
  const balance: Line[] = [
    ...amounts.filter(([, amount]) => amount > 0).map(([label, amount]): Line => [label, money(amount)]),
    [t`Still owed`, money(owed)],
  ]
  return (
    <Stack gap={12}>
      <Text>{[visit.buyers, visit.projectName, longDay(visit.signed?.on ?? today())].join(' · ')}</Text>
      <Lines title={t`Balance of the price`} lines={balance} />
      <Lines title={t`Keys handed over`} lines={report.keys.map(({ name, count }) => [name, count])} />
      <Lines title={t`Meter readings`} lines={report.meters.map(({ name, reading }) => [name, reading])} />
      <Card title={t`Snags`}>
        {visit.snags.length === 0 && <Text>{t`The buyer reports no snag.`}</Text>}
        <SnagsByRoom visit={visit} />
      </Card>
      {legalRules === 'france' && (
        <Text color="muted">{t`Visible defects can still be reported for at least one month.`}</Text>
      )}
    </Stack>
  )
}

type Line = [label: string, value: string | number]

function Lines({ title, lines }: { title: string; lines: Line[] }) {
  if (lines.length === 0) return null
  return (
    <Card title={title} gap={0} style={{ paddingBottom: 8 }}>
      <Divided>
        {lines.map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
      </Divided>
    </Card>
  )
}
