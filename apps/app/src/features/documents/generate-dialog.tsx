import { audiences, generateDocument, listTemplates } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useList } from '../../data/queries'
import { toast } from '../../platform/toast'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Pending } from '../../ui/states'
import { audienceLabel } from './labels'

export function GenerateDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const templates = useList(listTemplates, { query: { projectId: sale.projectId } }, { whole: true })
  const form = useRouteForm(generateDocument, {
    params: { id: sale.id },
    defaultValues: { templateId: '', audience: 'team' },
    onDone() {
      toast.success(t`Document generated`)
      onClose()
    },
  })
  const usable = templates.items?.filter(
    ({ kind }) => kind !== 'contract' || sale.actions.includes('replaceContract'),
  )
  const chosen = usable?.find(({ id }) => id === form.watch('templateId'))
  const choices = usable?.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    hint: kind === 'contract' ? t`Replaces the current contract` : t`Letter`,
  }))

  return (
    <FormDialog
      title={t`Generate a document`}
      form={{ ...form, unsaved: false }}
      submit={{ label: t`Generate the PDF` }}
      onClose={onClose}
    >
      {choices ? (
        <ChoiceField control={form.control} name="templateId" label={t`Template`} choices={choices} />
      ) : (
        <Pending {...templates} rows={2} />
      )}
      {chosen?.kind === 'notice' && (
        <ChoiceField
          control={form.control}
          name="audience"
          label={t`Who can read it`}
          choices={audiences.map((value) => ({ value, label: audienceLabel(value) }))}
        />
      )}
    </FormDialog>
  )
}
