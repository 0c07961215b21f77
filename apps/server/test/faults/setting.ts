import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3'
import { afterAll, beforeAll, onTestFinished } from 'vitest'
import { openRuntime, systemClock } from '../../src/platform/runtime.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { createDatabase } from '../create-database.ts'
import { postgresCluster } from '../postgres-cluster.ts'
import { serverProcess } from '../process.ts'
import { addContact, reservation } from '../records.ts'

export const ENGINES = ['embedded', 'PostgreSQL']

/** Set by .ci/full, to a throwaway S3 server on loopback. */
export const s3Url = process.env.TEST_S3_URL

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'crm-fault-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

export async function serve(environment, wrapper?) {
  const server = await serverProcess(environment, wrapper)
  onTestFinished(() => server.stop('SIGKILL'))
  return server
}

export const newPath = () => join(scratchFolder(), 'backup.tar')

export async function withData(environment, act) {
  const runtime = await openRuntime(readSettings(environment), systemClock, [])
  return act(runtime.newWork()).finally(() => runtime.close())
}

export async function serverWithASale(environment) {
  const server = await serve(environment)
  const { admin, addProject, addUnit } = await server.setUp()
  const sale = await admin.post(
    '/sales',
    reservation(await addUnit(await addProject()), await addContact(admin)),
  )
  return { environment, server, admin, sale }
}

/** Gives this file's tests a PostgreSQL server, and a way to make empty places for a server's data. */
export function ownPostgres() {
  const cluster = {}
  beforeAll(async () => void Object.assign(cluster, await postgresCluster()))
  afterAll(() => cluster.remove())
  const newEnvironment = async (engine: string) => ({
    DATA_DIR: scratchFolder(),
    ...(engine !== 'embedded' && { DATABASE_URL: await createDatabase(cluster.url) }),
  })
  return { cluster, newEnvironment }
}

export async function newBucket(endpoint = s3Url) {
  const credentials = { accessKeyId: 'test', secretAccessKey: 'testsecret' }
  const Bucket = randomUUID()
  await new S3Client({ endpoint: s3Url, region: 'us-east-1', forcePathStyle: true, credentials }).send(
    new CreateBucketCommand({ Bucket }),
  )
  return {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  }
}
