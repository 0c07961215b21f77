import { finished } from 'node:stream'
import { Refusal, refuse } from '@crm/domain/errors'
import { MAX_UPLOAD_BYTES } from '@crm/domain/fields'
import { sum } from '@crm/domain/money'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Upload } from '../platform/files.ts'

const FORM_OVERHEAD_BYTES = 64 * 1024

/** An upload is held in memory until it is answered, so this bounds what they take together. */
const MAX_BYTES_IN_FLIGHT = 8 * MAX_UPLOAD_BYTES
const MAX_BYTES_OF_ONE_USER = 4 * MAX_UPLOAD_BYTES
const inFlight = new Set<{ bytes: number; userId?: string }>()

export async function readUpload(request: FastifyRequest, reply: FastifyReply): Promise<Upload> {
  const bytes = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES)
  if (bytes > MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES) refuseAsTooLarge()
  reserveMemory(reply, { bytes, userId: request.actor?.id })
  const upload = await readFirstFile(request).catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) refuseAsTooLarge()
    // Whatever else the parser throws is about the form that was sent.
    return undefined
  })
  return upload?.content.length ? upload : refuse({ code: 'file_missing' })
}

function reserveMemory({ raw }: FastifyReply, upload: { bytes: number; userId?: string }): void {
  const total = (uploads: { bytes: number }[]) => sum(uploads.map(({ bytes }) => bytes))
  const all = [...inFlight, upload]
  if (
    total(all) > MAX_BYTES_IN_FLIGHT ||
    total(all.filter(({ userId }) => userId === upload.userId)) > MAX_BYTES_OF_ONE_USER
  )
    refuse({ code: 'too_many_requests', retryAfterSeconds: 10 })
  inFlight.add(upload)
  finished(raw, () => inFlight.delete(upload))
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
