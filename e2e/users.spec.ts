import { addContact, expect, PASSWORD, signIn, test, uniqueEmail } from './support/fixtures.ts'
import { button, choose, dialog, field, link, shown } from './support/screen.ts'

const openUser = (page, name) => page.getByRole('button', { name: new RegExp(name) }).click()

test('an admin’s reset link signs the user out at once, and lets them choose a password', async ({
  page,
  org,
  openPage,
}) => {
  const user = await openPage(await org.addUser('staff', { name: 'Sam Roux' }))
  await user.goto('/contacts')
  await signIn(page, org.admin)
  await page.goto('/users')
  await openUser(page, 'Sam Roux')
  await button(page, 'Reset password').click()
  const code = await page.getByText(/^(\w{5}-){3}\w{5}$/).textContent()

  const other = await openPage()
  await other.goto('/sign-in')
  await link(other, 'Forgot your password?').click()
  await link(other, 'I have a reset code').click()
  await field(other, 'Reset code').fill(code)
  await field(other, 'New password').fill('a brand new password')
  await button(other, 'Save and sign in').click()
  await expect(other).toHaveURL('/stock')
  await expect(shown(user, 'Your session has ended. Sign in again.')).toBeVisible()
})

test('a session that ends returns to Sign in, and then to where the user was, with their draft', async ({
  page,
  org,
  client,
}) => {
  const contact = await addContact(org.admin)
  await signIn(page, org.admin)
  await page.goto(`/contacts/${contact.id}`)
  await field(page, 'Notes').fill('Half a thought')
  const { resetCode } = await org.admin.post(`/users/${org.admin.id}/password-reset`)
  await client().post('/auth/reset-password', { code: resetCode, password: PASSWORD })

  await expect(shown(page, 'Your session has ended. Sign in again.')).toBeVisible()
  await field(page, 'E-mail').fill(org.admin.email)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expect(page).toHaveURL(`/contacts/${contact.id}`)
  await expect(field(page, 'Notes')).toHaveValue('Half a thought')
})

test('a user changes their password, and is told if the current one is wrong', async ({
  page,
  org,
  client,
}) => {
  await signIn(page, org.admin)
  await page.goto('/more')
  await button(page, 'Change password').click()
  await field(page, 'Current password').fill('a guess')
  await field(page, 'New password').fill('a brand new password')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('This is not your current password.')
  await field(page, 'Current password').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect(dialog(page)).toBeHidden()
  await client().post('/auth/sign-in', { email: org.admin.email, password: 'a brand new password' })
})

test('an invitation is read in the outbox, then revoked', async ({ page, org }) => {
  const { email, invitationCode } = await org.admin.post('/users', {
    name: 'Inès Benali',
    email: uniqueEmail(),
    role: 'staff',
  })
  await signIn(page, org.admin)
  await page.goto('/outbox')
  await openUser(page, email)
  await expect(dialog(page)).toContainText(`/invitation?code=${invitationCode}`)
  await page.goto('/users')
  await openUser(page, 'Inès Benali')
  await button(page, 'Revoke').click()
  await expect(dialog(page)).toContainText('It has expired or was revoked.')
})

test('a leaver’s work is handed to a colleague in one step', async ({ page, org }) => {
  const leaver = await org.addUser('staff', { name: 'Sam Roux' })
  const colleague = await org.addUser('staff', { name: 'Inès Benali' })
  await leaver.post('/options', {
    unitId: (await org.addUnit(await org.addProject())).id,
    contactId: (await addContact(leaver)).id,
  })
  await signIn(page, org.admin)
  await page.goto('/users')
  await openUser(page, 'Sam Roux')
  await button(page, 'Hand over their work').click()
  await expect(page.getByText('1 contact, 1 running option and 0 sales')).toBeVisible()
  await choose(page, 'Colleague', 'Inès Benali')
  await button(page, 'Hand over').click()
  await expect(shown(page, 'Deactivated')).toBeVisible()
  expect((await colleague.get('/contacts?owner=mine')).total).toBe(1)
})

test('an admin finds who changed a price, with before and after', async ({ page, org }) => {
  const unit = await org.addUnit(await org.addProject())
  await signIn(page, org.admin)
  await page.goto('/audit')
  await expect(page.getByRole('button', { name: /Signed in/ }).first()).toBeVisible()
  await org.admin.patch(`/units/${unit.id}`, { price: 310_000_00 })
  await page.getByRole('button', { name: /Price changed/ }).click()
  await expect(dialog(page)).toContainText(/Camille Morel.*Before€300,000After€310,000/)
})
