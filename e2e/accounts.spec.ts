import { expect, PASSWORD, signIn, test } from './support/fixtures.ts'
import { button, field, shown } from './support/screen.ts'

test('sign-in shows its error inline, leads to the address that was asked for, and outlives a reload', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  await page.goto(`/projects/${project.id}`)
  await field(page, 'E-mail').fill(org.admin.email)
  await field(page, 'Password').fill('wrong password')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.')
  await expect(page.getByText('Try the demo')).toBeHidden()

  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 })
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, retry')
  await button(page, 'Sign in').click()
  await expect(page.getByRole('heading', { name: project.name })).toBeVisible()

  await page.goto('/more')
  expect(await page.evaluate(() => [document.cookie, sessionStorage.length])).toEqual(['', 0])
  await button(page, 'Sign out').click()
  await expect(page).toHaveURL('/sign-in')
  await page.goto('/stock')
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
})

test('an expired token is renewed unseen, and a deactivated user is returned to Sign in', async ({
  page,
  org,
  clock,
}) => {
  const staff = await org.addUser('staff')
  await signIn(page, staff)
  await page.goto('/contacts')
  await expect(shown(page, 'No contacts yet')).toBeVisible()
  await clock.advance({ days: 1 })
  await page.getByRole('searchbox').fill('a')
  await expect(shown(page, 'No match')).toBeVisible()

  await org.admin.patch(`/users/${staff.id}`, { active: false })

  await expect(shown(page, 'Your session has ended. Sign in again.')).toBeVisible()
})

test('an admin changes the settings, which staff cannot open', async ({ page, org, openPage }) => {
  await signIn(page, org.admin)
  await page.goto('/settings')
  for (const days of [3, 4]) {
    await field(page, 'An option lasts').fill(String(days))
    const saved = page.waitForResponse('**/api/me')
    await button(page, 'Save').click()
    await saved
    expect((await org.admin.get('/organization')).optionDays).toBe(days)
  }
  const staff = await openPage(await org.addUser('staff'))
  await staff.goto('/settings')
  await expect(staff.getByRole('heading', { name: 'Not allowed' })).toBeVisible()
})

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' })

  test('the app starts in French, and the switch keeps what was typed and is remembered', async ({
    page,
  }) => {
    await page.goto('/')
    await field(page, 'E-mail').fill('camille')
    await button(page, 'Se connecter').click()
    await expect(page.getByRole('alert').last()).toHaveText('Ce champ est obligatoire.')
    await page.getByRole('radio', { name: 'English' }).click()
    await expect(button(page, 'Sign in')).toBeVisible()
    await expect(field(page, 'E-mail')).toHaveValue('camille')
    await page.reload()
    await expect(button(page, 'Sign in')).toBeVisible()
  })
})
