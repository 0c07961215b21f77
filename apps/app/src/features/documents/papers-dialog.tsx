import { editProject, type Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash-2'
import { useFieldArray } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { Button, IconButton } from '../../ui/button'
import { Divided } from '../../ui/card'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Columns, Row, Stack } from '../../ui/layout'
import { askedOfChoices } from './labels'

const BLANK = { name: '', of: 'sale' } as const

export function PapersDialog({ project, onClose }: { project: Project; onClose: () => void }) {
  const { id, papers, version } = project
  const form = useRouteForm(editProject, {
    params: { id },
    defaultValues: { papers: papers.length > 0 ? papers : [BLANK], version },
    onDone: onClose,
  })
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'papers' })
  const listError = form.formState.errors.papers

  return (
    <FormDialog
      title={t`Papers asked of buyers`}
      form={{ ...form, failure: (listError?.root ?? listError)?.message ?? form.failure }}
      submit={{ label: t`Save` }}
      onClose={onClose}
    >
      <Divided>
        {fields.map((row, index) => {
          const number = index + 1
          return (
            <Row key={row.id} align="flex-start" style={{ paddingVertical: 12 }}>
              <Stack grow>
                <Columns>
                  <TextField control={control} name={`papers.${index}.name`} label={t`Paper ${number}`} />
                  <SelectField
                    control={control}
                    name={`papers.${index}.of`}
                    label={t`Asked`}
                    choices={askedOfChoices()}
                  />
                </Columns>
              </Stack>
              <Stack style={{ paddingTop: 25 }}>
                <IconButton label={t`Remove paper ${number}`} icon={Trash} onPress={() => remove(index)} />
              </Stack>
            </Row>
          )
        })}
      </Divided>
      <Row>
        <Button icon={Plus} label={t`Add a paper`} onPress={() => append(BLANK)} />
      </Row>
    </FormDialog>
  )
}
