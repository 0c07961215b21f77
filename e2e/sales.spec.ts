import { LEGAL_DETAILS, pdfSaying, png } from '../apps/server/test/samples.ts'
import { addContact, expect, file, PASSWORD, reservation, signIn, test } from './support/fixtures.ts'
import {
  button,
  choose,
  dialog,
  downloadedText,
  field,
  fromMenu,
  link,
  openTab,
  pickFile,
  recordStep,
  shown,
} from './support/screen.ts'

async function submittedSale(org, buyer = {}) {
  const staff = await org.addUser('staff')
  const project = await org.addProject()
  const unit = await org.addUnit(project)
  const sale = await staff.post('/sales', reservation(unit, await addContact(staff, buyer)))
  return { staff, project, unit, sale }
}

test('acceptance check 8: approval reserves the unit, and the buyer finds the contract in the portal', async ({
  page,
  org,
  openPage,
}) => {
  const { sale } = await submittedSale(org)
  await signIn(page, org.admin)
  await page.goto(`/sales/${sale.id}`)
  await recordStep(page, 'Approve reservation')
  expect(await downloadedText(page, button(page, 'Download Reservation contract'))).toContain(
    'Hélène Lefèvre',
  )
  await link(page, 'See the unit').click()
  await expect(shown(page, 'Reserved')).toBeVisible()

  const buyer = await openPage()
  await buyer.goto(`/invitation?code=${(await org.admin.get(`/sales/${sale.id}`)).buyers[0].invitationCode}`)
  await field(buyer, 'Choose a password').fill(PASSWORD)
  await button(buyer, 'Create my account').click()
  await expect(buyer.getByRole('heading', { name: 'Your new home' })).toBeVisible()
  expect(await downloadedText(buyer, button(buyer, 'Download Reservation contract'))).toMatch(
    /Hélène Lefèvre.*€300,000/,
  )

  await pickFile(buyer, button(buyer, 'Send a document'), 'Passport.png', png())
  await button(buyer, 'Send the file').click()
  await expect(button(buyer, 'Download Passport.png')).toBeVisible()
})

test('acceptance check 9: a notification opens its sale, and is then read', async ({ page, org }) => {
  const { sale } = await submittedSale(org)
  await signIn(page, org.admin)
  await page.goto('/inbox')
  const notification = link(page, /submitted a reservation of lot A1/)
  await expect(notification).toContainText('New')
  await notification.click()
  await expect(page).toHaveURL(`/sales/${sale.id}`)
  await page.goBack()
  await expect(notification).not.toContainText('New')
})

test('acceptance check 10: a document that needs a missing phone is blocked, and says so', async ({
  page,
  org,
}) => {
  const { sale, staff } = await submittedSale(org)
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await button(page, 'Generate').click()
  await page.getByRole('radio', { name: /Confirmation of contact details/ }).click()
  await button(page, 'Generate the PDF').click()
  await expect(dialog(page).getByRole('alert')).toContainText('buyer.phone')
})

test('a reservation is sent back and corrected, and its draft becomes final once the project is complete', async ({
  page,
  org,
  openPage,
}) => {
  const { sale, staff, project } = await submittedSale(org)
  const admin = await openPage(org.admin)
  await admin.goto(`/sales/${sale.id}`)
  await fromMenu(admin, 'Send back for correction')
  await field(admin, 'What needs correcting').fill('Ask for a deposit')
  await button(admin, 'Send back').click()
  await expect(shown(admin, 'To correct')).toBeVisible()

  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await expect(shown(page, 'Ask for a deposit')).toBeVisible()
  await link(page, 'Correct reservation').click()
  for (const step of ['price', 'financing', 'deposit']) await button(page, `Next: ${step}`).click()
  await field(page, 'Deposit').fill('9000')
  await button(page, 'Submit correction').click()
  await expect(page.getByRole('button', { name: /Version 2/ })).toBeVisible()
  await expect(shown(page, '€9,000')).toBeVisible()

  await org.admin.patch(`/projects/${project.id}`, LEGAL_DETAILS)
  await org.admin.post(`/projects/${project.id}/annexes`, file('Note.pdf', await pdfSaying('Note')))
  await page.reload()
  await button(page, 'Generate the final contract').click()
  await expect(page.getByRole('button', { name: /Version 3/ })).toBeVisible()
  await expect(shown(page, 'Draft')).toBeHidden()
})

