import { addContact, expect, signIn } from './support/fixtures.ts'
import { test } from './support/network.ts'
import { button, field, link, openTab, shown } from './support/screen.ts'

test.use({ serviceWorkers: 'allow' })

const banner = (page) => page.getByRole('status').filter({ hasText: 'Offline — changes paused' })

/** What the app has stored on the device for reading offline. */
const stored = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    if ((await indexedDB.databases()).length === 0) return ''
    const database = await done(indexedDB.open('keyval-store'))
    return JSON.stringify(await done(database.transaction('keyval').objectStore('keyval').getAll()))
  })

async function openUntilKept(page, user) {
  await signIn(page, user)
  await page.goto('/stock')
  await expect.poll(() => stored(page)).toMatch(/"asOf":"/)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
}

test('acceptance check 11: with the network cut and after a reload, the stock shows and Place option is disabled', async ({
  page,
  org,
  network,
}) => {
  const staff = await org.addUser('staff')
  const project = await org.addProject()
  const unit = await org.addUnit(project, { lot: 'A42' })
  await org.addUnit(project, { lot: 'B7' })
  await openUntilKept(page, staff)
  await network.cut()
  await expect(banner(page)).toContainText(/as of \d\d:\d\d/)
  await page.reload()
  await page.reload()

  // This project was never opened.
  await link(page, project.name).click()
  await expect(banner(page)).toBeVisible()
  await expect(link(page, /^B7/)).toBeVisible()
  await link(page, /^A42/).click()
  await expect(button(page, 'Place option')).toBeDisabled()
  await expect(link(page, 'Reserve')).toBeDisabled()

  await org.admin.post('/options', { unitId: unit.id, contactId: (await addContact(org.admin)).id })
  await network.mend()
  await expect(banner(page)).toBeHidden()
  await expect(link(page, /Option for Hélène Lefèvre/)).toBeVisible()
})

test('offline, contacts are found, and a note outlives a restart and arrives once', async ({
  page,
  org,
  network,
}) => {
  const contact = await addContact(org.admin, { phone: '06 39 98 12 34', notes: 'Wants a terrace' })
  await addContact(org.admin, { firstName: 'Loïc', lastName: 'Cœur' })
  await openUntilKept(page, org.admin)
  await network.cut()
  await page.goto('/search')
  await page.getByRole('searchbox').fill('coeur')
  await expect(link(page, /Loïc Cœur/)).toBeVisible()
  await openTab(page, 'Contacts')
  await page.getByRole('searchbox').fill('06.39.98')
  await expect(link(page, /Loïc/)).toBeHidden()
  await link(page, /Hélène/).click()
  await expect(shown(page, 'Wants a terrace')).toBeVisible()
  await field(page, 'Notes').fill('Call back on Friday')
  await button(page, 'Save note').click()
  await page.reload()
  await expect(shown(page, 'Waiting to be sent')).toBeVisible()

  // The first try arrives, and its answer is lost.
  await page.context().route('**/notes', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await network.mend()
  await expect(shown(page, 'Waiting to be sent')).toBeHidden({ timeout: 30_000 })
  await expect(shown(page, 'Call back on Friday')).toBeVisible()
  expect((await org.admin.get(`/contacts/${contact.id}`)).notes.map(({ text }) => text)).toEqual([
    'Call back on Friday',
    'Wants a terrace',
  ])
})

test('a note whose contact was deleted meanwhile is shown to its author, and signing out warns of it', async ({
  page,
  org,
  network,
}) => {
  const contact = await addContact(org.admin)
  await openUntilKept(page, org.admin)
  await network.cut()
  await page.goto(`/contacts/${contact.id}`)
  await field(page, 'Notes').fill('Precious words')
  await button(page, 'Save note').click()
  await org.admin.delete(`/contacts/${contact.id}`)
  await network.mend()
  await page.goto('/contacts')
  await expect(page.getByRole('alert')).toContainText('Precious words')

  await page.goto('/more')
  await button(page, 'Sign out').click()
  await button(page, 'Discard and sign out').click()
  await expect(page).toHaveURL('/sign-in')
  await expect.poll(() => stored(page)).toBe('[]')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toBe('{}')
})

test('a project that a partner loses leaves their device at once', async ({ page, org }) => {
  const project = await org.addProject()
  const partner = await org.addUser('partner', { projectIds: [project.id] })
  await openUntilKept(page, partner)
  expect(await stored(page)).toContain(project.name)
  await org.admin.patch(`/users/${partner.id}`, { projectIds: [] })
  await expect(shown(page, 'No projects yet')).toBeVisible()
  await expect.poll(() => stored(page)).not.toContain(project.name)
})

test('the web app can be installed', async ({ page, org }) => {
  await openUntilKept(page, org.admin)
  const { installabilityErrors } = await (
    await page.context().newCDPSession(page)
  ).send('Page.getInstallabilityErrors')
  // Test browsers are private windows, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])
  const { name, icons } = await (await page.request.get('/app.webmanifest')).json()
  expect(name).toBe('New Home Sales')
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png')
})
