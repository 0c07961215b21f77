import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { refuse } from '@crm/domain/errors'
import { PLAIN_TEXT } from '@crm/domain/fields'
import { fileTypeFromBuffer } from 'file-type'
import type { Upload } from '../../platform/files.ts'
import { checkTemplateSize } from './check-template.ts'

export async function readTemplateFile({ content }: Upload): Promise<{ body: string }> {
  if (await fileTypeFromBuffer(content)) refuseType()
  // UTF-16 takes twice the room.
  checkTemplateSize(content.length / 2)
  const { default: Decoder } = await import('autodetect-decoder-stream')
  const decoder = new Decoder({
    defaultEncoding: 'windows-1252',
    minConfidence: 0.96,
    consumeSize: content.length,
  })
  const body = (await text(Readable.from([content]).pipe(decoder))).replace(/\r\n?/g, '\n').normalize().trim()
  if (body.includes('\0')) refuseType()
  checkTemplateSize(Buffer.byteLength(body))
  return { body }
}

function refuseType(): never {
  refuse({ code: 'file_type_not_accepted', accepted: [PLAIN_TEXT] })
}