test('cancelling takes a reason and frees the unit, and the list filters by step', async ({ page, org }) => {
  const { sale, staff, unit } = await submittedSale(org)
  await submittedSale(org, { firstName: 'Paul', lastName: 'Guérin' })
  await org.admin.post(`/sales/${sale.id}/steps`, { to: 'approved' })
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await fromMenu(page, 'Cancel sale')
  await button(dialog(page), 'Cancel sale').click()
  await expect(dialog(page).getByRole('alert')).toHaveText('This is required.')
  await choose(page, 'Reason', 'The buyer withdrew')
  await button(dialog(page), 'Cancel sale').click()
  await expect(page.getByText(/^Cancelled on /)).toBeVisible()
  expect((await staff.get(`/units/${unit.id}`)).status).toBe('available')

  await openTab(page, 'Sales')
  await expect(link(page, /Paul Guérin/)).toBeVisible()
  await button(page, 'Step').click()
  await page.getByRole('checkbox', { name: 'Cancelled' }).click()
  await page.keyboard.press('Escape')
  await expect(link(page, /Hélène Lefèvre/)).toBeVisible()
  await expect(link(page, /Paul Guérin/)).toBeHidden()
})

test('a step with a half-typed date is refused, not recorded as today', async ({ page, org }) => {
  const { sale, staff } = await submittedSale(org)
  await org.admin.post(`/sales/${sale.id}/steps`, { to: 'approved' })
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await button(page, 'Record signature').click()
  await dialog(page).getByLabel('Date').press('Backspace')
  await button(dialog(page), 'Record signature').click()
  await expect(dialog(page).getByRole('alert')).toHaveText('This is not a valid value.')
  expect((await staff.get(`/sales/${sale.id}`)).step).toBe('approved')
})

test('an approval left open cannot undo the signature that a colleague records meanwhile', async ({
  page,
  org,
}) => {
  const { sale } = await submittedSale(org)
  await signIn(page, org.admin)
  await page.goto(`/sales/${sale.id}`)
  await button(page, 'Approve reservation').click()
  for (const to of ['approved', 'signed']) await org.admin.post(`/sales/${sale.id}/steps`, { to })

  await expect(dialog(page)).toContainText('This sale has just moved to “Signed”.')
  await expect(button(dialog(page), 'Approve reservation')).toBeHidden()
  await button(page, 'Back to the sale').click()
  await expect(dialog(page)).toBeHidden()
  expect((await org.admin.get(`/sales/${sale.id}`)).step).toBe('signed')
})

test('the history shows a long note whole, and the timeline a step that was skipped', async ({
  page,
  org,
}) => {
  const unit = await org.addUnit(await org.addProject())
  const terms = reservation(unit, await addContact(org.admin), { financing: 'loan', loanAmount: 200_000_00 })
  const sale = await org.admin.post('/sales', terms)
  await org.admin.post(`/sales/${sale.id}/send-back`, {
    note: 'Lower the deposit.\nAdd the spouse.\nMove the deed.',
  })
  await org.admin.patch(`/sales/${sale.id}`, terms)
  for (const to of ['approved', 'signed', 'notaryDeed'])
    await org.admin.post(`/sales/${sale.id}/steps`, { to, confirm: true })
  await signIn(page, org.admin)
  await page.goto(`/sales/${sale.id}?tab=history`)

  await expect(shown(page, 'Not recorded')).toBeVisible()
  const note = page.getByText('Move the deed.')
  expect(await note.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2)
})
