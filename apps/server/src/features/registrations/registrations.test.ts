import { expect, test } from 'vitest'
import { addContact } from '../../../test/organization.ts'
import { inboxEvents, LEGAL_RULES, newSalesOffice } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

async function twoPartners(settings = {}) {
  const office = await newSalesOffice(settings)
  const claim = ({ id }) => ({ contactId: id, projectId: office.project.id })
  const register = (partner, contact) => partner.post('/registrations', claim(contact))
  return {
    ...office,
    a: await office.addPartner({ name: 'Partner A' }),
    b: await office.addPartner(),
    claim,
    register,
  }
}

test.each(LEGAL_RULES)(
  'acceptance check 5: the same e-mail is refused to a second partner, who is not told by whom (%s)',
  async (legalRules) => {
    const { admin, a, b, claim, register } = await twoPartners({ legalRules })
    const first = await register(a, a.contact)
    const twin = await addContact(b, { email: a.contact.email.toUpperCase() })
    expect(await b.post('/registrations/check', claim(twin))).toEqual({ status: 'refused' })
    expect((await b.get('/registrations')).total).toBe(0)

    const refused = await register(b, twin)
    expect([first.status, refused.status]).toEqual(['accepted', 'refused'])
    expect(JSON.stringify([refused, await b.get('/notifications')])).not.toMatch(
      new RegExp(`Partner A|${a.id}|${first.expiresAt}`),
    )
    expect(await inboxEvents(admin)).toEqual(['registrationAccepted', 'registrationRefused'])
    expect((await register(a, a.contact)).id).toBe(first.id)
  },
)

test('a claim is on the keys of that day: blanks never match, an edit does not move it, and it lapses on time', async () => {
  const { a, b, register } = await twoPartners()
  const byPhone = (partner, phone) => addContact(partner, { email: null, phone })
  const original = await byPhone(a, '01 99 00 12 34')
  await register(a, original)
  await a.patch(`/contacts/${original.id}`, { phone: '01 99 00 55 55' })
  expect((await register(b, await byPhone(b, '01 99 00 55 55'))).status).toBe('accepted')

  const twin = await byPhone(b, '+33199001234')
  clock.advance({ days: 29 })
  expect((await register(b, twin)).status).toBe('refused')
  for (const days of [29, 29, 3]) {
    await Promise.all([a.get('/me'), b.get('/me')])
    clock.advance({ days })
  }
  expect((await a.get('/registrations')).items[0].status).toBe('expired')
  expect((await register(b, twin)).status).toBe('accepted')
})

test('partners who register one person at the same moment leave one winner', async () => {
  const { addPartner, register } = await twoPartners()
  const partners = await Promise.all(Array.from({ length: 6 }, () => addPartner()))
  const contacts = await Promise.all(
    partners.map((partner) => addContact(partner, { email: 'same@example.com' })),
  )
  const results = await Promise.all(partners.map((partner, index) => register(partner, contacts[index])))
  expect(results.filter(({ status }) => status === 'accepted')).toHaveLength(1)
})
