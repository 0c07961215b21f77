import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { pdfSaying, png } from '../../../test/samples.ts'
import { testServer } from '../../../test/server.ts'

test('a plan is typed by its content, and comes back byte for byte under its own name', async () => {
  const { admin, unit } = await newSalesOffice()
  const { planUrl, planContentType } = await admin.post(
    `/units/${unit.id}/plan`,
    file('Łódź étage 1.pdf', png(7)),
  )
  expect(planContentType).toBe('image/png')
  const { body, headers } = await admin.try.get(planUrl.replace('/api', ''))
  expect(body).toEqual(Buffer.from(png(7)))
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain('Łódź étage 1.png')
})

test('a file that cannot be used is refused with its cause, and leaves nothing on disk', async () => {
  const { admin, unit, project } = await newSalesOffice()
  const codeOf = async (path, body) => (await refusal(admin.try.post(path, body))).code
  const [plan, annexes] = [`/units/${unit.id}/plan`, `/projects/${project.id}/annexes`]
  await admin.post(plan, file('plan.png', png()))

  expect(await codeOf(plan, file('plan.png', '<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBe(
    'file_type_not_accepted',
  )
  expect(await codeOf(plan, file('plan.png', ''))).toBe('file_missing')
  expect(await codeOf(plan, { file: 'plan.png' })).toBe('file_missing')
  expect(await codeOf(plan, file('plan.png', new Uint8Array(25 * 1024 * 1024 + 1)))).toBe('too_large')
  expect(await codeOf(`/units/${project.id}/plan`, file('plan.png', png()))).toBe('not_found')
  expect(await codeOf(annexes, file('note.pdf', png()))).toBe('file_type_not_accepted')
  expect(await codeOf(annexes, file('note.pdf', '%PDF-1.7 and nothing more'))).toBe('file_unreadable')
  expect(await codeOf(annexes, file('note.pdf', await pdfSaying('Note', { userPassword: 'secret' })))).toBe(
    'file_unreadable',
  )

  const { dataDir } = (await testServer()).runtime.settings
  expect(readdirSync(join(dataDir, 'files', admin.orgId))).toHaveLength(1)
})
