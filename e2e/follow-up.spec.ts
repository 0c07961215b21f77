import { joinWith } from '../apps/server/test/records.ts'
import { png } from '../apps/server/test/samples.ts'
import { addToDay } from '../packages/domain/src/calendar.ts'
import { formats } from '../packages/domain/src/format.ts'
import { addContact, expect, file, reservation, signIn, test } from './support/fixtures.ts'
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

const HOME = { address: '9 rue des Lilas', postcode: '44000', city: 'Nantes' }
const toDo = (page) => page.getByRole('region', { name: 'To do' })
const way = (page, name) => dialog(page).getByRole('button', { name: new RegExp(`^${name}`) })

async function couplesSale(org, steps, role = 'staff') {
  const project = await org.addProject()
  const seller = await org.addUser(role, { projectIds: [project.id] })
  const unit = await org.addUnit(project)
  const buyers = [
    await addContact(seller, HOME),
    await addContact(seller, { ...HOME, firstName: 'Marc', city: null }),
  ]
  const terms = {
    buyerContactIds: buyers.map(({ id }) => id),
    financing: 'loan',
    loanAmount: 200_000_00,
    deposit: 10_000_00,
  }
  const sale = await seller.post('/sales', reservation(unit, buyers[0], terms))
  const path = `/sales/${sale.id}`
  for (const to of steps) await org.admin.post(`${path}/steps`, { to })
  return { seller, project, unit, path, inDays: (days) => addToDay(sale.stepOn, { days }) }
}

async function finish(page, name = 'Save') {
  await button(dialog(page), name).click()
  await expect(dialog(page)).toBeHidden()
}

test('a couple with a loan goes from reservation to deed', async ({ page, org, clock }) => {
  const { path, inDays } = await couplesSale(org, [])
  await signIn(page, org.admin)
  await page.goto(path)
  await button(page, 'Review, Reservation to approve').click()
  await finish(page, 'Approve reservation')
  await recordStep(page, 'Record signature')

  await clock.advance({ days: 7 })
  await signIn(page, org.admin)
  await page.goto(`${path}?tab=follow-up`)
  await expect(shown(toDo(page), '4 days late')).toHaveCount(3)
  await button(page, 'Record, Deposit not received').click()
  await finish(page)
  for (const name of ['Hélène Lefèvre', 'Marc Lefèvre']) {
    await button(page, `Notify, Withdrawal notice to present, ${name}`).click()
    let write = button(page, 'Write the notice')
    if (name === 'Marc Lefèvre') {
      await write.click()
      await expect(dialog(page)).toContainText('Missing: city')
      await button(page, `Edit ${name}`).click()
      await field(page, 'City').fill('Nantes')
      write = page.getByRole('button', { name: /^Save/ })
    }
    expect(await downloadedText(page, write)).toContain(`${name} 9 rue des Lilas`)
    await pickFile(page, button(page, 'Add the proof'), 'Receipt.png', png())
    await expect(dialog(page)).toContainText('Receipt.png')
    await finish(page, 'Record the presentation')
  }
  await expect(toDo(page)).toContainText(/Lefèvre: ends .* · \S+ Lefèvre: ends /)
  await expect(button(page, 'Proof, Method')).toHaveCount(2)
  await button(page, 'Record, Loan applied for').click()
  await finish(page)
  await expect(toDo(page)).not.toContainText('Loan application awaited')
  await recordStep(page, 'Record loan offer')

  await test.step('what is too early asks first', async () => {
    await button(page, 'Record, Loan offer accepted').click()
    await button(page, 'Save').click()
    await expect(dialog(page)).toContainText('until 11 days after its receipt')
    await expect(button(page, 'Save')).toBeDisabled()
    await button(page, 'Close').click()
    await button(page, 'Record deed').click()
    await button(dialog(page), 'Record deed').click()
    await expect(dialog(page)).toContainText(/withdrawal period has not ended.*draft deed was neither/)
    await button(page, 'Close').click()
  })

  await button(page, 'Record, Draft deed').click()
  await finish(page)
  await button(page, 'Record, Notary appointment').click()
  await dialog(page).getByLabel('Date').fill(inDays(50))
  await choose(page, 'Time', '14:30')
  await finish(page)
  await expect(shown(page, `${formats.en.longDay(inDays(50))} at 14:30`)).toBeVisible()
  const [zip] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download, Notary’s file').click(),
  ])
  expect(zip.suggestedFilename()).toMatch(/Lot A1\.zip$/)

  await clock.advance({ days: 43 })
  await signIn(page, org.admin)
  await page.goto('/sales')
  await button(page, 'Record, Loan offer to be accepted, A1').click()
  await finish(page)
  await toDo(page).getByRole('radio', { name: '1 Today' }).click()
  await button(page, 'Record, Deed to sign, A1').click()
  await finish(page, 'Record deed')
  await expect(shown(page, 'Nothing is due today.')).toBeVisible()
  await expect(link(page, /Hélène and Marc Lefèvre/)).toContainText('Notary deed')
})

