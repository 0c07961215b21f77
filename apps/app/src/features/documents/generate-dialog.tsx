import { generateDocument } from '@crm/domain/documents/contract'
import { listTemplates } from '@crm/domain/documents/template-contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { isRefusal } from '../../data/transport'
import { toast } from '../../platform/toast'
import { ChoiceField } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Item } from '../../ui/item'
import { Notice } from '../../ui/notice'
import { Pending } from '../../ui/states'
import { EditContactButton } from '../contacts/edit-contact-button'
import { useSigning } from '../signing/use-signing'
import { audienceChoices, restartWarning } from './labels'

export function GenerateDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const { role } = useMe()
  const templates = useList(listTemplates, { query: { projectId: sale.projectId } }, { whole: true })
  const signing = useSigning(sale.id).open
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
  const missing = isRefusal(form.error, 'merge_fields_missing') ? form.error.problem.fields : []
  const lacking = sale.buyers.filter((_, index) =>
    missing.some(
      (field) => field.startsWith(`buyers[${index}].`) || (index === 0 && field.startsWith('buyer.')),
    ),
  )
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
      {chosen?.kind === 'contract' && signing && <Notice tone="amber" text={restartWarning()} />}
      {chosen?.kind === 'notice' && (
        <ChoiceField
          control={form.control}
          name="audience"
          label={t`Who can read it`}
          choices={audienceChoices(role, sale)}
        />
      )}
      {lacking.map((buyer) => (
        <Item
          key={buyer.id}
          title={buyer.name}
          detail={t`Complete this buyer’s details, then generate again.`}
          trailing={<EditContactButton contact={buyer} />}
        />
      ))}
    </FormDialog>
  )
}
