import { getMe } from '@crm/domain/accounts/session-contract'
import { editOrganization, type Organization, organizationSettings } from '@crm/domain/organization/contract'
import { t } from '@lingui/core/macro'
import { showFailure } from '../../data/actions'
import { api } from '../../data/api'
import { useRouteForm } from '../../data/forms'
import { session } from '../../data/session'
import { toast } from '../../platform/toast'
import { Card } from '../../ui/card'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormScreen } from '../../ui/form/form-screen'
import { NumberField } from '../../ui/form/number-field'
import { TextField } from '../../ui/form/text-field'
import { Columns } from '../../ui/layout'
import { languageChoices } from '../accounts/labels'
import { DelayFields } from './delay-fields'
import { legalRulesChoices } from './labels'

export function SettingsForm({
  organization,
  back,
}: {
  organization: Organization
  back?: { label: string; href: string }
}) {
  const form = useRouteForm(editOrganization, {
    resumable: true,
    defaultValues: organization,
    schema: organizationSettings,
    onDone(saved): void {
      form.reset(saved)
      toast.success(t`Settings saved`)
      api(getMe, {}).then((me) => session.setUser(me), showFailure)
    },
  })
  const { control } = form
  return (
    <FormScreen title={t`Settings`} back={back} form={form} submitLabel={t`Save`}>
      <Card title={t`Organization`} gap={16}>
        <TextField control={control} name="name" kind="name" label={t`Organization name`} />
        <Columns>
          <ChoiceField
            control={control}
            name="language"
            label={t`Language of documents`}
            hint={t`Unless the buyer has their own.`}
            choices={languageChoices}
          />
          <TextField
            control={control}
            name="timeZone"
            label={t`Time zone`}
            hint={t`Such as Europe/Paris or Indian/Reunion.`}
          />
        </Columns>
      </Card>
      <Card title={t`Sales rules`} gap={16}>
        <Columns>
          <NumberField
            control={control}
            name="optionDays"
            kind="integer"
            label={t`An option lasts`}
            suffix={t`days`}
          />
          <NumberField
            control={control}
            name="registrationDays"
            kind="integer"
            label={t`A registration lasts`}
            suffix={t`days`}
          />
        </Columns>
        <ChoiceField
          control={control}
          name="legalRules"
          label={t`Legal rules`}
          choices={legalRulesChoices()}
        />
      </Card>
      <DelayFields control={control} />
    </FormScreen>
  )
}
