import { expect, test } from 'vitest'
import { newSalesOffice } from '../../../test/sales-office.ts'

test('a likely duplicate is found by e-mail, phone or whole name, among the user’s contacts only', async () => {
  const { staff, contact, addPartner } = await newSalesOffice()
  await staff.patch(`/contacts/${contact.id}`, { phone: '06 39 98 12 34' })
  const same = async (typed, user = staff) =>
    (await user.post('/contacts/duplicates', typed)).contacts.map((found) => found.same)
  expect(await same({ email: ` ${contact.email.toUpperCase()}` })).toEqual(['email'])
  expect(await same({ phone: '+33 (0)6.39.98.12.34' })).toEqual(['phone'])
  expect(await same({ firstName: 'helene', lastName: 'LEFEVRE', phone: '06 3' })).toEqual(['name'])
  expect(await same({ lastName: 'Lefèvre', email: '', phone: '' })).toEqual([])
  expect(await same({ email: contact.email, exceptId: contact.id })).toEqual([])
  expect(await same({ email: contact.email }, await addPartner())).toEqual([])
})
