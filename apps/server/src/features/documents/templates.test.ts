import { expect, test } from 'vitest'
import { LEGAL_RULES, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { pagesOf } from '../../../test/samples.ts'

async function generating() {
  const { admin, submit } = await newSalesOffice({ language: 'en' })
  const sale = await submit()
  const save = (body, fields = {}) =>
    admin.try.post('/templates', { name: 'Letter', kind: 'notice', body, ...fields })
  const generate = async (body) =>
    admin.try.post(`/sales/${sale.id}/documents`, { templateId: (await save(body)).body.id })
  return { admin, sale, save, generate }
}

test.each(LEGAL_RULES)(
  'acceptance check 10: generation is blocked, and lists buyer.phone (%s)',
  async (legalRules) => {
    const { admin, sale, generate } = await generating({ legalRules })
    expect(await refusal(generate('Call {{buyer.lastName}} on {{buyer.phone}}'))).toMatchObject({
      status: 422,
      code: 'merge_fields_missing',
      fields: ['buyer.phone'],
    })
    expect((await admin.get(`/sales/${sale.id}/documents`)).total).toBe(1)
  },
)

test('every missing field is listed at once, but not a zero, a default or one that is only tested', async () => {
  const { admin, generate } = await generating()
  const { fields } = await refusal(
    generate('{{ buyer.phone | upcase }} {{ project.notary }} {% for b in buyers %}{{ b.city }}{% endfor %}'),
  )
  expect(fields).toEqual(['buyer.phone', 'project.notary', 'buyers[0].city'])

  const { body } = await generate(
    '{{ sale.deposit }} {{ buyer.city | default: "somewhere" }} {% if buyer.phone %}{{ buyer.phone }}{% else %}no phone{% endif %}',
  )
  expect((await pagesOf(await admin.get(`/documents/${body.id}/file`)))[0]).toContain('€0 somewhere no phone')
})

test('a template is refused on save for an unknown field, filter or tag', async () => {
  const { save } = await generating()
  expect(
    await refusal(
      save('{{ buyer.fax }} {{ seller }} {% for u in units %}{{ u.colour }}{{ u.lot }}{% endfor %}'),
    ),
  ).toMatchObject({
    reason: 'unknownFields',
    fields: ['buyer.fax', 'seller', 'u.colour'],
  })
  for (const body of [
    'Hello\n{% include "package.json" %}',
    'Hello\n{{ buyer.name | raw }}',
    'Hello\n{{ buyer.name | shout }}',
    'Hello\n{% if buyer.name %}',
  ]) {
    expect(await refusal(save(body)), body).toMatchObject({
      code: 'template_invalid',
      reason: 'syntax',
      line: 2,
    })
  }
})

test('a template that would never finish is stopped', async () => {
  const { generate } = await generating()
  expect(
    await refusal(generate('{% for a in (1..99999) %}{% for b in (1..99999) %}x{% endfor %}{% endfor %}')),
  ).toMatchObject({ reason: 'tooHeavy' })
})

test('the specimens pass the check on save, and a new contract is the default only when asked', async () => {
  const { admin, save } = await generating()
  const defaults = async () =>
    (await admin.get('/templates')).items.filter(({ isDefault }) => isDefault).map(({ name }) => name)
  for (const { body, kind } of (await admin.get('/templates')).items)
    expect((await save(body, { kind })).status).toBe(201)
  expect(await defaults()).toEqual(['Contrat de réservation', 'Reservation contract'])
  await save('Ours', { name: 'Ours', kind: 'contract', isDefault: true })
  expect(await defaults()).toEqual(['Contrat de réservation', 'Ours'])
})
