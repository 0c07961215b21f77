import { joinWaitingList } from '@crm/domain/options/waiting-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { Text } from '../../ui/text'
import { useClientChoice } from '../contacts/use-client-choice'
import { rankLabel } from './waiting-row'

export function JoinDialog({ unit, onClose }: { unit: UnitSummary; onClose: () => void }) {
  const form = useRouteForm(joinWaitingList, {
    params: { id: unit.id },
    defaultValues: { contactId: '' },
    onDone({ contactName, rank }) {
      toast.success(`${contactName} · ${rankLabel(rank)}`)
      onClose()
    },
  })
  const client = useClientChoice(unit.projectId, (id) => form.setValue('contactId', id))

  return (
    <FormDialog
      title={`${t`Waiting list`} · ${unit.lot}`}
      form={form}
      submit={client.submit(t`Join the waiting list`)}
      onClose={onClose}
    >
      <Text color="muted">{t`If the unit comes free, the first client in line gets a short option.`}</Text>
      {client.field}
    </FormDialog>
  )
}
