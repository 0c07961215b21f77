import type { Role } from '@crm/domain/accounts/roles'
import { editProject, listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { useList } from '../../data/queries'
import { Button } from '../../ui/button'
import { Tick } from '../../ui/form/choice-field'
import { Field } from '../../ui/form/field'
import { NumberField } from '../../ui/form/number-field'
import { Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'

interface ReachFieldsProps<Values extends FieldValues> {
  control: Control<Values>
  role: Role | undefined
  projects: Path<Values>
  quota: Path<Values>
}

/** Which projects a user works on, and how many options a partner may hold. */
export function ReachFields<Values extends FieldValues>({
  control,
  role,
  projects,
  quota,
}: ReachFieldsProps<Values>) {
  const list = useList(listProjects, {}, { whole: true })
  const launch = useWrite(editProject)
  const { field } = useController({ control, name: projects })
  if (role !== 'staff' && role !== 'partner') return null
  const everyProject = role === 'staff' && !field.value
  const chosen: string[] = field.value ?? []
  const draftHint = role === 'partner' ? t`A draft: the partner will see it once it is launched.` : undefined

  return (
    <>
      <Field label={t`Projects`} hint={list.total === 0 && !everyProject ? t`No projects yet` : undefined}>
        <Stack gap={8}>
          {role === 'staff' && (
            <Tick
              label={t`All projects, future ones too`}
              checked={everyProject}
              onChange={(all) => field.onChange(all ? null : [])}
            />
          )}
          {!everyProject && !list.items && <Pending {...list} rows={2} />}
          {!everyProject &&
            list.items?.map(({ id, name, status }) => (
              <Tick
                key={id}
                label={name}
                hint={status === 'draft' ? draftHint : undefined}
                checked={chosen.includes(id)}
                onChange={(shared) =>
                  field.onChange(shared ? [...chosen, id] : chosen.filter((other) => other !== id))
                }
              />
            ))}
          {role === 'partner' &&
            list.items
              ?.filter(({ id, status }) => status === 'draft' && chosen.includes(id))
              .map(({ id, name }) => (
                <Button
                  key={id}
                  label={t`Launch ${name} now`}
                  pending={launch.pending}
                  onPress={() => launch.run({ params: { id }, body: { status: 'launched' } })}
                />
              ))}
        </Stack>
      </Field>
      {role === 'partner' && (
        <NumberField
          control={control}
          name={quota}
          kind="integer"
          label={t`Option quota`}
          placeholder={t`Unlimited`}
          hint={t`How many options they may hold at a time.`}
        />
      )}
    </>
  )
}
