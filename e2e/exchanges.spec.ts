import { joinWith } from '../apps/server/test/records.ts'
import { png } from '../apps/server/test/samples.ts'
import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { approvedSale } from './support/sales.ts'
import { button, dialog, field, link, pickFile, shown } from './support/screen.ts'

test('a file is requested, refused, sent again and accepted, with both screens following live', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const { staff, sale, buyer } = await approvedSale(org, client)
  const portal = await openPage(buyer)
  await portal.goto('/')
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await button(page, 'Request from buyer').click()
  await field(page, 'Document').fill('Passport')
  await button(page, 'Send the request').click()
  await page.getByRole('button', { name: /^Passport/ }).click()
  await expect(dialog(page)).toContainText(`/portal?saleId=${sale.id}`)
  await button(page, 'Close').click()

  await pickFile(portal, button(portal, 'Send this document'), 'scan.png', png())
  await expect(shown(portal, 'Being checked')).toBeVisible()
  await button(page, 'Review').click()
  await page.getByRole('radio', { name: 'Refuse' }).click()
  await field(page, 'Reason').fill('It is blurred')
  await button(page, 'Refuse and ask again').click()
  await expect(shown(portal, 'It is blurred')).toBeVisible()

  await pickFile(portal, button(portal, 'Send this document'), 'scan.png', png(9))
  await button(page, 'Review').click()
  await button(page, 'Accept the document').click()
  await expect(shown(portal, 'Accepted')).toBeVisible()
})

test('the buyer reads what is written for them and nothing else, and their answer opens the discussion', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const { staff, sale, buyer } = await approvedSale(org, client)
  const portal = await openPage(buyer)
  await portal.goto('/')
  await portal.getByRole('button', { name: /^Messages/ }).click()
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}?tab=discussion`)
  for (const [text, audience] of [
    ['Between us', 'Team only'],
    ['Dear Hélène', 'Team and buyer'],
  ]) {
    await page.getByRole('radio', { name: audience }).click()
    await field(page, 'Your message').fill(text)
    await button(page, 'Send').click()
    await expect(field(page, 'Your message')).toHaveValue('')
  }
  await expect(shown(portal, 'Dear Hélène')).toBeVisible()
  await expect(portal.getByText('Between us')).toHaveCount(0)
  await link(portal, 'Inbox').click()
  await link(portal, /New message about lot A1/).click()

  await page.goto('/inbox')
  await field(portal, 'Your message').fill('<b>Thank you</b>')
  await button(portal, 'Send').click()
  await link(page, /New message about lot A1/).click()
  await expect(shown(page, '<b>Thank you</b>')).toBeVisible()
})

test('a message’s notification opens a long discussion at its end, and the others of that discussion are read', async ({
  org,
  client,
  openPage,
}) => {
  const { staff, sale, buyer } = await approvedSale(org, client)
  for (let count = 1; count <= 15; count++)
    await org.admin.post(`/sales/${sale.id}/messages`, { text: `Message ${count}`, audience: 'buyer' })

  for (const reader of [staff, buyer]) {
    const page = await openPage(reader)
    await page.goto('/')
    await link(page, /^Inbox/).click()
    await link(page, /New message/)
      .first()
      .click()
    await expect(shown(page, 'Message 15')).toBeInViewport()
    await expect
      .poll(async () => (await reader.get('/notifications?unread=true')).items.map(({ type }) => type))
      .not.toContain('message')
  }
  expect((await staff.get('/notifications?unread=true')).total).toBe(2)
})

test('a contract says when a buyer’s name has changed since, and is made again', async ({
  page,
  org,
  client,
}) => {
  const { staff, sale, contact } = await approvedSale(org, client)
  await signIn(page, staff)
  await page.goto(`/sales/${sale.id}`)
  await expect(button(page, 'Generate')).toBeVisible()
  await staff.patch(`/contacts/${contact.id}`, { lastName: 'Roux' })
  await expect(page.getByText('Hélène Lefèvre → Hélène Roux')).toBeVisible()
  await button(page, 'Generate it again').click()
  await expect(page.getByText('The contract is out of date')).toBeHidden()
  await expect(page.getByText(/^Version 2/)).toBeVisible()
})

test('a request’s link leads to the purchase even after its invitation was used', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const unit = await org.addUnit(await org.addProject())
  const { id } = await org.admin.post('/sales', reservation(unit, await addContact(org.admin)))
  const sale = await org.admin.post(`/sales/${id}/steps`, { to: 'approved' })
  const desk = await openPage(org.admin)
  await desk.goto(`/sales/${id}`)
  await button(desk, 'Request from buyer').click()
  await field(desk, 'Document').fill('Passport')
  await button(desk, 'Send the request').click()
  await desk.getByRole('button', { name: /^Passport/ }).click()
  const [address] = /http\S+/.exec(await desk.getByText(/please send us/).innerText())
  const buyer = await joinWith(client, sale.buyers[0].invitationCode)

  await page.goto(address)
  await button(page, 'Sign in').click()
  await expect(field(page, 'E-mail')).toBeVisible()
  await signIn(page, buyer)
  await page.goto(address)
  await expect(page).toHaveURL(`/portal?saleId=${sale.id}`)
})

test('an admin takes the usual list of papers and edits it, and approval asks the buyer for them', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const project = await org.addProject()
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}?tab=details`)
  await button(page, 'Use the usual list').click()
  await button(page, 'Edit the list').click()
  await field(page, 'Paper 2').fill('Energy bill')
  await button(page, 'Remove paper 3').click()
  await button(page, 'Save').click()
  await expect(shown(page, 'Energy bill')).toBeVisible()

  const terms = reservation(await org.addUnit(project), await addContact(org.admin))
  const { id } = await org.admin.post('/sales', terms)
  const sale = await org.admin.post(`/sales/${id}/steps`, { to: 'approved' })
  const portal = await openPage(await joinWith(client, sale.buyers[0].invitationCode))
  await portal.goto('/')
  await portal.getByRole('button', { name: /^Send 2 papers/ }).click()
  await button(portal, 'See the papers').click()
  await pickFile(portal, button(portal, 'Send Energy bill'), 'bill.png', png())
  await expect(shown(portal, 'Being checked')).toBeVisible()
  await portal.goBack()
  await expect(shown(portal, 'To send: Proof of identity · Hélène Lefèvre')).toBeVisible()
})
