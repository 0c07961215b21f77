import { refuse } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import { type PickedFile, pickFile } from '../platform/files'

/** Refuses at once a file that the server is sure to refuse, before a form is filled in around it. */
export async function pickAcceptedFile(accepted: string[]): Promise<PickedFile | null> {
  const file = await pickFile(accepted)
  if (!file) return null
  const { bytes, contentType } = file
  if (bytes > MAX_UPLOAD_BYTES) refuse({ code: 'too_large', maxBytes: MAX_UPLOAD_BYTES })
  const isKnown = contentType && contentType !== 'application/octet-stream'
  return isKnown && !accepted.includes(contentType)
    ? refuse({ code: 'file_type_not_accepted', accepted })
    : file
}
