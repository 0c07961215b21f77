import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { button, countTaps, downloadedText, field, link, shown } from './support/screen.ts'

async function staffWithOption(page, org) {
  const staff = await org.addUser('staff')
  const project = await org.addProject()
  const unit = await org.addUnit(project)
  const contact = await addContact(staff)
  const option = await staff.post('/options', { unitId: unit.id, contactId: contact.id })
  await signIn(page, staff)
  return { staff, project, unit, contact, option }
}

async function goOn(page, ...steps) {
  for (const step of steps) await button(page, `Next: ${step}`).click()
}

test('a cash reservation from an option takes five taps, with a lawful deposit', async ({ page, org }) => {
  const { unit } = await staffWithOption(page, org)
  await page.goto(`/units/${unit.id}`)
  const taps = await countTaps(page)
  await link(page, /^Reserve$/).click()
  await goOn(page, 'price', 'financing', 'deposit')
  await button(page, 'Submit reservation').click()

  await expect(page.getByRole('heading', { name: 'Hélène Lefèvre' })).toBeVisible()
  expect(await taps()).toBe(5)
  expect((await org.admin.get('/sales')).items).toMatchObject([
    { step: 'submitted', financing: 'cash', deposit: 15_000_00 },
  ])
})

test('acceptance check 7: a €40,000 discount on €300,000 is blocked until an admin approves it', async ({
  page,
  org,
  openPage,
}) => {
  const { unit } = await staffWithOption(page, org)
  await page.goto(`/units/${unit.id}/reserve`)
  await goOn(page, 'price')
  await field(page, 'Discount').fill('30 000')
  await expect(button(page, 'Next: financing')).toBeEnabled()
  await field(page, 'Discount').fill('40 000')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('A discount above 10% (€30,000) needs admin approval.')
  await expect(button(page, 'Next: financing')).toBeDisabled()

  await button(page, 'Request approval').click()
  await expect(shown(page, 'Waiting for an admin')).toBeVisible()
  const admin = await openPage(org.admin)
  await admin.goto('/sales')
  await button(admin, 'Approve discount').click()

  await expect(shown(page, 'An admin has approved this discount.')).toBeVisible()
  await goOn(page, 'financing', 'deposit')
  await button(page, 'Submit reservation').click()
  await expect(page).toHaveURL(/\/sales\//)
  expect((await org.admin.get('/sales')).items).toMatchObject([{ discount: 40_000_00, deposit: 13_000_00 }])
})

test('a couple buys with a parking and a loan, within the deposit cap, and previews the contract', async ({
  page,
  org,
}) => {
  const { staff, project, unit } = await staffWithOption(page, org)
  await addContact(staff, { firstName: 'Marc' })
  await org.addUnit(project, { lot: 'P14', type: 'parking', price: 20_000_00 })
  // With no viewer, as on many phones, a PDF is saved rather than opened in a tab.
  await page.addInitScript(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }))
  await page.goto(`/units/${unit.id}/reserve`)

  await button(page, 'Add a buyer').click()
  await page.getByRole('button', { name: /Marc Lefèvre/ }).click()
  await goOn(page, 'price')
  await button(page, 'Add a parking or cellar').click()
  await page.getByRole('checkbox', { name: /P14/ }).click()
  await goOn(page, 'financing')
  await page.getByRole('radio', { name: 'With a loan' }).click()
  await field(page, 'Loan amount').fill('330000')
  await expect(page.getByRole('alert')).toHaveText('The loan cannot be more than the net price (€320,000).')
  await field(page, 'Loan amount').fill('250000')
  await goOn(page, 'deposit')

  await page
    .getByLabel('Planned deed date')
    .fill(new Date(Date.now() + 540 * 86_400_000).toISOString().slice(0, 10))
  await expect(field(page, 'Deposit')).toHaveValue('€6,400')
  await field(page, 'Deposit').fill('6400,01')
  await expect(page.getByRole('alert')).toContainText('at most 2%, or €6,400 (article R261-28)')
  await field(page, 'Deposit').fill('5000')
  expect(await downloadedText(page, button(page, 'Preview contract'))).toMatch(
    /Hélène Lefèvre.*Marc Lefèvre.*P14.*€320,000.*€250,000.*€5,000/,
  )
  expect((await org.admin.get('/sales')).total).toBe(0)

  await button(page, 'Submit reservation').click()
  await expect(page.getByRole('heading', { name: 'Hélène and Marc Lefèvre' })).toBeVisible()
})

test('a unit that goes while the wizard is open says so, and leaving asks first', async ({ page, org }) => {
  const { unit, contact, option } = await staffWithOption(page, org)
  await page.goto(`/units/${unit.id}`)
  await link(page, /^Reserve$/).click()
  await goOn(page, 'price', 'financing', 'deposit')
  await field(page, 'Deposit').fill('1234')
  await org.admin.post(`/options/${option.id}/release`)
  await org.admin.post('/sales', reservation(unit, contact))

  await button(page, 'Submit reservation').click()
  await expect(page.getByRole('alert')).toHaveText('Unit just taken')
  await expect(field(page, 'Deposit')).toHaveValue('€1,234')
  await button(page, 'Close').click()
  await button(page, 'Discard').click()
  await expect(page).toHaveURL(`/units/${unit.id}`)
})

test('a parking that goes while the wizard is open is never dropped silently', async ({ page, org }) => {
  const { project, unit, contact } = await staffWithOption(page, org)
  const parking = await org.addUnit(project, { lot: 'P14', type: 'parking', price: 20_000_00 })
  await page.goto(`/units/${unit.id}/reserve`)
  await goOn(page, 'price')
  await button(page, 'Add a parking or cellar').click()
  await page.getByRole('checkbox', { name: /P14/ }).click()
  await goOn(page, 'financing', 'deposit')
  await org.admin.post('/options', { unitId: parking.id, contactId: contact.id })

  await expect(field(page, 'Deposit')).toHaveValue('€15,000')
  await button(page, 'Submit reservation').click()
  await button(page, 'Go on without it').click()
  await goOn(page, 'financing', 'deposit')
  await button(page, 'Submit reservation').click()
  await expect(page).toHaveURL(/\/sales\//)
  expect((await org.admin.get('/sales')).items).toMatchObject([{ price: 300_000_00 }])
})

test('a deal that waits for a discount is left without a warning, and comes back with its typed loan', async ({
  page,
  org,
}) => {
  const { unit } = await staffWithOption(page, org)
  await page.goto(`/units/${unit.id}`)
  await link(page, /^Reserve$/).click()
  await goOn(page, 'price', 'financing')
  await page.getByRole('radio', { name: 'With a loan' }).click()
  await field(page, 'Loan amount').fill('0')
  await goOn(page, 'deposit')
  await expect(page.getByRole('alert')).toHaveText('Enter the amount borrowed, or choose Cash.')
  await field(page, 'Loan amount').fill('123000')
  await button(page, 'Back').click()
  await field(page, 'Discount').fill('40000')
  await button(page, 'Request approval').click()
  await expect(shown(page, 'Waiting for an admin')).toBeVisible()
  await button(page, 'Close').click()
  await expect(page).toHaveURL(`/units/${unit.id}`)

  const [request] = (await org.admin.get('/discount-requests')).items
  await org.admin.post(`/discount-requests/${request.id}/decision`, { approved: true })
  await link(page, /^Reserve$/).click()
  await goOn(page, 'price', 'financing')
  await expect(field(page, 'Loan amount')).toHaveValue('€123,000')
})
