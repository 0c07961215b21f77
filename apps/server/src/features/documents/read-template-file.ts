import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { MAX_TEMPLATE_LENGTH } from '@crm/domain/documents/template-contract'
import { refuse } from '@crm/domain/errors'
import { PLAIN_TEXT } from '@crm/domain/fields'
import { fileTypeFromBuffer } from 'file-type'
import type { Upload } from '../../platform/files.ts'

/** UTF-16 takes two bytes for a character. */
const MAX_BYTES = 2 * MAX_TEMPLATE_LENGTH

export async function readTemplateFile({ content }: Upload): Promise<{ body: string }> {
  if (await fileTypeFromBuffer(content)) refuseType()
  if (content.length > MAX_BYTES) refuseLength()
  const { default: Decoder } = await import('autodetect-decoder-stream')
  const decoder = new Decoder({
    defaultEncoding: 'windows-1252',
    minConfidence: 0.96,
    consumeSize: content.length,
  })
  const body = (await text(Readable.from([content]).pipe(decoder))).replace(/\r\n?/g, '\n').normalize().trim()
  if (body.includes('\0')) refuseType()
  return body.length > MAX_TEMPLATE_LENGTH ? refuseLength() : { body }
}

function refuseType(): never {
  refuse({ code: 'file_type_not_accepted', accepted: [PLAIN_TEXT] })
}

function refuseLength(): never {
  refuse({
    code: 'invalid_fields',
    errors: [{ field: 'body', code: 'too_long', limit: MAX_TEMPLATE_LENGTH }],
  })
}
