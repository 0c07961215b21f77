import { pdfSaying, png } from '../apps/server/test/samples.ts'
import { addContact, expect, file, reservation, signIn, test } from './support/fixtures.ts'
import { button, dialog, downloadedText, field, fromMenu, link, pickFile, shown } from './support/screen.ts'

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10)

test('a partner queues behind a stranger, moves up, and gets the lapsed unit', async ({
  page,
  org,
  openPage,
  clock,
}) => {
  const project = await org.addProject()
  const unit = await org.addUnit(project)
  const partner = await org.addUser('partner', { projectIds: [project.id] })
  const client = await addContact(partner, { lastName: 'Patiente' })
  await partner.patch(`/contacts/${client.id}/prospect`, { types: ['T3'] })
  await org.admin.post('/options', { unitId: unit.id, contactId: (await addContact(org.admin)).id })
  const ahead = await addContact(org.admin, { lastName: 'Devant' })
  await org.admin.post(`/units/${unit.id}/waiting-list`, { contactId: ahead.id })

  await signIn(page, partner)
  await page.goto(`/units/${unit.id}`)
  await expect(link(page, /Patiente/)).toHaveAttribute('href', `/contacts/${client.id}`)
  await button(page, 'Queue a client').click()
  await dialog(page)
    .getByRole('button', { name: /Patiente/ })
    .click()
  await button(page, 'Join the waiting list').click()
  await expect(shown(page, 'No. 2 in line')).toBeVisible()
  await expect(button(page, 'Queue a client')).toBeHidden()
  await expect(page.getByText(/Devant|Lefèvre/)).toHaveCount(0)

  const admin = await openPage(org.admin)
  await admin.goto('/sales?tab=options')
  await button(admin, 'Remove Hélène Devant').click()
  await button(admin, 'Leave the waiting list').click()
  await expect(shown(admin, 'Waiting list')).toBeHidden()

  await clock.advance({ days: 9 })
  await page.reload()
  await expect(shown(page, 'No. 1 in line')).toBeVisible()
  await expect(shown(page, 'Optioned')).toBeVisible()
  await page.goto(`/projects/${project.id}`)
  await expect(link(page, /^A1\b/)).toHaveAccessibleName(/Option/)
  await clock.runExpiryJob()
  await page.goto('/inbox')
  await page.getByText(/Lot A1 came free/).click()
  await expect(shown(page, 'Option for Hélène Patiente')).toBeVisible()
})

test('an admin sets partners’ rates, allots a unit to one and ends it', async ({ page, org, openPage }) => {
  const project = await org.addProject()
  await org.addUnit(project)
  const alpha = await org.addUser('partner', { projectIds: [project.id], name: 'Alpha' })
  const beta = await org.addUser('partner', { projectIds: [project.id], name: 'Beta' })
  const row = (name) => page.getByRole('button', { name })
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}?tab=details`)
  await button(page, 'One rate for all').click()
  await field(page, 'Commission').fill('4')
  await button(page, 'Save').click()
  await row('Alpha 4%').click()
  await field(page, 'Commission').fill('4,5')
  await page.getByRole('radio', { name: 'Price with VAT' }).click()
  await button(page, 'Save').click()
  await expect(row('Alpha')).toContainText('4.5% of the price with VAT')
  await expect(row('Beta')).toContainText('4% of the price before VAT')

  await button(page, 'Allot units').click()
  await page.getByRole('checkbox', { name: /^A1\b/ }).click()
  await button(page, 'Allot units').click()
  await page.getByRole('checkbox', { name: 'Alpha' }).click()
  await page.getByLabel('Last day').fill(inDays(10))
  await button(dialog(page), 'Allot units').click()
  await expect(dialog(page)).toBeHidden()
  expect((await beta.get('/units')).items).toEqual([])
  const theirs = await openPage(alpha)
  await theirs.goto('/inbox')
  await theirs.getByText(/allotted units to you/).click()
  await link(theirs, /^A1\b/).click()
  await expect(shown(theirs, 'Allotted to you')).toBeVisible()

  await fromMenu(page, 'Allot units')
  await page.getByRole('checkbox', { name: /^A1\b/ }).click()
  await button(page, 'End the allotment').click()
  await button(dialog(page), 'End the allotment').click()
  await expect(shown(theirs, 'Allotted to you')).toBeHidden()
  expect((await beta.get('/units')).items).toHaveLength(1)
})

test('a partner downloads the kit that an admin fills and empties', async ({ page, org, openPage }) => {
  const project = await org.addProject()
  await org.admin.post(`/units/${(await org.addUnit(project)).id}/plan`, file('A1.png', png()))
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}`)
  await fromMenu(page, 'Sales kit')
  await pickFile(page, button(page, 'Add a brochure'), 'Brochure.pdf', await pdfSaying('By the river'))
  await expect(button(page, 'Brochure.pdf')).toBeVisible()

  const theirs = await openPage(await org.addUser('partner', { projectIds: [project.id] }))
  await theirs.goto(`/projects/${project.id}`)
  await button(theirs, 'Sales kit').click()
  expect(await downloadedText(theirs, button(theirs, 'Brochure.pdf'))).toContain('By the river')
  expect(await downloadedText(theirs, button(dialog(theirs), 'Price list (PDF)'))).toContain('A1 T3')
  const [plans] = await Promise.all([theirs.waitForEvent('download'), shown(theirs, 'Plans (ZIP)').click()])
  expect(plans.suggestedFilename()).toBe('Plans.zip')

  await button(page, 'Remove Brochure.pdf').click()
  await button(page, 'Delete').click()
  await expect(button(theirs, 'Brochure.pdf')).toBeHidden()
})

test('the bank’s view sets sales against the threshold, on any past day', async ({ page, org }) => {
  const project = await org.addProject()
  const sale = await org.admin.post(
    '/sales',
    reservation(await org.addUnit(project), await addContact(org.admin)),
  )
  await org.admin.post(`/sales/${sale.id}/steps`, { to: 'approved' })
  await org.addUnit(project)
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}/edit`)
  await field(page, 'Lender’s threshold').fill('40')
  await page.getByRole('checkbox', { name: /Waiting list/ }).click()
  await button(page, 'Save').click()
  await page.getByRole('tab', { name: 'Sales' }).click()
  expect((await org.admin.get(`/projects/${project.id}`)).hasWaitingList).toBe(false)

  const view = page.getByRole('region', { name: 'Pre-sales' })
  await expect(view).toContainText(/50%Reached, but not secured.*€240,000 still to secure/)
  await button(view, '1 sale at risk').click()
  await expect(link(view, /A1 Not signed/)).toHaveAttribute('href', `/sales/${sale.id}`)
  await view.getByLabel('As of').fill(inDays(-3))
  await expect(view).toContainText('€0 of €600,000')
  await button(view, 'Export for the bank').click()
  expect(await downloadedText(page, button(page, 'Export as PDF'))).toContain('The threshold is not reached.')
})
