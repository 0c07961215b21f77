import type { attachToProject, attachToSale } from '@crm/domain/documents/attachment-contract'
import { PDF, PDF_OR_PICTURE } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Camera from 'lucide-react-native/icons/camera'
import { useRef, useState } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { fieldErrorText } from '../../data/field-error-text'
import { type PickedFile, pickFiles } from '../../platform/files'
import { photos } from '../../platform/photos'
import { Button } from '../../ui/button'
import { Field } from '../../ui/form/field'
import { Row, Stack } from '../../ui/layout'
import { PickFileButton } from '../documents/pick-file-button'
import { PhotoStrip } from './photo-strip'

const PICTURES = PDF_OR_PICTURE.filter((type) => type !== PDF)

interface PhotosFieldProps<Values extends FieldValues> {
  control: Control<Values>
  name: Path<Values>
  route: typeof attachToProject | typeof attachToSale
  /** The project or the sale. */
  id: string
  max: number
  /** The form must wait meanwhile, or it would go without its photos. */
  onUploading: (uploading: boolean) => void
}

/** Uploads photos as they are picked, and keeps their ids in a form. */
export function PhotosField<Values extends FieldValues>(props: PhotosFieldProps<Values>) {
  const { control, name, route, id, max, onUploading } = props
  const { field } = useController({ control, name })
  const { send, pending, progress } = useWrite(route)
  const [error, setError] = useState<string>()
  const photoIds: string[] = field.value ?? []
  // One can be removed while others are on their way.
  const latest = useRef(photoIds)
  const change = (ids: string[]) => field.onChange((latest.current = ids))

  async function upload(files: PickedFile[]) {
    const room = max - photoIds.length
    const faults = files.length > room ? [fieldErrorText({ field: name, code: 'too_large', limit: max })] : []
    latest.current = photoIds
    onUploading(true)
    for (const file of files.slice(0, room)) {
      await send({ params: { id }, file }).then(
        (photo) => change([...latest.current, photo.id]),
        (failure: unknown) => faults.push(`${file.name} · ${errorText(failure)}`),
      )
    }
    onUploading(false)
    setError(faults.join('\n'))
  }

  const button = { label: t`Add photos`, icon: Camera, pending, progress, disabled: photoIds.length >= max }
  return (
    <Field label={t`Photos`} error={error}>
      <Stack gap={8}>
        <PhotoStrip
          photoIds={photoIds}
          onRemove={(gone) => change(photoIds.filter((kept) => kept !== gone))}
        />
        <Row>
          {photos ? (
            <PickFileButton {...button} onPick={(file) => void upload([file])} />
          ) : (
            <Button writes {...button} onPress={() => void pickFiles(PICTURES).then(upload)} />
          )}
        </Row>
      </Stack>
    </Field>
  )
}
