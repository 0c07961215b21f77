import { deleteTemplate, type Template } from '@crm/domain/documents/template-contract'
import { t } from '@lingui/core/macro'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { ConfirmDialog } from '../../ui/dialog'
import { ActionMenu } from '../../ui/menu'

export function DeleteTemplateButton({
  template: { id, name },
  onDeleted,
}: {
  template: Template
  onDeleted: () => void
}) {
  const [asking, setAsking] = useState(false)
  const { run, pending } = useWrite(deleteTemplate)
  return (
    <>
      <ActionMenu
        actions={[
          {
            label: t`Delete template`,
            icon: Trash,
            danger: true,
            writes: true,
            onPress: () => setAsking(true),
          },
        ]}
      />
      {asking && (
        <ConfirmDialog
          title={t`Delete ${name}?`}
          text={t`The documents already made from it stay as they are.`}
          confirm={{
            kind: 'danger',
            label: t`Delete`,
            pending,
            onPress: () => run({ params: { id } }, onDeleted),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
