import { expect, test } from 'vitest'
import { contactFromCard } from './from-card.ts'

const card = (fields) =>
  contactFromCard({ firstName: '', lastName: '', company: '', emails: [], phones: [], ...fields })

test('a card gives its first usable e-mail and phone, and a company only when it names nobody', () => {
  expect(
    card({
      lastName: 'Cœur',
      company: 'Acme',
      emails: ['none', ' LC@Example.com'],
      phones: ['*123#', '\u202A06 39 98 12 34\u202C'],
    }),
  ).toMatchObject({ companyName: null, email: 'lc@example.com', phone: '+33639981234' })
  expect(card({ company: 'Acme', phones: ['0199001234'] })).toMatchObject({ companyName: 'Acme' })
  expect([card({ lastName: 'Cœur', phones: ['112'] }), card({ phones: ['0199001234'] })]).toEqual([
    undefined,
    undefined,
  ])
})
