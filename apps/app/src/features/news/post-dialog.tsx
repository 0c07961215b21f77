import { attachToProject } from '@crm/domain/documents/attachment-contract'
import { publishPost } from '@crm/domain/news/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../../data/forms'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { PhotosField } from '../attachments/photos-field'

const MAX_PHOTOS = 12

export function PostDialog({ projectId, onClose }: { projectId: string; onClose: () => void }) {
  const [uploading, setUploading] = useState(false)
  const form = useRouteForm(publishPost, {
    params: { id: projectId },
    defaultValues: { text: '', photoIds: [] },
    onDone: onClose,
  })
  return (
    <FormDialog
      title={t`Write a post`}
      form={form}
      submit={{ label: t`Send to the buyers`, disabled: uploading }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        autoFocus
        label={t`Text`}
        hint={t`The project’s buyers get it by e-mail, and see it with its photos in their portal.`}
      />
      <PhotosField
        control={form.control}
        name="photoIds"
        route={attachToProject}
        id={projectId}
        max={MAX_PHOTOS}
        onUploading={setUploading}
      />
    </FormDialog>
  )
}
