import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from 'vitest'
import { openRuntime, systemClock } from '../../src/platform/runtime.ts'
import { sha256 } from '../../src/platform/secrets.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { file } from '../http-client.ts'
import { brokenInvariants } from '../invariants.ts'
import { reservation } from '../records.ts'
import { png } from '../samples.ts'

/**
 * Sellers who take homes from creation to reservation without a pause. Like the app, each repeats a request that got no
 * answer, or a 503, under the same key. `adminNow` gives a client of whichever server is to be tried.
 */
export function startWorkload(adminNow, project, sellers = 4) {
  const acknowledged = { contacts: [], units: [], options: [], sales: [], documents: [] }
  const statuses = []
  let stopping = false

  async function create(table, path, body) {
    const headers = { 'idempotency-key': randomUUID() }
    for (;;) {
      const answer = await adminNow()
        .try.post(path, body, headers)
        .catch(() => ({ status: 'none' }))
      statuses.push(answer.status)
      if (answer.status === 201) return acknowledged[table][acknowledged[table].push(answer.body) - 1]
      if (answer.status !== 'none' && answer.status !== 503)
        throw new Error(`${path} gave ${JSON.stringify(answer.body)}`)
      await sleep(100)
    }
  }

  async function sell() {
    while (!stopping) {
      const name = randomUUID().slice(0, 8)
      const contact = await create('contacts', '/contacts', { lastName: name, email: `${name}@example.com` })
      const unit = await create('units', `/projects/${project.id}/units`, {
        lot: name,
        type: 'T2',
        floor: 1,
        surfaceM2: 40,
        price: 200_000_00,
      })
      await create('options', '/options', { unitId: unit.id, contactId: contact.id })
      const sale = await create('sales', '/sales', reservation(unit, contact))
      await create('documents', `/sales/${sale.id}/uploads`, file('scan.png', png()))
    }
  }

  const selling = Promise.all(Array.from({ length: sellers }, sell))
  const count = () => statuses.filter((status) => status === 201).length
  return {
    statuses,
    async untilMoreWrites(writes: number) {
      const goal = count() + writes
      await Promise.race([
        selling,
        expect.poll(count, { timeout: 90_000, interval: 5 }).toBeGreaterThanOrEqual(goal),
      ])
    },
    async stop() {
      stopping = true
      await selling
      return acknowledged
    },
  }
}

/** With its servers stopped: all that was acknowledged is there exactly once, nothing is half done, and every file is whole. */
export async function expectNothingLost(environment, acknowledged) {
  const runtime = await openRuntime(readSettings(environment), systemClock, [])
  try {
    const { db, files, now } = runtime.newWork()
    for (const [table, records] of Object.entries(acknowledged)) {
      const stored = await db
        .selectFrom(table)
        .select('id')
        .$if(table === 'documents', (all) => all.where('kind', '=', 'upload'))
        .execute()
      expect(new Set(stored.map(({ id }) => id)), table).toEqual(new Set(records.map(({ id }) => id)))
    }
    expect(await brokenInvariants(db, now)).toEqual([])
    for (const stored of await db.selectFrom('files').selectAll().execute())
      expect(sha256(await files.read(stored))).toBe(stored.sha256)
  } finally {
    await runtime.close()
  }
}
