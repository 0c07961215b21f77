import { readFileSync } from 'node:fs'
import { pdfSaying, png } from '../apps/server/test/samples.ts'
import { addContact, expect, PASSWORD, reservation, signIn, test } from './support/fixtures.ts'
import { button, choose, dialog, downloadedText, field, link, pickFile, shown } from './support/screen.ts'

const group = (scope, name) => scope.getByRole('group', { name, exact: true })
const tick = (scope, name) => scope.getByRole('checkbox', { name })

/** A €300,000 home. */
async function deed(org, project, unit = {}, contact = {}) {
  const { admin } = org
  const sale = await admin.post(
    '/sales',
    reservation(await org.addUnit(project, unit), await addContact(admin, contact)),
  )
  for (const to of ['approved', 'signed', 'notaryDeed'])
    await admin.post(`/sales/${sale.id}/steps`, { to, confirm: true })
  return sale
}

async function exportedCsv(page) {
  await button(page, 'Export').click()
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()])
  return readFileSync(await download.path(), 'utf8')
}

test('an admin sets a lawful schedule, calls one building, and withdraws the stage', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  await deed(org, project, { building: 'A' }, { email: null, phone: '06 39 98 12 34' })
  await deed(org, project, { building: 'B' })
  await signIn(page, org.admin)
  await page.addInitScript(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }))
  await page.goto(`/projects/${project.id}`)
  await page.getByRole('tab', { name: 'Works' }).click()
  await button(page, 'Start from the usual schedule').click()
  await field(group(page, 'Stage 2'), 'Total').fill('36')
  await expect(dialog(page)).toContainText(/At most 35%.*R261-14/)
  await expect(button(page, 'Save')).toBeDisabled()
  await field(group(page, 'Stage 2'), 'Total').fill('30')
  await button(page, 'Save').click()

  await button(page, 'Mark as reached').click()
  await expect(button(page, 'Send 2 fund calls')).toBeVisible()
  await expect(button(page, 'Set the bank account')).toBeVisible()
  await choose(page, 'Building', 'Building A')
  await expect(group(page, 'A1')).toContainText('No e-mail€75,000')
  await pickFile(page, button(page, 'Choose a file'), 'Architect.pdf', await pdfSaying('Certified'))
  await expect(shown(page, 'Architect.pdf')).toBeVisible()
  await button(page, 'Send 1 fund call').click()
  await expect(group(page, 'Start of the works')).toContainText(/In part.*Building A.*1 call · €75,000/)
  // This server runs no jobs.
  await expect(page.getByRole('progressbar', { name: 'Letters: 0 of 1' })).toBeVisible()

  // A stage that is renamed is still the one that was reached.
  await button(page, 'Edit').click()
  await field(page, 'Stage 1').fill('Earthworks')
  await button(page, 'Save').click()
  const stage = group(page, 'Earthworks')
  await button(stage, 'More actions').click()
  expect(await downloadedText(page, button(page, 'Architect’s certificate'))).toBe('Certified')
  await button(stage, 'More actions').click()
  await button(page, 'Withdraw the stage').click()
  await field(page, 'Reason').fill('Wrong building')
  await button(page, 'Withdraw the stage').click()
  await expect(stage).not.toContainText('Building A')
})

