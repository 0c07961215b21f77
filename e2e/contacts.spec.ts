import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { button, dialog, field, link, shown } from './support/screen.ts'

test('acceptance check 12: deleting a contact who is linked to a sale is refused, with the reason', async ({
  page,
  org,
}) => {
  const contact = await addContact(org.admin)
  await org.admin.post('/sales', reservation(await org.addUnit(await org.addProject()), contact))
  await signIn(page, org.admin)
  await page.goto('/contacts')
  await link(page, /Hélène Lefèvre/).click()
  // At a desk the list has a menu too, before the contact's.
  await button(page, 'Edit contact').waitFor()
  await button(page, 'More actions').last().click()
  await button(page, 'Delete contact').click()
  await button(dialog(page), 'Delete').click()
  await expect(dialog(page).getByRole('alert')).toHaveText(
    'This contact is linked to a sale, so it cannot be deleted.',
  )
  expect((await org.admin.get('/contacts')).total).toBe(1)
})

test('the contact form explains what it needs, and keeps what was typed when the server does not answer', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin)
  await page.goto('/contacts')
  await button(page, 'Add your first contact').click()
  await field(page, 'Last name').fill('Cœur')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('Give an e-mail or a phone number.')
  await field(page, 'Phone').fill('06.39.98.00.01')
  await expect(page.getByRole('alert')).toBeHidden()
  await page.keyboard.press('Escape')
  await button(page, 'Keep editing').click()

  // The request arrives, and its answer is lost.
  await page.route('**/api/contacts', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Save contact').click()
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.')
  await button(page, 'Save contact').click()
  await expect(page.getByRole('heading', { name: 'Cœur' })).toBeVisible()
  expect((await org.admin.get('/contacts')).items).toMatchObject([{ phone: '+33639980001' }])

  await field(page, 'Notes').fill('Call back on Friday')
  await button(page, 'Save note').click()
  await expect(field(page, 'Notes')).toHaveValue('')
  await expect(shown(page, 'Call back on Friday')).toBeVisible()
})

test('contacts are found without accents, among mine or all', async ({ page, org }) => {
  await addContact(await org.addUser('staff'))
  await addContact(org.admin, { firstName: 'Loïc', lastName: 'Cœur' })
  await signIn(page, org.admin)
  await page.goto('/contacts')
  await page.getByRole('searchbox').fill('helene')
  await expect(link(page, /Hélène/)).toBeVisible()
  await expect(link(page, /Loïc/)).toBeHidden()
  await page.getByRole('radio', { name: 'Mine' }).click()
  await button(page, 'Clear filters').click()
  await expect(link(page, /Loïc|Hélène/)).toHaveCount(2)
})

test('a note that is being typed stays with its contact, also across a reload', async ({ page, org }) => {
  const contact = await addContact(org.admin)
  const other = await addContact(org.admin, { lastName: 'Cœur' })
  await signIn(page, org.admin)
  await page.goto(`/contacts/${contact.id}`)
  await field(page, 'Notes').fill('Wants a terrace')
  await page.goto(`/contacts/${other.id}`)
  await expect(field(page, 'Notes')).toHaveValue('')
  await page.goto(`/contacts/${contact.id}`)
  await expect(field(page, 'Notes')).toHaveValue('Wants a terrace')
})

test('a long list keeps only the pages around the reader, and misses no contact on the way back', async ({
  page,
  org,
}) => {
  const names = Array.from({ length: 550 }, (_, index) => `Client${1000 + index}`)
  for (const lastName of names) await addContact(org.admin, { firstName: 'A', lastName, phone: null })
  await signIn(page, org.admin)
  await page.goto('/contacts')

  const rows = page.getByRole('link', { name: /Client\d+/ })
  const reading = new Set()
  page.on('request', (request) => reading.add(request))
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => reading.delete(request))
  async function scrollTo(name: string, step: number) {
    const seen = new Set<string>()
    while (!seen.has(name)) {
      // A page that no longer meets its neighbour is mended by reading them again.
      while (reading.size > 0) await page.waitForTimeout(250)
      for (const text of await rows.allInnerTexts()) seen.add(/Client\d+b?/.exec(text)[0])
      await page.mouse.wheel(0, step)
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      )
    }
    return [...seen].toSorted()
  }
  await rows.first().hover()
  expect(await scrollTo('Client1549', 500)).toEqual(names)

  // The new contact belongs to a page that has left the window.
  const reread = page.waitForResponse(/\/api\/contacts\?/)
  await addContact(org.admin, { firstName: 'A', lastName: 'Client1060b', phone: null })
  expect((await reread).url()).toContain('cursor=')
  expect(await scrollTo('Client1000', -500)).toEqual([...names, 'Client1060b'].toSorted())

  await scrollTo('Client1549', 1500)
  await page.getByRole('searchbox').fill('client1300')
  await expect(rows).toHaveCount(1)
  await page.getByRole('searchbox').fill('')
  await expect(link(page, /Client1000/)).toBeInViewport()
})
