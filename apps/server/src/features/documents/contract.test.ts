import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { LEGAL_DETAILS, pagesOf, pdfSaying } from '../../../test/samples.ts'
import { clock } from '../../../test/server.ts'

async function contractOf(user, sale) {
  const [document] = (await user.get(`/sales/${sale.id}/documents`)).items
  const pages = await pagesOf(await user.get(`/documents/${document.id}/file`))
  return { ...document, pages, text: pages.join(' ') }
}

test('a contract prints every buyer in any Latin script, the lots, VAT, page numbers and the annexes', async () => {
  const { admin, staff, project, addParking, submit } = await newSalesOffice({ language: 'en' })
  await admin.patch(`/projects/${project.id}`, LEGAL_DETAILS)
  await admin.post(
    `/projects/${project.id}/annexes`,
    file('Technical note.pdf', await pdfSaying('Locked annex', { ownerPassword: 'owner' })),
  )
  const names = ['Wójcik-Łęcka', 'Yılmaz Şahin', 'Nguyễn Thị Đặng', 'Țăranu O’Dvořák']
  const buyers = await Promise.all(
    names.map((lastName) => addContact(staff, { lastName: lastName.normalize('NFD') })),
  )
  const company = await addContact(staff, {
    companyName: 'SCI Modèle',
    siren: '123456782',
    signatory: 'Ana Roy',
  })
  const parking = await addParking({ lot: 'P14' })
  const sale = await submit({
    buyerContactIds: [...buyers, company].map(({ id }) => id),
    annexUnitIds: [parking.id],
    discount: 15_000_00,
    deposit: 15_000_00,
  })

  const { draft, pages, text } = await contractOf(staff, sale)
  expect(draft).toBe(false)
  for (const expected of [
    ...names,
    'SCI Modèle, registered under SIREN 123 456 782, represented by Ana Roy',
    'P14 Parking',
    'Price before VAT €250,000',
    'VAT at 20% €50,000',
    'Price with VAT €300,000',
    'Maître Kerbrat',
    'Technical note',
  ]) {
    expect(text).toContain(expected)
  }
  for (const [index, page] of pages.slice(0, -1).entries())
    expect(page).toContain(`Page ${index + 1} / ${pages.length - 1}`)
  expect(pages.at(-1)).toBe('Locked annex')
  expect(text).not.toMatch(/DRAFT|[{}[\]*|]/)
})

test('while a French project lacks details, its contract is a draft on every page and the sale says why', async () => {
  const { admin, staff, project, submit } = await newSalesOffice()
  await admin.patch(`/projects/${project.id}`, { ...LEGAL_DETAILS, mediator: '' })
  const sale = await submit()
  expect(sale.missingLegalDetails).toEqual(['mediator', 'annexes'])
  const { draft, pages, text } = await contractOf(staff, sale)
  expect(draft).toBe(true)
  for (const page of pages) expect(page).toContain('PROJET')
  expect(text).toMatch(/Prix de vente TTC 300 ?000 ?€/)
})

test.each(['fr', 'en'])(
  'the %s specimen needs only required fields, and cites French law only under it',
  async (language) => {
    const { staff, project, addUnit, addParking } = await newSalesOffice({ legalRules: 'none' })
    const contact = await staff.post('/contacts', { firstName: 'Madonna', phone: '06 39 98 00 01', language })
    for (const unit of [
      await addUnit(project, { type: 'house', floor: null }),
      await addParking({ surfaceM2: 0 }),
    ]) {
      const { draft, name, text } = await contractOf(
        staff,
        await staff.post('/sales', reservation(unit, contact, { financing: 'loan' })),
      )
      expect([draft, name]).toEqual([
        false,
        language === 'fr' ? 'Contrat de réservation' : 'Reservation contract',
      ])
      expect(text).toContain('Madonna')
      expect(text).not.toMatch(/[LR]2[67]1|[{}[\]*|]/)
    }
  },
)

test('a name stays plain text, and one that cannot be printed leaves no sale behind', async () => {
  const { staff, unit, submit, statusOf } = await newSalesOffice()
  const unprintable = await addContact(staff, { lastName: '山田' })
  expect(await refusal(staff.try.post('/sales', reservation(unit, unprintable)))).toMatchObject({
    code: 'text_not_printable',
    characters: ['山', '田'],
  })
  expect([await statusOf(unit), (await staff.get('/sales')).total]).toEqual(['available', 0])

  const lastName = '**x** | {{ sale.price }} <b> &amp; \\'
  const sale = await submit({ buyerContactIds: [(await addContact(staff, { lastName })).id] })
  expect((await contractOf(staff, sale)).text).toContain(lastName)
})

test('a contract can be replaced until it is signed, and a letter at any step', async () => {
  const { admin, staff, submit } = await newSalesOffice()
  const sale = await moveSale(admin, await submit(), 'approved')
  const generate = (templateId) => staff.try.post(`/sales/${sale.id}/documents`, { templateId })
  const { templateId } = await contractOf(staff, sale)
  const signed = (await generate(templateId)).body
  await moveSale(staff, sale, 'signed')

  expect(await refusal(generate(templateId))).toMatchObject({ code: 'contract_already_signed' })
  expect(await contractOf(staff, sale)).toMatchObject({ id: signed.id, version: 2, superseded: false })
  const letter = await admin.post('/templates', { name: 'Letter', kind: 'notice', body: 'Hello' })
  expect((await generate(letter.id)).status).toBe(201)
})

test('a contract is out of date once a value that it prints has changed, until it is made again', async () => {
  const { staff, contact, submit } = await newSalesOffice()
  const sale = await submit()
  const changes = async () => (await staff.get(`/sales/${sale.id}/contract-changes`)).changes
  clock.advance({ days: 1 })
  await staff.patch(`/contacts/${contact.id}`, { source: 'Fair' })
  expect(await changes()).toEqual([])
  await staff.patch(`/contacts/${contact.id}`, { lastName: 'Roux' })
  expect(await changes()).toContainEqual({
    field: 'buyers',
    from: 'Hélène Lefèvre',
    to: 'Hélène Roux',
  })
  await staff.post(`/sales/${sale.id}/documents`, { templateId: (await contractOf(staff, sale)).templateId })
  expect(await changes()).toEqual([])
})

test('the selling company signs for the seller', async () => {
  const { admin, project, submit } = await newSalesOffice()
  await admin.patch(`/projects/${project.id}`, LEGAL_DETAILS)
  const { text } = await contractOf(admin, await submit())
  expect(text.slice(text.lastIndexOf('Le Réservant'))).toMatch(/^Le Réservant SCCV Erdre/)
})
