import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { newOrganization } from '../../../test/organization.ts'
import { newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { pagesOf, pdfSaying } from '../../../test/samples.ts'

test('an edit is checked, is refused from a stale screen, and leaves earlier documents alone', async () => {
  const { admin, submit } = await newSalesOffice()
  const { id, version } = await admin.post('/templates', { name: 'Letter', kind: 'notice', body: 'First' })
  const document = await admin.post(`/sales/${(await submit()).id}/documents`, { templateId: id })
  const edit = (body) => admin.try.patch(`/templates/${id}`, { body, version })
  expect(await refusal(edit('{{ buyer.shoeSize }}'))).toMatchObject({ fields: ['buyer.shoeSize'] })
  expect((await edit('Second')).body.body).toBe('Second')
  expect(await refusal(edit('Third'))).toMatchObject({ code: 'stale_version' })
  await admin.delete(`/templates/${id}`)
  expect((await pagesOf(await admin.get(`/documents/${document.id}/file`)))[0]).toContain('First')
})

test('a language never loses its default contract, except to another', async () => {
  const { admin } = await newOrganization()
  const specimen = (await admin.get('/templates')).items.find(
    ({ isDefault, language }) => isDefault && language === 'fr',
  )
  const path = `/templates/${specimen.id}`
  for (const attempt of [() => admin.try.delete(path), () => admin.try.patch(path, { isDefault: false })]) {
    expect(await refusal(attempt())).toMatchObject({ code: 'template_is_default' })
  }
  const own = await admin.post('/templates', { name: 'Ours', kind: 'contract', body: 'Ours' })
  await admin.patch(`/templates/${own.id}`, { isDefault: true })
  expect((await admin.try.delete(path)).status).toBe(204)
})

test('a preview fills in a made-up sale, and names a field that it has no value for', async () => {
  const { admin } = await newOrganization()
  const body = '{{ buyer.name }} pays {{ sale.netPrice }}. {{ buyer.siren }}'
  const [page] = await pagesOf(
    await admin.post('/templates/preview', { name: 'Letter', language: 'en', body }),
  )
  expect(page).toContain('Léa Martin pays €295,000. [buyer.siren]')
  expect(page).toContain('PREVIEW')
})

const TEXT = 'Chère {{ buyer.name }},\n\nÀ bientôt, pour un dépôt.'
const WINDOWS = `${TEXT.replaceAll('\n', '\r\n')}\r\n`

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${WINDOWS}`)],
  ['UTF-16', Buffer.from(`\uFEFF${WINDOWS}`, 'utf16le')],
  ['Windows-1252', Buffer.from(WINDOWS, 'latin1')],
  ['decomposed accents', Buffer.from(TEXT.normalize('NFD'))],
])('a body saved as %s reads the same', async (_, content) => {
  const { admin } = await newOrganization()
  expect(await admin.post('/templates/text', file('letter.txt', content))).toEqual({ body: TEXT })
})

test('a file that is no text, or too long, is refused with its cause', async () => {
  const { admin } = await newOrganization()
  const read = (content) => refusal(admin.try.post('/templates/text', file('letter.txt', content)))
  for (const content of [await pdfSaying('Hello'), '{\\rtf1 Hello}'])
    expect(await read(content)).toMatchObject({ code: 'file_type_not_accepted', accepted: ['text/plain'] })
  expect(await read('é'.repeat(102_401))).toMatchObject({ code: 'too_large', maxBytes: 204_800 })
})
