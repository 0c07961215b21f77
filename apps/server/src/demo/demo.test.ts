import { mkdtempSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, inject, onTestFinished, test } from 'vitest'
import { clientsOf } from '../../test/http-client.ts'
import { postgresUrl } from '../../test/server.ts'
import { readSettings } from '../platform/settings.ts'
import { openDemo } from './open-demo.ts'

const emptyFolder = () => mkdtempSync(join(inject('scratch'), 'demo-'))

// The demo always runs on the embedded database.
test.skipIf(postgresUrl)(
  'the demo holds what the acceptance checks need, and its clock expires options',
  async () => {
    const demo = await openDemo(readSettings({ DATA_DIR: emptyFolder() }))
    onTestFinished(() => demo.close())
    const url = await demo.http.listen({ host: '127.0.0.1', port: 0 })
    const client = clientsOf(async () => url)
    const { personas } = await client().get('/demo')
    expect(personas.map(({ role }) => role)).toEqual([
      'admin',
      'staff',
      'staff',
      'partner',
      'partner',
      'client',
    ])
    const signIns = await Promise.all(
      personas.map(({ id }) => client().try.post('/demo/sign-in', { personaId: id })),
    )
    expect(signIns[0].headers.has('set-cookie')).toBe(false)
    const [admin, , , a, b, buyer] = signIns.map(({ body }) => client(body))

    expect([(await admin.get('/projects')).total, (await admin.get('/contacts')).total]).toEqual([4, 150])
    expect(new Set((await admin.get('/sales?limit=200')).items.map(({ step }) => step)).size).toBe(7)
    expect((await admin.get('/contacts?q=paul guerin')).items).toMatchObject([{ phone: null }])
    const [purchase] = (await buyer.get('/sales')).items
    expect((await buyer.get(`/sales/${purchase.id}/documents`)).items).toMatchObject([
      { purpose: 'amendment' },
      { status: 'requested' },
      { status: 'received', accepted: false },
      { accepted: true },
      { kind: 'contract', draft: false },
    ])
    expect((await buyer.get(`/sales/${purchase.id}/messages`)).total).toBe(2)

    const [unit] = (await a.get('/units?status=available&minPrice=30000000&maxPrice=30000000')).items
    const claire = async (partner) => (await partner.get('/contacts?q=claire fontaine')).items[0].id
    const thirdOption = { unitId: unit.id, contactId: await claire(a) }
    expect((await a.try.post('/options', thirdOption)).body).toMatchObject({
      code: 'quota_reached',
      quota: 2,
    })
    expect(
      await b.post('/registrations/check', { contactId: await claire(b), projectId: unit.projectId }),
    ).toEqual({ status: 'refused' })

    await admin.post('/demo/clock', { days: 8 })
    expect((await admin.get('/notifications')).items[0].event).toBe('optionExpired')
    expect((await a.try.post('/options', thirdOption)).status).toBe(201)
  },
  240_000,
)

test('the demo never erases a folder that is not its own', async () => {
  const DATA_DIR = emptyFolder()
  writeFileSync(join(DATA_DIR, 'contract.pdf'), '')
  await expect(openDemo(readSettings({ DATA_DIR }), { reset: true })).rejects.toThrow(
    'holds something other than the demo',
  )
})
