import { randomUUID } from 'node:crypto'
import pg from 'pg'

/** Makes an empty database on a throwaway PostgreSQL server, and gives its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const url = new URL(serverUrl)
  url.pathname = `crm_test_${randomUUID().replaceAll('-', '')}`
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(`create database ${url.pathname.slice(1)}`)
  await client.end()
  return url.href
}
