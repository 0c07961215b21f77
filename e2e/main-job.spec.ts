import { png } from '../apps/server/test/samples.ts'
import { expect, PASSWORD, test, uniqueEmail } from './support/fixtures.ts'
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

const CODE = /^(\w{5}-){3}\w{5}$/

async function join(page, code) {
  await page.goto('/')
  await link(page, 'I have an invitation code').click()
  await field(page, 'Invitation code').fill(code)
  await button(page, 'Continue').click()
  await field(page, 'Choose a password').fill(PASSWORD)
  await button(page, 'Create my account').click()
}

test('a home is sold from the set-up link to the keys, through the screens alone', async ({
  page: admin,
  openPage,
  setupCode,
  wide,
}) => {
  test.slow()
  const [seller, buyer] = [await openPage(), await openPage()]

  await test.step('the admin sets up', async () => {
    await admin.goto(`/setup?code=${setupCode}`)
    await field(admin, 'Organization name').fill('Atelier Habitat')
    await admin.getByRole('radio', { name: /French off-plan law/ }).click()
    await field(admin, 'Your name').fill('Camille Morel')
    await field(admin, 'E-mail').fill(uniqueEmail())
    await field(admin, 'Choose a password').fill(PASSWORD)
    await admin.keyboard.press('Enter')

    await link(admin, 'Create a project').click()
    await field(admin, 'Name').fill('Côté Canal')
    await field(admin, 'City').fill('Rennes')
    await choose(admin, 'Delivery', `Q3 ${new Date().getFullYear() + 1}`)
    await button(admin, 'Create project').click()

    await link(admin, 'Add unit').last().click()
    await field(admin, 'Lot number').fill('A33')
    await choose(admin, 'Type', 'T4')
    await field(admin, 'Floor').fill('3')
    await field(admin, 'Surface').fill('82,5')
    await field(admin, 'Price with VAT').fill('377 000')
    await pickFile(admin, button(admin, 'Choose a plan'), 'plan.png', png())
    await expect(shown(admin, 'plan.png')).toBeVisible()
    await button(admin, 'Save').click()
    await expect(link(admin, /A33/)).toContainText('€377,000')
  })

  await test.step('and invites a salesperson', async () => {
    if (!wide) await openTab(admin, 'More')
    await link(admin, 'Users').click()
    await button(admin, 'Invite a user').click()
    await field(admin, 'Name').fill('Julien Le Goff')
    await field(admin, 'E-mail').fill(uniqueEmail())
    await button(admin, 'Create invitation').click()
    await join(seller, await admin.getByText(CODE).textContent())
    await button(admin, 'Done').click()
  })

  await test.step('who places an option for a new contact, and reserves', async () => {
    await link(seller, /Côté Canal/).click()
    await link(seller, /A33/).click()
    await expect(seller.locator('img[src^="blob:"]')).toBeAttached()
    await button(seller, 'Place option').click()
    await seller.getByRole('searchbox', { name: 'Name, e-mail or phone' }).fill('Hélène Wójcik')
    await button(seller, 'New contact').click()
    await field(seller, 'E-mail').fill(uniqueEmail())
    await button(seller, 'Save contact').click()
    await button(seller, 'Confirm option').click()
    await expect(link(seller, /Option for Hélène Wójcik/)).toBeVisible()

    await link(seller, /^Reserve$/).click()
    await button(seller, 'Next: price').click()
    await button(seller, 'Next: financing').click()
    await seller.getByRole('radio', { name: 'With a loan' }).click()
    await button(seller, 'Next: deposit').click()
    await button(seller, 'Submit reservation').click()
    await expect(seller.getByText('Waiting for an admin’s approval')).toBeVisible()
    await expect(shown(seller, 'Contracts are marked as drafts')).toBeVisible()
  })

  await test.step('the admin approves, and the buyer reads the contract', async () => {
    await openTab(admin, 'Sales')
    await link(admin, /Hélène Wójcik/).click()
    await recordStep(admin, 'Approve reservation')
    await join(buyer, await admin.getByText(CODE).textContent())
    const contract = await downloadedText(buyer, button(buyer, 'Download Reservation contract'))
    expect(contract).toMatch(/DRAFT/)
    expect(contract).toMatch(/Hélène Wójcik.*A33 T4.*82\.5 m².*€377,000/)
  })

  await test.step('staff take the sale to the keys', async () => {
    await seller.reload()
    for (const step of ['Record signature', 'Record loan offer', 'Record deed'])
      await recordStep(seller, step)
    await fromMenu(seller, 'Record a handover done on paper')
    await button(dialog(seller), 'Record handover').click()
    await expect(dialog(seller)).toBeHidden()
    await seller.goto('/stock')
    await expect(seller.getByRole('group', { name: '1 Sold' })).toBeVisible()
  })
})
