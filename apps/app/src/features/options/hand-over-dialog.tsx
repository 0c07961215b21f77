import { listProjectTeam } from '@crm/domain/accounts/user-contract'
import { handOverOption, type Option } from '@crm/domain/options/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useList } from '../../data/queries'
import { toast } from '../../platform/toast'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'

export function HandOverDialog({ option, onClose }: { option: Option; onClose: () => void }) {
  const { lot } = option
  const team = useList(listProjectTeam, { params: { id: option.projectId } }, { whole: true })
  const choices = team.items
    ?.filter(({ id }) => id !== option.userId)
    .map(({ id, name }) => ({ value: id, label: name }))
  const form = useRouteForm(handOverOption, {
    params: { id: option.id },
    defaultValues: {},
    onDone({ userName: holder }) {
      toast.success(t`Option handed over to ${holder}`)
      onClose()
    },
  })
  return (
    <FormDialog
      title={t`Hand over the option on lot ${lot}`}
      form={form}
      submit={{ label: t`Hand over`, disabled: !choices?.length }}
      onClose={onClose}
    >
      {!choices && <Pending failure={team.failure} retry={team.retry} rows={2} />}
      {choices?.length === 0 && (
        <Text color="muted">{t`Nobody else on the team works on this project.`}</Text>
      )}
      {choices && choices.length > 0 && (
        <ChoiceField
          control={form.control}
          name="userId"
          label={t`New holder`}
          hint={t`The option keeps its price and its end date.`}
          choices={choices}
        />
      )}
    </FormDialog>
  )
}
