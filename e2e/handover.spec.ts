import { readFileSync } from 'node:fs'
import { joinWith } from '../apps/server/test/records.ts'
import { png } from '../apps/server/test/samples.ts'
import { addContact, expect, PASSWORD, reservation, signIn } from './support/fixtures.ts'
import { test } from './support/network.ts'
import { button, dialog, downloadedText, field, link, pickFile, shown } from './support/screen.ts'

test.use({ serviceWorkers: 'allow' })

const STAGES = [
  { name: 'Foundations', milestone: 'foundations', cumulativePercent: 35 },
  { name: 'Watertight', milestone: 'watertight', cumulativePercent: 70 },
  { name: 'Completion', milestone: 'completion', cumulativePercent: 95 },
  { name: 'Keys', milestone: 'handover', cumulativePercent: 100 },
]

const group = (scope, name) => scope.getByRole('group', { name, exact: true })
const radio = (scope, name) => scope.getByRole('radio', { name })
const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 35_000 })

/** A €300,000 home, with a €15,000 deposit received. */
async function deed({ admin, addUnit }, client, project) {
  const terms = reservation(await addUnit(project), await addContact(admin), { deposit: 15_000_00 })
  const { id } = await admin.post('/sales', terms)
  const { buyers, stepOn: today } = await admin.post(`/sales/${id}/steps`, { to: 'approved' })
  await admin.patch(`/sales/${id}/follow-up`, { depositReceivedOn: today })
  for (const to of ['signed', 'notaryDeed']) await admin.post(`/sales/${id}/steps`, { to, confirm: true })
  return { id, today, buyer: await joinWith(client, buyers[0].invitationCode) }
}

async function tapAll(page, ...names) {
  for (const name of names) await button(page, name).click()
}

async function submit(page, name) {
  await button(dialog(page), name).click()
  await expect(dialog(page)).toBeHidden()
}

async function sign(page) {
  await button(page, 'Sign').click()
  await expect(button(page, 'Finish the handover')).toBeDisabled()
  const { x, y } = await page.getByRole('img', { name: 'Buyer’s signature' }).boundingBox()
  await page.mouse.move(x + 30, y + 90)
  await page.mouse.down()
  await page.mouse.move(x + 200, y + 30, { steps: 5 })
  await page.mouse.up()
  await button(page, 'Finish the handover').click()
}

