import { commissionBases } from '@crm/domain/partners/commission'
import { type listProjectPartners, setCommissionRate } from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import type { RouteResult } from '../../data/transport'
import { toast } from '../../platform/toast'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { NumberField } from '../../ui/form/number-field'
import { Text } from '../../ui/text'
import { baseLabel } from './labels'

export type ProjectPartner = RouteResult<typeof listProjectPartners>['partners'][number]

interface RateDialogProps {
  projectId: string
  partners: ProjectPartner[]
  onClose: () => void
}

export function RateDialog({ projectId, partners, onClose }: RateDialogProps) {
  const only = partners.length === 1 ? partners[0] : undefined
  const form = useRouteForm(setCommissionRate, {
    params: { id: projectId },
    defaultValues: {
      partnerIds: partners.map(({ id }) => id),
      percent: only?.rate?.percent,
      base: only?.rate?.base ?? 'beforeVat',
    },
    onDone() {
      toast.success(t`Commission rate set`)
      onClose()
    },
  })
  return (
    <FormDialog
      title={only?.name ?? t`One rate for all`}
      form={form}
      submit={{ label: t`Save` }}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="percent"
        kind="decimal"
        suffix="%"
        label={t`Commission`}
        autoFocus
      />
      <ChoiceField
        control={form.control}
        name="base"
        label={t`Calculated on`}
        choices={commissionBases.map((value) => ({ value, label: baseLabel(value) }))}
      />
      <Text color="muted">{t`A sale keeps its rate. This one is for new sales, and for those that have none.`}</Text>
    </FormDialog>
  )
}