test('a refused loan leads to the refund, and the unit is sold again', async ({ page, org }) => {
  const { seller, path, inDays } = await couplesSale(org, ['approved', 'signed'])
  await seller.patch(`${path}/follow-up`, { depositReceivedOn: inDays(0) })
  await addContact(seller, { firstName: 'Paul', lastName: 'Guérin' })
  await signIn(page, seller)
  await page.goto(`${path}?tab=follow-up`)
  async function refuseThen(next) {
    await button(page, 'Record, Refusal').click()
    await button(page, 'Save').click()
    await way(page, next).click()
  }

  await refuseThen('Extend the loan condition')
  await dialog(page).getByLabel('Date').fill(inDays(90))
  await finish(page)
  await expect(shown(page, formats.en.longDay(inDays(90)))).toBeVisible()
  await refuseThen('Cancel sale')
  await expect(dialog(page)).toContainText(
    `€10,000 will have to be refunded by ${formats.en.longDay(inDays(14))}`,
  )
  await finish(page, 'Cancel sale')

  await expect(toDo(page)).toContainText('14 days left')
  await button(page, 'Record, Deposit to refund').click()
  await page.getByRole('radio', { name: 'Deposit forfeited' }).click()
  await finish(page)
  await button(page, 'Edit, Deposit forfeited').click()
  await page.getByRole('radio', { name: 'Deposit refunded' }).click()
  await finish(page)
  await expect(toDo(page)).toContainText('Nothing is left to do')
  expect(await seller.get(`${path}/follow-up`)).toMatchObject({
    depositRefundedOn: inDays(0),
    depositForfeitedOn: null,
  })

  await link(page, 'See the unit').click()
  await link(page, /^Reserve$/).click()
  await page.getByRole('button', { name: /Paul Guérin/ }).click()
  for (const step of ['price', 'financing', 'deposit']) await button(page, `Next: ${step}`).click()
  await button(page, 'Submit reservation').click()
  await expect(page.getByRole('heading', { name: 'Paul Guérin' })).toBeVisible()
})

test('a change shows its price first, and the audit trail puts it in words', async ({ page, org }) => {
  const { seller, project, unit, path } = await couplesSale(org, ['approved', 'signed'])
  await org.addUnit(project, { price: 348_000_00 })
  await org.addUnit(project, { lot: 'P1', type: 'parking', price: 12_000_00 })
  await addContact(seller, { firstName: 'Zoé', lastName: 'Roy' })
  await signIn(page, org.admin)
  await page.goto(path)
  async function change(name, price, fill) {
    await fromMenu(page, 'Change the sale')
    await way(page, name).click()
    await fill()
    await expect(dialog(page)).toContainText(price)
    await finish(page, 'Apply the change')
    await expect(page.getByRole('main')).toContainText(price)
  }

  await change('Swap', '€348,000', () => choose(page, 'New unit', /^A2/))
  await change('Parkings', '€360,000', async () => {
    await button(page, 'Add a parking or cellar').click()
    await page.getByRole('checkbox', { name: /P1/ }).click()
  })
  await change('VAT rate', '€316,500', () => field(page, 'VAT rate').fill('5.5'))
  await change('Buyers', '€316,500', async () => {
    await button(page, 'Remove Marc Lefèvre').click()
    await button(page, 'Add a buyer').click()
    await page.getByRole('button', { name: /Zoé Roy/ }).click()
  })
  await expect(page.getByRole('heading', { name: 'Hélène Lefèvre and Zoé Roy' })).toBeVisible()
  expect((await seller.get(`/units/${unit.id}`)).status).toBe('available')

  await page.goto('/audit')
  await expect(page.getByText('List price: €300,000 → €348,000 · Units: A1 → A2')).toBeVisible()
})

