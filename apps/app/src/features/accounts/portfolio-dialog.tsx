import { isTeam } from '@crm/domain/accounts/roles'
import { getPortfolio, handOverPortfolio, listUsers, type User } from '@crm/domain/accounts/user-contract'
import type { Output } from '@crm/domain/route'
import { plural, t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { useList, useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { CheckField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { Loaded } from '../../ui/states'
import { Text } from '../../ui/text'

export function PortfolioDialog({
  user: { id, name, active },
  onDone,
  onClose,
}: {
  user: User
  onDone: () => void
  onClose: () => void
}) {
  const canDeactivate = useMe().id !== id && active
  const portfolio = useRead(getPortfolio, { params: { id } })
  const colleagues =
    useList(listUsers, {}, { whole: true }).items?.filter(
      (other) => isTeam(other) && other.active && other.joined && other.id !== id,
    ) ?? []
  const form = useRouteForm(handOverPortfolio, {
    params: { id },
    defaultValues: { deactivate: canDeactivate },
    fieldOf: { colleague_lacks_projects: 'userId' },
    onDone() {
      toast.success(t`Handed over`)
      onDone()
    },
  })
  return (
    <FormDialog
      title={t`Hand over the work of ${name}`}
      form={{ ...form, unsaved: false }}
      submit={{ label: t`Hand over` }}
      onClose={onClose}
    >
      <Loaded read={portfolio}>{(counts) => <Text>{portfolioText(counts)}</Text>}</Loaded>
      <SelectField
        control={form.control}
        name="userId"
        label={t`Colleague`}
        choices={colleagues.map((colleague) => ({ value: colleague.id, label: colleague.name }))}
      />
      {canDeactivate && (
        <CheckField control={form.control} name="deactivate" label={t`Also deactivate ${name}`} />
      )}
    </FormDialog>
  )
}

function portfolioText({ contacts, options, sales }: Output<typeof getPortfolio>): string {
  const work = currentFormats().list([
    plural(contacts, { one: '# contact', other: '# contacts' }),
    plural(options, { one: '# running option', other: '# running options' }),
    plural(sales, { one: '# sale', other: '# sales' }),
  ])
  return t`The colleague takes charge of ${work}.`
}
