import { refuse } from '@crm/domain/errors'
import { PLAIN_TEXT } from '@crm/domain/fields'
import { fileTypeFromBuffer } from 'file-type'
import { decodeText } from '../../platform/decode-text.ts'
import type { Upload } from '../../platform/files.ts'
import { checkTemplateSize } from './check-template.ts'

export async function readTemplateFile({ content }: Upload): Promise<{ body: string }> {
  if (await fileTypeFromBuffer(content)) refuseType()
  // UTF-16 takes twice the room.
  checkTemplateSize(content.length / 2)
  const body = (await decodeText(content)).trim()
  if (body.includes('\0')) refuseType()
  checkTemplateSize(Buffer.byteLength(body))
  return { body }
}

function refuseType(): never {
  refuse({ code: 'file_type_not_accepted', accepted: [PLAIN_TEXT] })
}