test('To do follows the delays and the scope, and gives a partner none of the team’s actions', async ({
  page,
  org,
  openPage,
}) => {
  const { seller, path, inDays } = await couplesSale(org, ['approved', 'signed'], 'partner')
  await signIn(page, org.admin)
  await page.goto('/settings')
  await page.getByRole('radio', { name: /No national rules/ }).click()
  await field(page, 'Time to pay the deposit').fill('5')
  await button(page, 'Save').click()
  await expect(shown(page, 'Settings saved')).toBeVisible()
  await page.goto(`${path}?tab=follow-up`)
  await expect(shown(page, 'Notary appointment')).toBeVisible()
  await expect(page.getByRole('main')).not.toContainText(/withdraw|draft deed/i)
  await openTab(page, 'Sales')
  await expect(toDo(page).getByRole('radio', { name: '1 This week' })).toBeVisible()
  await page.getByRole('radio', { name: 'Mine' }).click()
  await expect(toDo(page).getByRole('radio', { name: '0 This week' })).toBeVisible()

  const partner = await openPage(seller)
  await partner.goto('/sales')
  await partner.getByRole('radio', { name: '1 This week' }).click()
  await expect(toDo(partner)).toContainText(/Deposit not received.*5 days left/)
  await expect(toDo(partner).getByRole('button')).toHaveCount(0)
  await org.admin.patch(`${path}/follow-up`, { depositReceivedOn: inDays(0) })
  await expect(toDo(partner)).toContainText('Nothing is due in the next seven days.')
})

test('the week’s option, discount, paper and correction are dealt with from the list', async ({
  page,
  org,
  client,
}) => {
  const { seller, project, path, inDays } = await couplesSale(org, ['approved'])
  const paper = await seller.post(`${path}/requests`, { name: 'Passport', dueOn: inDays(30) })
  const buyer = await joinWith(client, (await seller.get(path)).buyers[0].invitationCode)
  await buyer.post(`/documents/${paper.id}/file`, file('Passport.png', png()))
  const contact = await addContact(seller, { firstName: 'Paul', lastName: 'Guérin' })
  const deal = { unitId: (await org.addUnit(project)).id, contactId: contact.id }
  await seller.post('/options', deal)
  await seller.post('/discount-requests', { ...deal, amount: 40_000_00 })
  const pending = await seller.post('/sales', reservation(await org.addUnit(project), contact))
  await org.admin.post(`/sales/${pending.id}/send-back`, { note: 'Ask for a deposit' })
  await signIn(page, org.admin)
  await page.goto('/sales')
  await page.getByRole('radio', { name: '5 This week' }).click()
  await button(page, 'Show more').click()

  await button(page, 'Decide, Discount to decide, A2').click()
  await finish(page, 'Approve discount')
  await button(page, 'Decide, Option ending, A2').click()
  await way(page, 'Release option').click()
  await finish(page, 'Release option')
  await button(page, 'Review, Document to check, A1').click()
  await finish(page, 'Accept the document')
  await expect(page.getByRole('radio', { name: '2 This week' })).toBeVisible()
  await button(page, 'Start, Contract to have signed, A1').click()
  await expect(dialog(page)).toContainText('paper')
  await button(page, 'Close').click()
  await button(page, 'Open, Reservation to correct, A3').click()
  await link(dialog(page), /^Correct reservation/).click()
  await expect(button(page, 'Next: price')).toBeVisible()
  await expect(dialog(page)).toBeHidden()
})

test('cash buyers get their waiver, a day can be erased, and a late withdrawal asks first', async ({
  page,
  org,
  clock,
}) => {
  const { seller, path, inDays } = await couplesSale(org, ['approved', 'signed'])
  const [contactId] = (await seller.get(path)).buyerContactIds
  await seller.post(`${path}/withdrawal-notices`, {
    contactId,
    method: 'handDelivery',
    presentedOn: inDays(0),
  })
  await seller.patch(`${path}/follow-up`, { depositReceivedOn: inDays(0) })
  await clock.advance({ days: 20 })
  await signIn(page, seller)
  await page.goto(`${path}?tab=follow-up`)
  await fromMenu(page, 'Change the sale')
  await way(page, 'Financing').click()
  await page.getByRole('radio', { name: 'Cash' }).click()
  await finish(page, 'Apply the change')
  await button(page, 'Record, Loan waiver received').click()
  expect(await downloadedText(page, button(page, 'Write the letter'))).toContain('Marc Lefèvre')
  await finish(page)
  await button(page, 'Edit, Deposit received').click()
  await finish(page, 'Erase this date')
  await expect(toDo(page)).toContainText('Deposit not received')

  await button(page.getByRole('group', { name: /of Hélène/ }), 'Record, Withdrawal').click()
  await button(page, 'Record and cancel the sale').click()
  await expect(dialog(page)).toContainText('had already ended on that day')
  await page.getByRole('checkbox', { name: 'Record it all the same' }).click()
  await finish(page, 'Record and cancel the sale')
  await expect(shown(page, 'The buyer withdrew')).toBeVisible()
})
