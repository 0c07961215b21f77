import { templateKinds } from '@crm/domain/documents/contract'
import {
  createTemplate,
  editTemplate,
  previewTemplate,
  type Template,
  templateFields,
} from '@crm/domain/documents/template-contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Eye from 'lucide-react-native/icons/eye'
import type { Control } from 'react-hook-form'
import { useFile } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { currentLanguage } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { CheckField, ChoiceField } from '../../ui/form/choice-field'
import { FormScreen } from '../../ui/form/form-screen'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Columns } from '../../ui/layout'
import { useGoBack } from '../../ui/screen'
import { languageChoices } from '../accounts/labels'
import { BodyField, type TemplateValues } from './body-field'
import { DeleteTemplateButton } from './delete-template-button'
import { templateKindLabel } from './labels'

/** Creates a template, or edits the one given. */
export function TemplateForm({ template }: { template?: Template }) {
  const leave = useGoBack(paths.templates)
  const form = useRouteForm(template ? editTemplate : createTemplate, {
    resumable: true,
    params: template && { id: template.id },
    defaultValues: template ?? {
      name: '',
      kind: 'notice',
      language: currentLanguage(),
      projectId: null,
      isDefault: false,
      body: '',
    },
    schema: templateFields,
    // A faulty body is told in the form's banner: under that long field, it would be out of view.
    fieldOf: { template_is_default: 'isDefault' },
    onDone() {
      toast.success(t`Template saved`)
      leave()
    },
  })
  const control = form.control as Control<TemplateValues>
  const { kind, name, body = '', language } = form.watch() as TemplateValues
  const pdf = useFile(previewTemplate)
  const preview = () => pdf.open({ body: { name: name || t`Preview`, body, language } })

  function submit() {
    if (kind !== 'contract') form.setValue('isDefault', false)
    form.submit()
  }

  return (
    <FormScreen
      title={template?.name ?? t`New template`}
      back={{ label: t`Templates`, href: paths.templates }}
      form={{ ...form, submit }}
      submitLabel={t`Save`}
      actions={template && !form.unsaved && <DeleteTemplateButton template={template} onDeleted={leave} />}
    >
      <Card gap={16}>
        <TextField control={control} name="name" label={t`Name`} autoFocus={!template} />
        {!template && <ScopeFields control={control} />}
        {kind === 'contract' && (
          <CheckField
            control={control}
            name="isDefault"
            label={t`Use it for new reservations`}
            hint={t`It becomes the default contract in its language. Have a notary check it first.`}
          />
        )}
      </Card>
      <Card>
        <BodyField
          control={control}
          preview={
            <Button
              writes
              icon={Eye}
              label={t`Preview`}
              disabled={body.trim() === ''}
              pending={pdf.pending}
              onPress={preview}
            />
          }
        />
      </Card>
    </FormScreen>
  )
}

function ScopeFields({ control }: { control: Control<TemplateValues> }) {
  const projects = useList(listProjects, {}, { whole: true }).items ?? []
  return (
    <>
      <Columns>
        <ChoiceField
          control={control}
          name="kind"
          label={t`Kind`}
          choices={templateKinds.map((value) => ({ value, label: templateKindLabel(value) }))}
        />
        <ChoiceField control={control} name="language" label={t`Language`} choices={languageChoices} />
      </Columns>
      <SelectField
        control={control}
        name="projectId"
        label={t`Project`}
        choices={[
          { value: null, label: t`All projects` },
          ...projects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </>
  )
}
