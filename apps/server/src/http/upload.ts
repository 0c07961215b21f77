import { Refusal, refuse } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import type { FastifyRequest } from 'fastify'
import type { Upload } from '../platform/files.ts'

const FORM_OVERHEAD_BYTES = 64 * 1024

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES) refuseAsTooLarge()
  const upload = await readFirstFile(request).catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) refuseAsTooLarge()
    // Whatever else the parser throws is about the form that was sent.
    return undefined
  })
  return upload?.content.length ? upload : refuse({ code: 'file_missing' })
}

async function readFirstFile(request: FastifyRequest): Promise<Upload | undefined> {
  const part = await request.file({
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  })
  if (part?.fieldname !== 'file') return undefined
  const content = await part.toBuffer()
  // The parser misses a limit that falls between two chunks, and would hand over a file cut short.
  return part.file.truncated ? refuseAsTooLarge() : { name: part.filename, content }
}

function refuseAsTooLarge(): never {
  refuse({ code: 'too_large', maxBytes: MAX_UPLOAD_BYTES })
}
