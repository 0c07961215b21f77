import type { Day } from '@crm/domain/calendar'
import { day } from '@crm/domain/fields'
import { exportPresales, getPresales, type Presales } from '@crm/domain/reports/contract'
import { againstThreshold } from '@crm/domain/reports/threshold'
import { t } from '@lingui/core/macro'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import { useForm, useWatch } from 'react-hook-form'
import { useFile } from '../../data/actions'
import { today } from '../../data/dates'
import { fieldErrorText } from '../../data/field-error-text'
import { useRead } from '../../data/queries'
import { currentFormats, currentLanguage } from '../../platform/language'
import { Card } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { DayField } from '../../ui/form/day-field'
import { Row, Stack } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { Loaded } from '../../ui/states'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { PresalesBar } from './presales-bar'
import { SalesAtRisk } from './sales-at-risk'

/** The bank's view of a project, today or on a past day. */
export function PresalesCard({ projectId }: { projectId: string }) {
  const { wide } = useTheme()
  const { control } = useForm<{ on: Day | null }>({ defaultValues: { on: today() } })
  const typed = day.safeParse(useWatch({ control, name: 'on' })).data
  const on = typed && typed < today() ? typed : undefined
  const error =
    typed && typed <= today() ? undefined : fieldErrorText({ field: 'on', code: 'date_in_future' })
  const params = { id: projectId }
  const read = useRead(getPresales, { params, query: { on } }, { keepsLast: true })
  const { save, pending } = useFile(exportPresales)
  const saveAs = (format: 'pdf' | 'xlsx') => () =>
    save({ params, query: { on, format, language: currentLanguage() } })
  const exports = (
    <ActionMenu
      named={{ label: t`Export for the bank`, icon: Share }}
      pending={pending}
      actions={[
        { label: t`Export as PDF`, icon: FileText, onPress: saveAs('pdf') },
        { label: t`Export to Excel`, icon: FileSpreadsheet, onPress: saveAs('xlsx') },
      ]}
    />
  )
  return (
    <Card
      role="region"
      aria-label={t`Pre-sales`}
      title={t`Pre-sales`}
      action={exports}
      style={{ paddingTop: wide ? 12 : 4 }}
    >
      <Stack gap={wide ? 32 : 12} style={wide && { flexDirection: 'row' }}>
        <Stack grow={wide} gap={12} aria-busy={read.outdated} style={read.outdated && { opacity: 0.5 }}>
          <Loaded read={read}>
            {(presales) => (
              <>
                <Headline presales={presales} />
                <PresalesBar presales={presales} />
              </>
            )}
          </Loaded>
        </Stack>
        <Stack style={wide && { width: 200 }}>
          <DayField control={control} name="on" label={t`As of`} max={today()} error={error} />
        </Stack>
      </Stack>
      {read.data && <SalesAtRisk sales={read.data.sales} />}
    </Card>
  )
}

function Headline({ presales }: { presales: Presales }) {
  const { money, percent } = currentFormats()
  const standing = againstThreshold(presales)
  const [sold, value, missing] = [
    money(presales.sold.amount),
    money(presales.value),
    money(standing?.missing ?? 0),
  ]
  const verdicts = {
    reached: { tone: 'green', label: t`Threshold reached` },
    endangered: { tone: 'amber', label: t`Reached, but not secured` },
    short: { tone: 'grey', label: t`Below the threshold` },
  } as const
  return (
    <Stack>
      <Row wrap>
        <Text size="title">{percent(presales.sold.percent)}</Text>
        {standing && <Chip {...verdicts[standing.verdict]} />}
      </Row>
      <Text size="small" color="muted">{t`${sold} of ${value}, with VAT`}</Text>
      {standing && standing.missing > 0 && (
        <Text size="small" color="muted">{t`${missing} still to secure`}</Text>
      )}
    </Stack>
  )
}
