import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../../test/organization.ts'
import { newSalesOffice } from '../../../../test/sales-office.ts'
import { pagesOf } from '../../../../test/samples.ts'

test.each([
  [
    'fr',
    [
      'Erdre S.A. Réservataire 1',
      'SCI Modèle, dont le siège est 3 rue Haute, représentée par Ana Roy.',
      'né(e) au Havre, demeurant aux Lilas.',
      'situé au Mans.',
      'm² Inclus',
      'Après une remise de 500 €',
    ],
  ],
  [
    'en',
    [
      'Erdre S.A. Buyer 1',
      'SCI Modèle, of 3 rue Haute, represented by Ana Roy.',
      'born in Le Havre, of Les Lilas.',
      'm² Included',
      'After a discount of €500',
    ],
  ],
])('the %s contract reads well with partial details and an included parking', async (language, phrases) => {
  const { admin, staff, project, addUnit, addParking } = await newSalesOffice({ language })
  await admin.patch(`/projects/${project.id}`, { city: 'Le Mans', sellingCompany: 'Erdre S.A.' })
  const unit = await addUnit(project, { outdoorM2: 0 })
  await addParking({ price: 0, homeId: unit.id })
  const company = await addContact(staff, {
    companyName: 'SCI Modèle',
    address: '3 rue Haute',
    signatory: 'Ana Roy',
  })
  const person = await addContact(staff, { birthPlace: 'Le Havre', city: 'Les Lilas' })
  const terms = reservation(unit, company, { buyerContactIds: [company.id, person.id], discount: 500_00 })

  const text = (await pagesOf(await staff.post('/sales/preview', terms))).join(' ')
  for (const phrase of phrases) expect(text).toContain(phrase)
  expect(text).not.toMatch(/\b0 m²/)
})
