import { hash } from 'node:crypto'
import type { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3'
import type { FileKey, FileStore } from './file-store.ts'
import { codeOf } from './outages.ts'
import type { Settings } from './settings.ts'
import { StartupError } from './startup-error.ts'

export async function s3FileStore({
  bucket: Bucket,
  ...connection
}: NonNullable<Settings['s3']>): Promise<FileStore> {
  const client = new S3Client({
    ...connection,
    // Other makers' stores seldom have a host name for each bucket, and several refuse Amazon's newer checksums.
    forcePathStyle: connection.endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Left alone, it waits for ever on a store that has gone silent.
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  })
  await client.send(new HeadBucketCommand({ Bucket })).catch((cause: unknown) => {
    throw new StartupError(
      `S3_BUCKET: ${Bucket} cannot be reached with these settings (${describe(cause)})`,
      { cause },
    )
  })

  const objectOf = ({ orgId, id }: FileKey) => ({ Bucket, Key: `${orgId}/${id}` })
  const stream = async (key: FileKey) =>
    (await client.send(new GetObjectCommand(objectOf(key)))).Body as Readable
  return {
    stream,
    read: async (key) => buffer(await stream(key)),
    async put(key, content) {
      await client.send(
        new PutObjectCommand({ ...objectOf(key), Body: content, ContentMD5: hash('md5', content, 'base64') }),
      )
    },
    async remove(key) {
      await client.send(new DeleteObjectCommand(objectOf(key)))
    },
  }
}

function describe(error: unknown): string {
  const status = (error as { $metadata?: { httpStatusCode?: number } }).$metadata?.httpStatusCode
  return status ? `HTTP ${status}` : codeOf(error) || String(error)
}