test('three buyers go from the first stage to their keys, with every snag closed', async ({
  page,
  org,
  client,
  openPage,
  network,
}) => {
  test.slow()
  const { admin } = org
  const project = await org.addProject()
  const { stages } = await admin.put(`/projects/${project.id}/payment-schedule`, { stages: STAGES })
  const [sale, ...others] = [
    await deed(org, client, project),
    await deed(org, client, project),
    await deed(org, client, project),
  ]
  const { today } = sale
  const portal = await openPage(sale.buyer)
  await signIn(page, admin)

  await test.step('the first stage calls all three, and a buyer sees what to pay and where', async () => {
    for (const iban of ['FR1420041010050500013M02606', 'FR7630006000011234567890189'])
      await admin.put(`/projects/${project.id}/bank-account`, { iban, holder: 'SCCV', password: PASSWORD })
    await admin.post(`/projects/${project.id}/news`, { text: 'The slab is poured' })
    await page.goto(`/projects/${project.id}?tab=works`)
    await button(page, 'Mark as reached').click()
    await submit(page, 'Send 3 fund calls')
    await portal.goto('/portal')
    await expect(shown(portal, 'Pay €90,000')).toBeVisible()
    await button(portal, 'See how to pay').click()
    await expect(shown(portal, 'FR76 3000 6000 0112 3456 7890 189')).toBeVisible()
    await expect(shown(portal, /^These bank details changed on/)).toBeVisible()
    expect(await downloadedText(portal, button(portal, 'Statement (PDF)'))).toContain('€90,000')
    await portal.goBack()
    await button(portal, /^Site news/).click()
    await expect(shown(portal, 'The slab is poured')).toBeVisible()
  })

  await test.step('the team records a partial payment, reverses it, and settles the call from To do', async () => {
    await page.goto(`/sales/${sale.id}?tab=payments`)
    await button(page, 'Record payment').click()
    await field(page, 'Amount').fill('40000')
    await submit(page, 'Record payment')
    await expect(group(page, 'Foundations')).toContainText('€50,000 left to pay')
    await button(page, 'Reverse the payment of €40,000').click()
    await field(page, 'Reason').fill('Another buyer’s')
    await submit(page, 'Reverse')
    await expect(shown(page, /€90,000 is due on/)).toBeVisible()
    await button(page, /^Record, Fund call unpaid/).click()
    await submit(page, 'Record payment')
    await expect(group(page, 'Paid')).toContainText('€105,000')
    expect(await downloadedText(page, button(page, 'Statement (PDF)'))).toMatch(/-€40,000.*€90,000/)
  })

  await test.step('the works end, and the buyer picks a time', async () => {
    for (const { id } of stages.slice(1, 3)) await admin.post(`/stages/${id}/reach`, { on: today })
    for (const { id } of [sale, ...others]) {
      const { totals } = await admin.get(`/sales/${id}/statement`)
      await admin.post(`/sales/${id}/payments`, { amount: totals.due, paidOn: today })
    }
    await admin.patch(`/projects/${project.id}`, { worksAcceptedOn: today })
    const day = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10)
    await admin.post(`/projects/${project.id}/handover-slots`, {
      days: [day],
      times: ['09:30', '11:00'],
      minutes: 90,
    })
    await portal.goto('/portal')
    await tapAll(portal, 'See the times', 'Choose a time')
    await radio(portal, '11:00').click()
    await submit(portal, 'Book this time')
    const [event] = await Promise.all([
      portal.waitForEvent('download'),
      button(portal, 'Add to calendar').click(),
    ])
    expect(readFileSync(await event.path(), 'utf8')).toContain(`DTSTART:${day.replaceAll('-', '')}`)
    await expect(shown(page, /at 11:00$/)).toBeVisible()
  })

  await test.step('the visit goes on with no signal and through reloads, and is sent afterwards', async () => {
    await untilInstalled(page)
    await link(page, 'Start the handover').click()
    await radio(page, 'Paid today').click()
    await network.cut()
    await tapAll(page, 'Next: keys and meters', 'Front door, one more', 'Front door, one more')
    await field(page, 'Cold water').fill('12.5')
    await tapAll(page, 'Next: snags', 'Kitchen')
    await field(page, 'What is wrong').fill('The tap leaks')
    await pickFile(page, button(page, 'Add photos'), 'tap.png', png())
    await expect(button(page, 'Remove Photo 1 of 1')).toBeVisible()
    await page.reload()
    await radio(page, 'Plumbing').click()
    await tapAll(page, 'Save', 'Next: read and sign')
    await sign(page)
    await page.reload()
    await expect(shown(page, 'Signed, and kept on this device')).toBeVisible()
    expect((await admin.get(`/sales/${sale.id}`)).step).toBe('notaryDeed')

    await network.mend()
    await expect(shown(page, 'Perfect completion')).toBeVisible()
    expect(await downloadedText(page, button(page, 'Download Handover report').first())).toMatch(
      /paid in full.*Front door 2.*Cold water 12\.5.*Kitchen The tap leaks.*Signed on screen by/,
    )
    const { items } = await admin.get(`/snags?saleId=${sale.id}`)
    expect(items).toMatchObject([{ trade: 'plumbing' }])
    expect(await admin.get(`/attachments/${items[0].photoIds[0]}/file`)).toEqual(Buffer.from(png()))
  })

  await test.step('the buyer reports another snag, turns a repair down, then accepts both', async () => {
    await portal.goto('/portal')
    await tapAll(portal, /^Defects and repairs/, 'Report a defect')
    await radio(portal, 'Hall').click()
    await field(portal, 'What is wrong').fill('The door sticks')
    await pickFile(portal, button(portal, 'Add photos'), 'door.png', png())
    await expect(button(portal, 'Remove Photo 1 of 1')).toBeVisible()
    await submit(portal, 'Send')
    await expect(button(group(page, 'The door sticks'), 'Photo 1 of 1')).toBeVisible()
    await button(group(page, 'The tap leaks'), 'Mark fixed').click()
    await button(portal, 'Not fixed').click()
    await field(portal, 'What is still wrong').fill('It drips at night')
    await submit(portal, 'Reopen')
    await expect(group(page, 'The tap leaks')).toContainText('It drips at night')
    for (const snag of ['The tap leaks', 'The door sticks']) {
      await button(group(page, snag), 'Mark fixed').click()
      await button(group(portal, snag), 'Accept the repair').click()
    }
    await expect(shown(page, 'Closed: 2 of 2')).toBeVisible()
  })

  await test.step('the two others follow', async () => {
    for (const { id, buyer } of others) {
      await admin.post(`/sales/${id}/handover`, {
        on: today,
        balance: 15_000_00,
        settlement: 'paid',
        keys: [{ name: 'Door', count: 1 }],
        meters: [],
        snags: [{ room: 'Hall', text: 'A scratch' }],
        signedBy: 'The buyer',
        signature: [[[10, 10]]],
      })
      const [snag] = (await buyer.get('/snags')).items
      await admin.patch(`/snags/${snag.id}`, { status: 'fixed' })
      await buyer.patch(`/snags/${snag.id}`, { status: 'accepted' })
    }
    expect((await admin.get('/sales?step=delivered')).total).toBe(3)
    expect((await admin.get('/snags')).items.map(({ status }) => status)).toEqual(Array(4).fill('accepted'))
    expect((await admin.get(`/projects/${project.id}/payments`)).totals).toMatchObject({
      called: 900_000_00,
      paid: 900_000_00,
      due: 0,
    })
  })
})

