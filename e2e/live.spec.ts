import { stubServer } from '../apps/server/test/stub-server.ts'
import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { button, field, link, shown } from './support/screen.ts'

test('counts, lists and details follow a colleague’s work without a refresh', async ({ page, org }) => {
  const staff = await org.addUser('staff')
  await signIn(page, staff)
  await page.goto('/stock')
  await expect(shown(page, 'No projects yet')).toBeVisible()
  const unit = await org.addUnit(await org.addProject())
  await expect(page.getByRole('group', { name: '1 Available' })).toBeVisible()
  const contact = await addContact(org.admin)
  await org.admin.post('/options', { unitId: unit.id, contactId: contact.id })
  await expect(page.getByRole('group', { name: '1 Optioned' })).toBeVisible()

  await page.goto('/sales')
  await expect(shown(page, 'No sales yet')).toBeVisible()
  const sale = await org.admin.post('/sales', reservation(unit, contact))
  await link(page, /Hélène Lefèvre/).click()
  await org.admin.post(`/sales/${sale.id}/steps`, { to: 'approved' })
  await expect(button(page, 'Record signature')).toBeVisible()
})

test('one search finds a contact without accents, and Enter opens the first match', async ({
  page,
  org,
  wide,
}) => {
  const unit = await org.addUnit(await org.addProject(), { lot: 'A33' })
  await org.admin.post('/sales', reservation(unit, await addContact(org.admin, { lastName: 'Cœur' })))
  await signIn(page, org.admin)
  await page.goto('/stock')
  await expect(link(page, /Jardins/)).toBeVisible()
  await (wide
    ? page.keyboard.press('Control+k')
    : page.getByRole('link', { name: 'Search', exact: true }).click())
  await page.getByRole('searchbox').fill('helene coeur')
  await expect(link(page, /Hélène Cœur/)).toHaveCount(2)
  await page.getByRole('searchbox').fill('a33')
  await expect(link(page, /^A33/)).toBeVisible()
  await page.keyboard.press('Enter')
  await expect(page).toHaveURL(`/units/${unit.id}`)
})

test('a likely duplicate is pointed out while a contact is typed', async ({ page, org }) => {
  await addContact(org.admin, { phone: '0639981234' })
  await signIn(page, org.admin)
  await page.goto('/contacts')
  await button(page, 'Add contact').click()
  await field(page, 'Phone').fill('+33 6 39 98 12 34')
  await expect(shown(page, 'Hélène Lefèvre · Same phone')).toBeVisible()
  await button(page, 'Use this one').click()
  await expect(page.getByRole('heading', { name: 'Hélène Lefèvre' })).toBeVisible()
})

test.describe('with a DSN', () => {
  // The DSN is slipped into the health check, so the page’s policy does not name it.
  test.use({ bypassCSP: true })

  test('crashes and API errors reach Sentry with the role, and nothing personal', async ({
    page,
    org,
    pageErrors,
  }) => {
    const sentry = await stubServer()
    const contact = await addContact(org.admin, { phone: '0639981234' })
    await page.route('**/api/health', async (route) =>
      route.fulfill({
        json: { ...(await (await route.fetch()).json()), sentryDsn: `http://key@${sentry.host}/1` },
      }),
    )
    await signIn(page, org.admin)
    await page.goto('/contacts?selected=' + contact.id)
    await page.route('**/api/contacts?*searched*', (route) =>
      route.fulfill({
        status: 500,
        contentType: 'application/problem+json',
        body: '{"code":"internal_error"}',
      }),
    )
    await page.getByRole('searchbox').fill('searched-text')
    await expect.poll(() => sentry.requests.length).toBe(1)
    await page.evaluate(
      (message) =>
        setTimeout(() => {
          throw new TypeError(message)
        }),
      `No ${contact.email}`,
    )
    await expect.poll(() => sentry.requests.length).toBe(2)
    expect(pageErrors.splice(0)).toHaveLength(1)
    sentry.close()

    const events = sentry.requests.map(({ text }) => JSON.parse(text.split('\n')[2]))
    expect(events).toMatchObject([
      { transaction: 'GET /api/contacts' },
      { exception: { values: [{ type: 'TypeError' }] } },
    ])
    expect(events.map(({ tags }) => tags)).toEqual([{ role: 'admin' }, { role: 'admin' }])
    const secrets = [
      'Hélène',
      'Lefèvre',
      '639981234',
      'searched',
      contact.email,
      contact.id,
      org.admin.name,
      org.admin.email,
      org.admin.id,
      'Bearer',
      'eyJ',
    ]
    expect(secrets.filter((secret) => JSON.stringify(sentry.requests).includes(secret))).toEqual([])
  })
})