test('a stage that was paid elsewhere counts as paid, and the bank account takes a password', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  const sale = await deed(org, project)
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}?tab=works`)
  await button(page, 'Start from the usual schedule').click()
  await button(page, 'Save').click()
  await button(page, 'Mark as reached').click()
  await tick(page, 'Already called and paid').click()
  await button(dialog(page), 'Mark as reached').click()
  await button(group(page, 'Foundations finished'), 'Mark as reached').click()
  await button(page, 'Send 1 fund call').click()
  await page.getByRole('radio', { name: 'Payments' }).click()
  await expect(group(page, 'Paid')).toContainText('€75,000')
  await expect(group(page, 'Due')).toContainText('€30,000')
  await org.admin.post(`/sales/${sale.id}/payments`, { amount: 10_000_00, paidOn: '2026-01-05' })
  await expect(link(page, /^A1/)).toContainText('€20,000')
  expect(await exportedCsv(page)).toMatch(/A1.*105000.*85000/)

  await button(page, 'Set the bank account').click()
  await field(page, 'IBAN').fill('FR7630006000011234567890188')
  await field(page, 'Account holder').fill('SCCV')
  await expect(dialog(page).getByRole('alert')).toContainText('not a valid IBAN')
  await field(page, 'IBAN').fill('FR7630006000011234567890189')
  await field(page, 'Your password').fill('not this one')
  await button(page, 'Save').click()
  await expect(dialog(page).getByRole('alert')).toContainText('password')
  await field(page, 'Your password').fill(PASSWORD)
  await button(page, 'Save').click()
  await expect(shown(page, 'FR76 3000 6000 0112 3456 7890 189')).toBeVisible()
  await button(page, 'Change').click()
  await expect(dialog(page)).toContainText('the buyers of the 1 sale not yet paid in full')
})

test('a post with a photo can be removed, and a move of the delivery cannot', async ({ page, org }) => {
  const project = await org.addProject()
  await deed(org, project)
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}/edit`)
  const quarter = `Q1 ${new Date().getFullYear() + 5}`
  await choose(page, 'Delivery', quarter)
  await button(page, 'Save').click()
  await expect(shown(page, 'This is required.')).toBeVisible()
  await field(page, 'Why the delivery moves').fill('Floods')
  await button(page, 'Save').click()
  await page.getByRole('tab', { name: 'Works' }).click()
  await page.getByRole('radio', { name: 'News' }).click()

  await button(page, 'Write a post').click()
  await field(page, 'Text').fill('The crane is up')
  await pickFile(page, button(page, 'Add photos'), 'notes.png', 'no picture')
  await expect(dialog(page).getByRole('alert')).toContainText('notes.png')
  await pickFile(page, button(page, 'Add photos'), 'crane.png', png())
  await expect(button(page, 'Photo 1 of 1')).toBeVisible()
  await button(page, 'Send to the buyers').click()
  await button(page.getByRole('article'), 'Photo 1 of 1').click()
  await expect(dialog(page).locator('img')).toHaveAttribute('src', /^blob:/)
  await button(page, 'Close').click()
  await button(page, 'Remove the post').click()
  await button(dialog(page), 'Remove the post').click()
  await expect(page.getByRole('article')).toHaveText([new RegExp(`to ${quarter}Floods`)])
})

test('staff offer slots, see who booked one, and take another back', async ({ page, org }) => {
  const project = await org.addProject()
  const sale = await deed(org, project, {}, { lastName: 'Garnier' })
  await signIn(page, await org.addUser('staff'))
  await page.goto(`/projects/${project.id}?tab=handovers`)
  await button(page, 'Offer slots').click()
  await button(page, 'Next month').click()
  for (const name of [/^12 /, '09:00', '14:30']) await tick(page, name).click()
  await button(page, 'Offer 2 slots').click()
  await expect(button(page, 'Remove 09:00')).toBeVisible()

  const { freeSlots } = await org.admin.get(`/sales/${sale.id}/handover`)
  await org.admin.post(`/sales/${sale.id}/handover-slot`, { slotId: freeSlots[0].id })
  await expect(link(page, /^09:00 · Lot A1/)).toContainText('Garnier')
  await button(page, 'Remove 14:30').click()
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(0)
})

test('snags are given a trade, fixed, filtered and exported, out of partners’ sight', async ({
  page,
  org,
  openPage,
}) => {
  const project = await org.addProject()
  const sale = await deed(org, project)
  for (const text of ['Tap drips', 'Door rubs'])
    await org.admin.post(`/sales/${sale.id}/snags`, { room: 'Kitchen', text })
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}?tab=snags`)
  await button(group(page, 'Tap drips'), 'Trade, Other').click()
  await page.getByRole('radio', { name: 'Plumbing' }).click()
  await expect(page.getByRole('heading', { name: 'Plumbing' })).toBeVisible()
  await button(group(page, 'Door rubs'), 'Mark fixed').click()
  await button(page, 'Status').click()
  await tick(page, 'To fix').click()
  await page.keyboard.press('Escape')
  await expect(group(page, 'Door rubs')).toBeHidden()
  const csv = await exportedCsv(page)
  expect(csv).toContain('Tap drips')
  expect(csv).not.toContain('Door rubs')

  const partner = await openPage(await org.addUser('partner', { projectIds: [project.id] }))
  await partner.goto(page.url())
  await expect(partner.getByRole('tab')).toHaveText(['Units', 'Sales', 'Details'])
})
