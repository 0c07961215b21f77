import { addCompleteProject, joinWith } from '../apps/server/test/records.ts'
import { pdfSaying } from '../apps/server/test/samples.ts'
import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { button, dialog, downloadedText, field, pickFile, shown } from './support/screen.ts'

test.use({ withMail: true })

/** An approved sale to spouses who share an e-mail address and an account. */
async function couple(org, client) {
  const { admin } = org
  const helene = await addContact(admin)
  const marc = await addContact(admin, { firstName: 'Marc', email: helene.email })
  const unit = await org.addUnit(await addCompleteProject(org))
  const { id } = await admin.post(
    '/sales',
    reservation(unit, helene, { buyerContactIds: [helene.id, marc.id] }),
  )
  const path = `/sales/${id}`
  const { buyers } = await admin.post(`${path}/steps`, { to: 'approved' })

  const send = async () =>
    admin.post(`/documents/${(await admin.get(`${path}/signing`)).unsigned.id}/signing`)
  async function codeOf(name) {
    const letter = async () =>
      (await client().post('/test/mail', { to: helene.email })).find(({ subject }) => subject.endsWith(name))
    await expect.poll(letter).toBeDefined()
    return /^\d{6}$/m.exec((await letter()).text)[0]
  }
  return { path, send, codeOf, buyer: await joinWith(client, buyers[0].invitationCode) }
}

const consent = (page) => page.getByRole('checkbox', { name: /^I have read this document/ })

test('spouses sign online in turn, an admin countersigns, and the portal holds the sealed copy', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const { path, buyer, codeOf } = await couple(org, client)
  const portal = await openPage(buyer)
  await portal.goto('/')
  await signIn(page, org.admin)
  await page.goto(path)
  await page.getByRole('button', { name: /^Start/ }).click()
  await button(dialog(page), 'Send for signing').click()

  await button(portal, 'Read and sign').click()
  await button(portal, 'Send me the code').click()
  await expect(shown(portal, 'Tick this box to go on.')).toBeVisible()
  for (const name of ['Hélène Lefèvre', 'Marc Lefèvre']) {
    await consent(portal).click()
    await button(portal, 'Send me the code').click()
    await expect(dialog(portal)).toContainText(`We sent a code to ${buyer.email}`)
    await field(portal, '6-digit code').fill('12345')
    await button(portal, 'Sign the document').click()
    await expect(dialog(portal).getByRole('alert')).toContainText('This code is wrong')
    await expect(portal.getByText('Your demo mail')).toHaveCount(0)
    await field(portal, '6-digit code').fill(await codeOf(name))
    await button(portal, 'Sign the document').click()
  }
  await button(portal, 'Back to my purchase').click()

  await button(page, 'Read and countersign').click()
  await consent(page).click()
  await button(page, 'Countersign for the seller').click()
  await expect(shown(portal, 'Your contract is signed')).toBeVisible()
  await expect(portal.getByText(/^Signed by all on/)).toBeVisible()
  expect(await downloadedText(portal, button(portal, 'Download Reservation contract'))).toMatch(
    /Evidence of signature.*Hélène Lefèvre.*Marc Lefèvre/,
  )
})

test('a buyer declines, and the team reads why', async ({ page, org, client, openPage }) => {
  const { path, buyer, send } = await couple(org, client)
  await send()
  const portal = await openPage(buyer)
  await portal.goto('/')
  await button(portal, 'Read and sign').click()
  await portal.getByRole('radio', { name: 'Marc Lefèvre' }).click()
  await button(portal, 'Decline to sign').click()
  await field(portal, 'Reason').fill('The cellar is missing')
  await button(portal, 'Decline to sign').click()
  await expect(shown(portal, 'Marc Lefèvre declined to sign')).toBeVisible()
  await expect(dialog(portal)).toBeHidden()

  await signIn(page, org.admin)
  await page.goto(path)
  await expect(shown(page, 'The cellar is missing')).toBeVisible()
  await button(page, 'Start again').click()
  await button(dialog(page), 'Send for signing').click()
  await expect(button(portal, 'Read and sign')).toBeVisible()
})

test('a paper copy ends an online signing, and a later change proposes an amendment', async ({
  page,
  org,
  client,
}) => {
  const { path, send } = await couple(org, client)
  await send()
  await signIn(page, org.admin)
  await page.goto(path)
  await button(page, 'See the signing').click()
  await button(page, 'Signed on paper').click()
  await button(dialog(page), 'Record signature').click()
  await expect(shown(page, 'Choose the signed copy.')).toBeVisible()
  await pickFile(page, button(page, 'Choose a file'), 'scan.pdf', await pdfSaying('Signed in ink'))
  await expect(shown(page, 'scan.pdf')).toBeVisible()
  await button(dialog(page), 'Record signature').click()
  await expect(page.getByText(/Signed by all on/)).toBeVisible()
  expect(await downloadedText(page, button(page, 'Download Reservation contract'))).toContain('Signed in ink')

  await org.admin.post(`${path}/changes`, { discount: 5000_00 })
  await expect(page.getByText('€300,000 → €295,000')).toBeVisible()
  await button(page, 'Write an amendment').click()
  await button(page, 'Get the amendment signed').click()
  await expect(dialog(page)).toContainText('Amendment 1')
})

test('the buyer’s file makes the contract out of date, and a new one restarts the signing', async ({
  page,
  org,
  client,
  openPage,
}) => {
  const { path, buyer, send } = await couple(org, client)
  const first = await send()
  const portal = await openPage(buyer)
  await portal.goto('/')
  await portal.getByRole('button', { name: /^Your file/ }).click()
  await button(portal, 'Fill in').last().click()
  await field(portal, 'Address').fill('9 rue des Lilas')
  await button(portal, 'Save').click()

  await signIn(page, org.admin)
  await page.goto(path)
  await expect(shown(page, 'Out of date')).toBeVisible()
  await expect(page.getByText('Marc Lefèvre · Address · — → 9 rue des Lilas')).toBeVisible()
  await button(page, 'Generate it again').click()
  await button(page, 'Generate and restart').click()
  await expect(shown(page, 'Being signed')).toBeVisible()
  expect((await org.admin.get(`${path}/signing`)).signing.id).not.toBe(first.id)
})
