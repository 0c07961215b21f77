import { Refusal } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import { type PickedFile, pickFile } from '../platform/files'

/** Refuses a file at once, before a form is filled in around it. */
export async function pickAcceptedFile(accepted: string[]): Promise<PickedFile | null> {
  const file = await pickFile(accepted)
  const refusal = file && refusalOfFile(file, accepted)
  if (refusal) throw refusal
  return file
}

/** The refusal that the server is sure to give this file, if any. */
export function refusalOfFile({ bytes, contentType }: PickedFile, accepted: string[]): Refusal | undefined {
  if (bytes > MAX_UPLOAD_BYTES) return new Refusal({ code: 'too_large', maxBytes: MAX_UPLOAD_BYTES })
  const isKnown = contentType && contentType !== 'application/octet-stream'
  return isKnown && !accepted.includes(contentType)
    ? new Refusal({ code: 'file_type_not_accepted', accepted })
    : undefined
}
