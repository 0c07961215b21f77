import { addContact, expect, signIn, test } from './support/fixtures.ts'
import { button, countTaps, link, shown } from './support/screen.ts'

async function fillOption(page, unit, comment) {
  await page.goto(`/units/${unit.id}`)
  await button(page, 'Place option').click()
  await page.getByRole('button', { name: /Hélène Lefèvre/ }).click()
  await page.getByLabel('Comment').fill(comment)
}

async function optionedUnit(org, holder) {
  const unit = await org.addUnit(await org.addProject())
  const option = await holder.post('/options', { unitId: unit.id, contactId: (await addContact(holder)).id })
  return { unit, option }
}

test('acceptance check 2: an option takes three taps, ends in seven days, and reaches the admin’s open Inbox', async ({
  page,
  org,
  openPage,
}) => {
  const admin = await openPage(org.admin)
  await admin.goto('/inbox')
  await expect(shown(admin, 'Nothing new')).toBeVisible()
  const staff = await org.addUser('staff')
  const unit = await org.addUnit(await org.addProject())
  await addContact(staff)
  await signIn(page, staff)
  await page.goto(`/units/${unit.id}`)
  const taps = await countTaps(page)

  await button(page, 'Place option').click()
  await expect(page.getByRole('dialog').getByText(/^Ends .*, in 7 days$/)).toBeVisible()
  await page.getByRole('button', { name: /Hélène Lefèvre/ }).click()
  await button(page, 'Confirm option').click()

  await expect(page.getByRole('link', { name: /Option for Hélène Lefèvre/ })).toContainText('in 7 days')
  await expect(shown(page, 'Optioned')).toBeVisible()
  expect(await taps()).toBe(3)
  await expect(link(admin, /placed an option on lot A1/)).toContainText('New')
  await expect(link(admin.getByRole('navigation'), /^Inbox/)).toContainText('1')
})

test('acceptance check 3: of two options confirmed at once, exactly one succeeds', async ({
  page,
  org,
  openPage,
}) => {
  const unit = await org.addUnit(await org.addProject())
  await addContact(org.admin)
  await signIn(page, await org.addUser('staff'))
  const pages = [page, await openPage(await org.addUser('staff'))]
  await Promise.all(pages.map((each, index) => fillOption(each, unit, `Seller ${index}`)))

  await Promise.all(pages.map((each) => button(each, 'Confirm option').click()))

  for (const each of pages) await expect(shown(each, 'Optioned')).toBeVisible()
  const { items } = await org.admin.get(`/options?unitId=${unit.id}`)
  expect(items).toHaveLength(1)
  const winner = items[0].comment === 'Seller 0' ? 0 : 1
  const loser = 1 - winner
  await expect(pages[winner].getByRole('dialog')).toBeHidden()
  await expect(pages[loser].getByRole('dialog').getByRole('alert')).toHaveText('Unit just taken')
  await expect(pages[loser].getByLabel('Comment')).toHaveValue(`Seller ${loser}`)
})

test('acceptance check 6: once the clock has passed an option, the job frees its unit', async ({
  page,
  org,
  clock,
}) => {
  const { unit, option } = await optionedUnit(org, org.admin)
  await signIn(page, org.admin)
  await page.goto(`/units/${unit.id}`)
  await expect(shown(page, 'Optioned')).toBeVisible()

  await clock.advance({ days: 8 })
  await clock.runExpiryJob()
  await page.reload()

  await expect(shown(page, 'Available')).toBeVisible()
  await expect(page.getByText('Option expired')).toBeVisible()
  await expect(button(page, 'Place option')).toBeVisible()
  expect((await org.admin.get(`/options/${option.id}`)).status).toBe('expired')
})

test('acceptance check 4: a partner at their quota of 2 is refused a third, and keeps what they typed', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  const partner = await org.addUser('partner', { projectIds: [project.id], optionQuota: 2 })
  const contactId = (await addContact(partner)).id
  for (let held = 0; held < 2; held++)
    await partner.post('/options', { unitId: (await org.addUnit(project)).id, contactId })
  await signIn(page, partner)
  await fillOption(page, await org.addUnit(project), 'Visits on Saturday')
  await button(page, 'Confirm option').click()

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Option quota reached')
  await expect(page.getByLabel('Comment')).toHaveValue('Visits on Saturday')
})

test('an admin extends an option, hands it over and releases it', async ({ page, org }) => {
  await org.addUser('staff', { name: 'Yann Le Goff' })
  const { unit } = await optionedUnit(org, org.admin)
  await signIn(page, org.admin)
  await page.goto(`/units/${unit.id}`)
  const option = page.getByRole('link', { name: /Option for Hélène Lefèvre/ })

  await button(page, 'Extend').click()
  await page.getByLabel('Extra days').fill('3')
  await button(page, 'Extend option').click()
  await expect(option).toContainText('in 10 days')

  await button(page, 'More actions').click()
  await button(page, 'Hand over').click()
  await page.getByRole('radio', { name: 'Yann Le Goff' }).click()
  await button(page, 'Hand over').click()
  await expect(option).toContainText('Held by Yann Le Goff')

  await button(page, 'Release').click()
  await button(page, 'Release option').click()
  await expect(shown(page, 'Available')).toBeVisible()
  await expect(page.getByText('Option released')).toBeVisible()
})
