import { createProject, editProject, type Project, projectFields } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useWatch } from 'react-hook-form'
import { useRouteForm } from '../../../data/forms'
import { paths } from '../../../data/paths'
import { Card } from '../../../ui/card'
import { CheckField, ChoiceField } from '../../../ui/form/choice-field'
import { DayField } from '../../../ui/form/day-field'
import { FormScreen } from '../../../ui/form/form-screen'
import { NumberField } from '../../../ui/form/number-field'
import { SelectField } from '../../../ui/form/select-field'
import { TextField } from '../../../ui/form/text-field'
import { Columns } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { legalDetailLabel } from '../labels'
import { contractParties, projectStatusChoices, quarterChoices } from './project-choices'

/** Creates a project, or edits the one given. */
export function ProjectForm({
  project,
  onSaved,
}: {
  project?: Project
  onSaved: (project: Project) => void
}) {
  const form = useRouteForm(project ? editProject : createProject, {
    resumable: true,
    params: project && { id: project.id },
    defaultValues: project
      ? { ...project, deliveryReason: '' }
      : { name: '', city: '', status: 'launched', hasWaitingList: true, presaleThreshold: null },
    schema: projectFields,
    onDone: onSaved,
  })
  const { control } = form
  const quarter = useWatch({ control, name: 'deliveryQuarter' })
  const header = project
    ? {
        title: t`Edit project`,
        back: { label: project.name, href: paths.project(project.id, 'details') },
        submitLabel: t`Save`,
      }
    : { title: t`New project`, back: { label: t`Stock`, href: paths.stock }, submitLabel: t`Create project` }

  return (
    <FormScreen {...header} form={form}>
      <Card gap={16}>
        <TextField control={control} name="name" kind="name" label={t`Name`} autoFocus={!project} />
        <Columns>
          <TextField control={control} name="city" kind="name" label={t`City`} />
          <SelectField
            control={control}
            name="deliveryQuarter"
            label={t`Delivery`}
            choices={quarterChoices(project?.deliveryQuarter)}
          />
        </Columns>
        {project && quarter !== project.deliveryQuarter && (
          <TextField
            control={control}
            name="deliveryReason"
            kind="paragraph"
            label={t`Why the delivery moves`}
            hint={t`Buyers get the new date and this reason by e-mail. Both stay in the site news.`}
          />
        )}
        <ChoiceField
          control={control}
          name="status"
          label={t`Status`}
          hint={t`Partners do not see a draft.`}
          choices={projectStatusChoices()}
        />
      </Card>
      <Card title={t`Sales`} gap={16}>
        <CheckField
          control={control}
          name="hasWaitingList"
          label={t`Waiting list`}
          hint={t`Clients can queue for a held unit. Turning this off empties the project’s queues.`}
        />
        <NumberField
          control={control}
          name="presaleThreshold"
          kind="integer"
          suffix="%"
          label={t`Lender’s threshold`}
          hint={t`Optional. The share of the project’s value that the bank wants pre-sold.`}
        />
      </Card>
      <Card
        title={t`For contracts`}
        action={<Text size="small" color="muted">{t`Can be filled in later`}</Text>}
        gap={16}
      >
        <TextField control={control} name="address" label={legalDetailLabel('address')} />
        <Columns>
          <TextField control={control} name="postcode" kind="code" label={legalDetailLabel('postcode')} />
          <DayField control={control} name="plannedDeedOn" label={t`Planned deed date`} />
        </Columns>
        {contractParties.map((party) => (
          <TextField
            key={party}
            control={control}
            name={party}
            label={legalDetailLabel(party)}
            placeholder={t`Name and address`}
          />
        ))}
      </Card>
      {project && (
        <Card title={t`Works`} gap={16}>
          <DayField
            control={control}
            name="worksAcceptedOn"
            label={t`Works accepted on`}
            hint={t`The buyers’ warranties run from this day.`}
          />
        </Card>
      )}
    </FormScreen>
  )
}
