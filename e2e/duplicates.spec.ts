import { addContact, expect, signIn, test } from './support/fixtures.ts'
import { button, dialog, fromMenu, link, shown } from './support/screen.ts'

test('staff merge one pair into the contact that they choose, and keep another apart', async ({
  page,
  org,
  wide,
}) => {
  const staff = await org.addUser('staff')
  await addContact(staff, { email: 'helene@example.com', notes: 'Wants a balcony' })
  const newer = await addContact(staff, { email: null, phone: '0639980012' })
  await addContact(staff, { firstName: 'Paul', lastName: 'Martin' })
  await addContact(staff, { firstName: 'Paul', lastName: 'Martin' })
  await signIn(page, staff)
  await page.goto('/contacts')
  await (wide ? link(page, 'Duplicates').click() : fromMenu(page, 'Merge duplicates'))

  const pair = (name) => page.getByRole('group', { name })
  await pair('Hélène Lefèvre').getByRole('radio').last().click()
  await button(pair('Hélène Lefèvre'), 'Merge').click()
  await expect(dialog(page)).toContainText('This cannot be undone.')
  await button(dialog(page), 'Merge').click()
  await button(pair('Paul Martin'), 'Not the same person').click()

  await expect(shown(page, 'No likely duplicates')).toBeVisible()
  expect((await staff.get('/contacts')).total).toBe(3)
  expect(await staff.get(`/contacts/${newer.id}`)).toMatchObject({
    email: 'helene@example.com',
    phone: '+33639980012',
  })
  await page.goto(`/contacts/${newer.id}`)
  await expect(shown(page, 'Wants a balcony')).toBeVisible()
})