async function visitUpToTheSignature(page, admin, { id }) {
  await signIn(page, admin)
  await page.goto(`/sales/${id}/handover`)
  await untilInstalled(page)
  await radio(page, 'Paid today').click()
  await tapAll(page, 'Next: keys and meters', 'Letterbox, one more', 'Next: snags', 'Hall')
  await field(page, 'What is wrong').fill('A scratch')
  await tapAll(page, 'Save', 'Next: read and sign')
}

test('a payment recorded during the visit keeps the signature, and a lost answer doubles nothing', async ({
  page,
  org,
  client,
  network,
}) => {
  const { admin } = org
  const sale = await deed(org, client, await org.addProject())
  await visitUpToTheSignature(page, admin, sale)
  await network.cut()
  await sign(page)
  await admin.post(`/sales/${sale.id}/payments`, { amount: 85_000_00, paidOn: sale.today })
  await network.mend()
  await expect(shown(page, 'The balance was €285,000 at the signature, and is now €200,000.')).toBeVisible()

  let sent = 0
  await page.context().route('**/api/sales/*/handover', async (route) => {
    if (route.request().method() !== 'POST' || ++sent > 1) return route.fallback()
    await route.fetch()
    return route.abort()
  })
  await button(page, 'Send with the new balance').click()
  await expect(shown(page, 'Closed: 0 of 1')).toBeVisible({ timeout: 20_000 })
  expect(sent).toBe(2)
  expect((await admin.get(`/sales/${sale.id}/statement`)).payments).toMatchObject([
    { amount: 85_000_00 },
    { amount: 200_000_00 },
  ])
})

test('a balance that rose is signed for again, with nothing to type again', async ({
  page,
  org,
  client,
  network,
}) => {
  const { admin } = org
  const sale = await deed(org, client, await org.addProject())
  const payment = await admin.post(`/sales/${sale.id}/payments`, { amount: 270_000_00, paidOn: sale.today })
  await visitUpToTheSignature(page, admin, sale)
  await network.cut()
  await sign(page)
  await admin.post(`/payments/${payment.id}/reversal`, { reason: 'Bounced' })
  await network.mend()
  await expect(shown(page, /is now €285,000/)).toBeVisible()
  await expect(button(page, 'Send with the new balance')).toBeHidden()
  await button(page, 'Correct and sign again').click()
  await radio(page, 'In escrow').click()
  await tapAll(page, 'Next: keys and meters', 'Next: snags', 'Next: read and sign')
  await sign(page)
  expect(await downloadedText(page, button(page, 'Download Handover report').first())).toMatch(
    /escrow · €15,000.*Still owed · €270,000.*Letterbox 1.*A scratch/,
  )
})
